import type { CoreStores } from './CoreStores';

export class SearchStore {
  constructor(readonly core: CoreStores) {}
}
