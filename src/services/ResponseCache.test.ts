import { z } from 'zod';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { DAY_MS } from '../domain/durations';
import { ResponseCache } from './ResponseCache';

test('removeExpiredEntries removes only responses that are 24 hours old', async () => {
  const storage = new MemoryStorage();
  const cache = new ResponseCache(storage);
  await storage.setItem('saved', 'not a response');
  await cache.getEntry('old', z.string()).write({ data: 'a', fetchedAtMs: 0 });
  await cache
    .getEntry('recent', z.string())
    .write({ data: 'b', fetchedAtMs: 1 });

  await cache.removeExpiredEntries(DAY_MS);

  expect(await storage.getAllKeys()).toEqual(['saved', 'cache/recent']);
});

test.each(['{"version": 1, "val', '{"version": 1, "value": {"data": 5}}'])(
  'the unreadable entry %s reads as missing',
  async (text) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const storage = new MemoryStorage();
    await storage.setItem('cache/entry', text);

    expect(
      await new ResponseCache(storage).getEntry('entry', z.string()).read(),
    ).toBeNull();
  },
);
