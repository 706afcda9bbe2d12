import { useNavigation } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowerThan } from '../hooks/useIsNarrowerThan';
import { useNativeComponents } from '../hooks/useNativeComponents';
import { brandColors, spacing } from '../theme';
import { HeaderButton } from './IconButton';
import { Text } from './Text';

export const HEADER_BAR_HEIGHT = 60;

interface Props {
  title: string;
  subtitle?: string;
  gradient?: readonly string[];
  /** Fades the gradient and the title, but not the buttons. */
  opacity?: Animated.AnimatedInterpolation<number>;
  /** `HeaderButton`s at the trailing edge. */
  children?: ReactNode;
}

/** The top of a pushed screen, in a `Screen` whose backdrop is `header`. */
export function HeaderBar({
  title,
  subtitle,
  gradient = brandColors.headerGradient,
  opacity,
  children,
}: Props): JSX.Element {
  const { Gradient } = useNativeComponents();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleVariant = useIsNarrowerThan('regular') ? 'heading' : 'title';
  const textProps = {
    color: brandColors.onHeader,
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  };

  return (
    <View style={{ paddingTop: insets.top }}>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Gradient colors={gradient} direction="diagonal" />
      </Animated.View>
      <View style={styles.row}>
        <HeaderButton
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        {/* A fading title repeats one that is already in the content. */}
        <Animated.View
          aria-hidden={opacity !== undefined}
          style={[styles.title, { opacity }]}
        >
          <Text variant={titleVariant} role="heading" {...textProps}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="captionStrong" {...textProps}>
              {subtitle}
            </Text>
          )}
        </Animated.View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1 },
});
