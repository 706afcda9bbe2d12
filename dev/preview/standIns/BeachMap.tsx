import type { BeachMapProps } from '../../../src/services/components/BeachMapProps';

export function BeachMap(_props: BeachMapProps): null {
  return null;
}
