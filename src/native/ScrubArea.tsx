import type { JSX } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import type { ScrubAreaProps } from '../services/components/ScrubAreaProps';

const DRAG_START_DISTANCE = 6;
const SCROLL_START_DISTANCE = 10;
/** Longer than the pause between touching the screen and scrolling it. */
const HOLD_DURATION_MS = 350;

/**
 * Follows a finger that drags sideways or holds still. A vertical drag is left
 * to the enclosing scroll view.
 */
export function ScrubArea({ onScrub, children }: ScrubAreaProps): JSX.Element {
  const reportPosition = ({ x }: { x: number }): void => onScrub(x);
  const callbacks = {
    onActivate: reportPosition,
    onUpdate: reportPosition,
    onDeactivate: () => onScrub(null),
  };
  const drag = usePanGesture({
    activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    failOffsetY: [-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE],
    ...callbacks,
  });
  const hold = usePanGesture({
    activateAfterLongPress: HOLD_DURATION_MS,
    ...callbacks,
  });
  const gesture = useCompetingGestures(drag, hold);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
