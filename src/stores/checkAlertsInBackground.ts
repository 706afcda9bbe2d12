import type { AppServices } from '../services/AppServices';
import { AlertStore } from './AlertStore';
import { createCoreStores } from './CoreStores';
import { FollowSyncStore } from './FollowSyncStore';
import { SavedListStore } from './SavedListStore';

/**
 * The background fetch, which can run with or without the app. It leaves the
 * saved list and its queue unchanged, because a running app has them in memory.
 */
export async function checkAlertsInBackground(
  services: AppServices,
): Promise<void> {
  const core = createCoreStores(services);
  const list = new SavedListStore(services);
  const followSync = new FollowSyncStore(core, list);
  await list.restore();
  await Promise.allSettled(
    list.queuedIds.map((beachId) =>
      followSync.sendChange({ beachId, followed: list.isFollowed(beachId) }),
    ),
  );
  await new AlertStore(core, list).check();
}
