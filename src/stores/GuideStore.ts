import type { Unsubscribe } from '../services/Unsubscribe';
import type { CoreStores } from './CoreStores';

export class GuideStore {
  constructor(readonly core: CoreStores) {}

  start(): Unsubscribe {
    return () => {};
  }
}
