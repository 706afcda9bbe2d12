import { z } from 'zod';
import { DAY_MS } from '../domain/durations';
import type { KeyValueStorage } from './KeyValueStorage';
import { StoredValue } from './StoredValue';

const KEY_PREFIX = 'cache/';
const MAX_AGE_MS = DAY_MS;

export interface Snapshot<Data> {
  data: Data;
  fetchedAtMs: number;
}

export function isSnapshotExpired(
  { fetchedAtMs }: Snapshot<unknown>,
  nowMs: number,
): boolean {
  return nowMs - fetchedAtMs >= MAX_AGE_MS;
}

/** Server responses that are stored on the device for 24 hours. */
export class ResponseCache {
  constructor(private readonly storage: KeyValueStorage) {}

  getEntry<Data>(
    name: string,
    dataSchema: z.ZodType<Data>,
  ): StoredValue<Snapshot<Data>> {
    const schema = z.object({ data: dataSchema, fetchedAtMs: z.number() });
    return new StoredValue(this.storage, KEY_PREFIX + name, schema);
  }

  async removeExpiredEntries(nowMs: number): Promise<void> {
    const keys = await this.storage.getAllKeys();
    for (const key of keys.filter((each) => each.startsWith(KEY_PREFIX))) {
      const entry = this.getEntry(key.slice(KEY_PREFIX.length), z.unknown());
      const snapshot = await entry.read();
      if (snapshot === null || isSnapshotExpired(snapshot, nowMs)) {
        await entry.remove();
      }
    }
  }
}
