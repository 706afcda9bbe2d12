import type { MapCamera } from '../../domain/mapCamera';
import type { MapPin } from '../../domain/mapPins';
import type { LocationFix } from '../LocationService';

/** A map that fills its parent, draws these values and reports gestures. */
export interface BeachMapProps {
  /** Read on mount only. */
  isDark: boolean;
  /** Read on mount only. */
  initialCamera: MapCamera;
  /** The map moves to each new object, even one with the previous values. */
  targetCamera: MapCamera | null;
  moveDurationMs: number;
  pins: readonly MapPin[];
  selectedPinId: string | null;
  userFix: LocationFix | null;
  /** The height of the map's bottom overlay. Attribution stays above it. */
  bottomInset: number;
  /** Called for every frame of a gesture or a move. */
  onCameraChange(camera: MapCamera, isGesture: boolean): void;
  onPinPress(pinId: string): void;
  /** `expansionCamera` is the nearest view in which the cluster divides. */
  onClusterPress(expansionCamera: MapCamera): void;
  onBackgroundPress(): void;
}
