import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import {
  ICON_SIZE,
  type ChartIcon,
  type PlacedAnnotation,
} from './annotations';
import type { Frame } from './frame';

/** Keeps a label on one line if its font is wider than was estimated. */
const OVERFLOW_WIDTH = 12;

export function RotatedIcon({
  rotationDeg = 0,
  size = ICON_SIZE,
  ...icon
}: ChartIcon): JSX.Element {
  const transform = [{ rotate: `${rotationDeg}deg` }];
  return (
    <View testID={`icon-${icon.name}`} style={[styles.icon, { transform }]}>
      <Icon {...icon} size={size} />
    </View>
  );
}

interface Props {
  frame: Frame;
  annotations: readonly PlacedAnnotation[];
}

export function AnnotationLayer({ frame, annotations }: Props): JSX.Element[] {
  const { fontSize, lineHeight } = frame;
  const textProps = {
    allowFontScaling: false,
    style: { fontSize, lineHeight },
  };

  return annotations.map(({ left, top, width, icon, ...text }, index) => (
    <View
      key={index}
      style={[
        styles.annotation,
        { left: left - OVERFLOW_WIDTH / 2, top, width: width + OVERFLOW_WIDTH },
      ]}
    >
      {icon && <RotatedIcon {...icon} />}
      {text.title && (
        <Text variant="labelStrong" color={text.color} {...textProps}>
          {text.title}
        </Text>
      )}
      {text.subtitle && (
        <Text variant="label" color="textSecondary" {...textProps}>
          {text.subtitle}
        </Text>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  annotation: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'none',
    userSelect: 'none',
  },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
