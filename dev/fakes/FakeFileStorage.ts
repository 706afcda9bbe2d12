import type { FileStorage } from '../../src/services/FileStorage';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Keeps each file as an entry of `storage`. */
export class FakeFileStorage implements FileStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  readText(path: string): Promise<string | null> {
    return this.storage.getItem(`file/${path}`);
  }

  writeText(path: string, text: string): Promise<void> {
    return this.storage.setItem(`file/${path}`, text);
  }

  remove(path: string): Promise<void> {
    return this.storage.removeItem(`file/${path}`);
  }
}
