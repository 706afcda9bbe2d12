import { useState, type JSX, type PropsWithChildren } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import type { SwipeRowProps } from '../services/components/SwipeRowProps';

/** A drag that first moves this far sideways is a swipe, and else a scroll. */
const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 120;
/** A quick, short drag counts as if it had continued for this long. */
const PROJECTION_SECONDS = 0.05;
const SLIDE_DURATION_MS = 160;

export function GestureRoot({ children }: PropsWithChildren): JSX.Element {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

export function SwipeRow({
  renderRow,
  action,
  onSwipe,
}: SwipeRowProps): JSX.Element {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isMoving, setIsMoving] = useState(false);
  const { width } = useWindowDimensions();

  const slideTo = (toValue: number): Promise<unknown> =>
    new Promise((resolve) => {
      const config = {
        toValue,
        duration: SLIDE_DURATION_MS,
        useNativeDriver: true,
      };
      Animated.timing(translateX, config).start(resolve);
    });

  const finishDrag = async (isSwipe: boolean): Promise<void> => {
    if (isSwipe) {
      await slideTo(-width);
      await onSwipe();
    }
    await slideTo(0);
    setIsMoving(false);
  };

  const pan = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsMoving(true),
    onUpdate: ({ translationX }) =>
      translateX.setValue(Math.min(0, translationX)),
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      void finishDrag(!canceled && projectedX < -SWIPE_DISTANCE);
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        onMoveShouldSetResponderCapture={() => isMoving}
      >
        {isMoving && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {action}
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>
          {renderRow(isMoving)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
