import type { CoreStores } from './CoreStores';

export class MapStore {
  constructor(readonly core: CoreStores) {}
}
