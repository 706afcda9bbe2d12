import { z } from 'zod';
import type { Operation } from './ApiClient';
import { listBeachesById } from './generated';
import { zBeachesById } from './generated/zod.gen';

/** Half the server's limit, which keeps the URL within proxies' usual 8 kB. */
const BATCH_SIZE = 100;

export const beachLookupSchema = zBeachesById.extend({
  /** The requested ids that the server does not know. */
  unlistedIds: z.array(z.string()),
});

export type BeachLookup = z.infer<typeof beachLookupSchema>;

/** Always returns a first batch, which is empty if `ids` is. */
function splitIntoBatches(ids: string[]): [string[], ...string[][]] {
  return ids.length <= BATCH_SIZE
    ? [ids]
    : [ids.slice(0, BATCH_SIZE), ...splitIntoBatches(ids.slice(BATCH_SIZE))];
}

/** Fetches any number of beaches as one operation. `ids` must not be empty. */
export function listBeachesInBatches(ids: string[]): Operation<BeachLookup> {
  return async (options) => {
    const fetchBatch = (batch: string[]) =>
      listBeachesById({ ...options, query: { ids: batch } });
    const [firstBatch, ...laterBatches] = splitIntoBatches(ids);
    const results = await Promise.all([
      fetchBatch(firstBatch),
      ...laterBatches.map(fetchBatch),
    ]);
    const bodies = results.map(({ data }) => data);
    const beaches = bodies.flatMap((body) => body.beaches);
    const mergedIds = Object.fromEntries(
      bodies.flatMap((body) => Object.entries(body.mergedIds)),
    );
    const timezones = Object.fromEntries(
      bodies.flatMap((body) => Object.entries(body.timezones)),
    );
    const knownIds = new Set([
      ...beaches.map(({ id }) => id),
      ...Object.keys(mergedIds),
    ]);
    const unlistedIds = ids.filter((id) => !knownIds.has(id));
    return {
      data: { beaches, mergedIds, timezones, unlistedIds },
      response: results[0].response,
    };
  };
}
