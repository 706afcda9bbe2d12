import type { CoreStores } from './CoreStores';

export class ConditionsStore {
  constructor(
    readonly core: CoreStores,
    readonly beachId: string,
  ) {}

  async load(): Promise<void> {}
}
