import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';
import { createPushIdSource } from './createPushIdSource';

const createSource = (storage) =>
  createPushIdSource(storage, (bytes) => crypto.getRandomValues(bytes));

test('encodes 128 bits as 32 hexadecimal digits', async () => {
  const getPushId = createPushIdSource(new MemoryStorage(), (bytes) =>
    bytes.fill(10),
  );

  expect(await getPushId()).toBe('0a'.repeat(16));
});

test('concurrent calls and a later launch get the same ID', async () => {
  const storage = new MemoryStorage();
  const getPushId = createSource(storage);

  const pushIds = await Promise.all([getPushId(), getPushId()]);
  pushIds.push(await createSource(storage)());

  expect(new Set(pushIds).size).toBe(1);
});

test('a failed read does not replace the ID', async () => {
  const storage = new MemoryStorage();
  const getPushId = createSource(storage);
  const pushId = await getPushId();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Locked'));

  await expect(getPushId()).rejects.toThrow('Locked');
  expect(await getPushId()).toBe(pushId);
});
