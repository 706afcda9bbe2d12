import { View } from 'react-native';
import type { ScrubAreaProps } from '../../src/services/components/ScrubAreaProps';

/** Tests call `onScrub` with `fireEvent(chart, 'scrub', x)`. */
export function ScrubArea({ children }: ScrubAreaProps) {
  return <View>{children}</View>;
}
