import { createClient } from '@redis/client';

function connectToRedis(redisUrl: URL) {
  return createClient({
    url: redisUrl.href,
    socket: { reconnectStrategy: false },
  }).connect();
}

export async function pingRedis(redisUrl: URL): Promise<void> {
  const client = await connectToRedis(redisUrl);
  try {
    await client.ping();
  } finally {
    client.destroy();
  }
}

export async function deleteKeys(redisUrl: URL, prefix: string): Promise<void> {
  const client = await connectToRedis(redisUrl);
  try {
    for await (const keys of client.scanIterator({ MATCH: `${prefix}*` })) {
      await Promise.all(keys.map((key) => client.del(key)));
    }
  } finally {
    client.destroy();
  }
}
