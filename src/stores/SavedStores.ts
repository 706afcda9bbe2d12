import type { Unsubscribe } from '../services/Unsubscribe';
import type { CoreStores } from './CoreStores';

export class SavedStores {
  constructor(
    readonly core: CoreStores,
    readonly cacheBeach: (beachId: string) => void,
  ) {}

  start(): Unsubscribe {
    return () => {};
  }
}
