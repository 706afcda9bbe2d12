import type { ReactElement } from 'react';

export interface ScrubAreaProps {
  /** `x` is the finger's distance from the left edge, or null once it lifts. */
  onScrub(x: number | null): void;
  children: ReactElement;
}
