import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { Emitter } from './Emitter';

export class FakeLifecycle extends Emitter<boolean> implements AppLifecycle {
  /** Leaves the app and returns to it, as a visit to Settings does. */
  leaveAndReturn(): void {
    this.emit(false);
    this.emit(true);
  }
}
