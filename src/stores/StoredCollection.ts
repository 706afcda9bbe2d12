import { observable, runInAction } from 'mobx';
import type { z } from 'zod';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { StoredValue } from '../services/StoredValue';

/**
 * An observable map with one storage entry for each item, so that an unreadable
 * entry loses no other. An item changes in memory only once it is written.
 */
export class StoredCollection<Item> {
  private readonly itemsById = observable.map<string, Item>([], {
    deep: false,
  });

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly schema: z.ZodType<Item>,
  ) {}

  listItems(): Item[] {
    return [...this.itemsById.values()];
  }

  getItem(id: string): Item | undefined {
    return this.itemsById.get(id);
  }

  /** Rejects when the storage cannot list its keys. */
  async restore(): Promise<void> {
    const ids = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
    const entries = await Promise.all(
      ids.map(async (id) => ({ id, item: await this.getEntry(id).read() })),
    );
    runInAction(() => {
      for (const { id, item } of entries) {
        if (item !== null) {
          this.itemsById.set(id, item);
        }
      }
    });
  }

  async setItem(id: string, item: Item): Promise<void> {
    await this.getEntry(id).write(item);
    runInAction(() => this.itemsById.set(id, item));
  }

  async removeItem(id: string): Promise<void> {
    await this.getEntry(id).remove();
    runInAction(() => this.itemsById.delete(id));
  }

  private getEntry(id: string): StoredValue<Item> {
    return new StoredValue(this.storage, this.keyPrefix + id, this.schema);
  }
}
