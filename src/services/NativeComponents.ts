import type { ComponentType, PropsWithChildren } from 'react';
import type { BeachMapProps } from './components/BeachMapProps';
import type { DateTimePickerProps } from './components/DateTimePickerProps';
import type { GradientProps } from './components/GradientProps';
import type { ScrubAreaProps } from './components/ScrubAreaProps';
import type { SwipeRowProps } from './components/SwipeRowProps';

/** Components with native code. An entry point hands them to `App`. */
export interface NativeComponents {
  /** Fills its parent, takes no touches and has no children. */
  Gradient: ComponentType<GradientProps>;
  GestureRoot: ComponentType<PropsWithChildren>;
  SwipeRow: ComponentType<SwipeRowProps>;
  ScrubArea: ComponentType<ScrubAreaProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in a build without a Mapbox token. */
  BeachMap: ComponentType<BeachMapProps> | null;
}
