import { StyleSheet } from 'react-native';

const HEADING_FONT = 'Bitter-Bold';

export const typography = StyleSheet.create({
  display: { fontFamily: HEADING_FONT, fontSize: 30, lineHeight: 37 },
  title: { fontFamily: HEADING_FONT, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: HEADING_FONT, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16 },
  labelStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export type TextVariant = keyof typeof typography;
