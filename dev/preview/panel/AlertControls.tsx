import type { PreviewControls } from '../PreviewControls';

export function AlertControls(_props: { controls: PreviewControls }): null {
  return null;
}
