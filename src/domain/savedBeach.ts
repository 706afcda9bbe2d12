import { z } from 'zod';
import type { BeachSummary } from './beach';

export const savedBeachSchema = z.object({
  beachId: z.string(),
  savedAt: z.iso.datetime(),
  followed: z.boolean(),
  /** The value of `followed` that the server last acknowledged. */
  lastSyncedFollow: z.boolean(),
  // Copied from the beach, so that they outlast its cached responses.
  name: z.string(),
  area: z.string(),
  state: z.string(),
});

export type SavedBeach = z.infer<typeof savedBeachSchema>;

export type NamedBeach = Pick<BeachSummary, 'id' | 'name' | 'area' | 'state'>;

export function createSavedBeach(beach: NamedBeach, nowMs: number): SavedBeach {
  return {
    beachId: beach.id,
    savedAt: new Date(nowMs).toISOString(),
    followed: false,
    lastSyncedFollow: false,
    name: beach.name,
    area: beach.area,
    state: beach.state,
  };
}

/** Gives "4 beaches · alerts on for 2". */
export function describeSavedCounts(
  savedCount: number,
  followedCount: number,
): string {
  const beaches = savedCount === 1 ? '1 beach' : `${savedCount} beaches`;
  return followedCount === 0
    ? beaches
    : `${beaches} · alerts on for ${followedCount}`;
}
