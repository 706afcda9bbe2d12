import type { JSX, PropsWithChildren, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Screen, screenContentStyle } from './Screen';

interface Props extends PropsWithChildren {
  /** A `HeaderBar`. */
  header: JSX.Element;
  scrollRef?: Ref<ScrollView>;
}

/** A pushed screen whose content scrolls under a fixed header. */
export function ScrollScreen({
  header,
  scrollRef,
  children,
}: Props): JSX.Element {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Screen statusBarBackdrop="header">
      {header}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={[screenContentStyle, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
