import { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';
import { logFailure } from './logger';

/** Raise this, with a tested migration, when a released format changes. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  value: z.unknown(),
});

/** One versioned, schema-checked entry of the device's storage. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Resolves to null when the entry is missing or unreadable. */
  async read(): Promise<Value | null> {
    try {
      const text = await this.storage.getItem(this.key);
      if (text === null) {
        return null;
      }
      return this.schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch (error) {
      logFailure(`Reading key=${this.key}`, error);
      return null;
    }
  }

  write(value: Value): Promise<void> {
    const text = JSON.stringify({ version: STORAGE_VERSION, value });
    return this.storage.setItem(this.key, text);
  }

  remove(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
