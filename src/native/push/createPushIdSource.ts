import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { TaskQueue } from '../../services/TaskQueue';

const PUSH_ID_KEY = 'pushId';
const PUSH_ID_BYTE_COUNT = 16;
const PUSH_ID_PATTERN = /^[0-9a-f]{32}$/;

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

/**
 * Returns a function that resolves to the installation's random 128-bit ID. It
 * rejects when the storage fails, because a new ID would orphan the follows.
 */
export function createPushIdSource(
  storage: KeyValueStorage,
  getRandomValues: (bytes: Uint8Array) => Uint8Array,
): () => Promise<string> {
  const tasks = new TaskQueue();

  async function readOrCreatePushId(): Promise<string> {
    const storedId = await storage.getItem(PUSH_ID_KEY);
    if (storedId !== null && PUSH_ID_PATTERN.test(storedId)) {
      return storedId;
    }
    const pushId = encodeHex(
      getRandomValues(new Uint8Array(PUSH_ID_BYTE_COUNT)),
    );
    await storage.setItem(PUSH_ID_KEY, pushId);
    return pushId;
  }

  return () => tasks.run(readOrCreatePushId);
}
