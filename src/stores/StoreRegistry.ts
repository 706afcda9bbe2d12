/** Creates one store for each beach, on first use. */
export class StoreRegistry<Store> {
  private readonly stores = new Map<string, Store>();

  constructor(private readonly createStore: (beachId: string) => Store) {}

  getStore(beachId: string): Store {
    const store = this.stores.get(beachId) ?? this.createStore(beachId);
    this.stores.set(beachId, store);
    return store;
  }
}
