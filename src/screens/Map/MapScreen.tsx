import type { JSX } from 'react';
import { useNativeComponents } from '../../hooks/useNativeComponents';
import { InteractiveMap } from './components/InteractiveMap';
import { MapUnavailable } from './components/MapUnavailable';

export function MapScreen(): JSX.Element {
  const { BeachMap } = useNativeComponents();
  return BeachMap ? <InteractiveMap BeachMap={BeachMap} /> : <MapUnavailable />;
}
