import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { isOpenableUrl } from '../../../domain/guide';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useTheme } from '../../../theme';

interface Props extends PropsWithChildren {
  url: string;
}

/** A link within a text. Unless `url` is https or tel, it is plain text. */
export function ArticleLink({ url, children }: Props): JSX.Element {
  const { openUrl } = useExternalActions();
  const color = useTheme().colors.primary;
  if (!isOpenableUrl(url)) {
    return <>{children}</>;
  }
  const failureText = url.startsWith('tel:')
    ? `Couldn't start the call. Dial ${url.replace('tel:', '')} on a phone.`
    : "Couldn't open the link";

  return (
    <NativeText
      role="link"
      onPress={() => openUrl(url, failureText)}
      style={[styles.link, { color }]}
    >
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
