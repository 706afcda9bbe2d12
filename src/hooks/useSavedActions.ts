import { showToast } from '../components/AppToast';
import type { NamedBeach, SavedBeach } from '../domain/savedBeach';
import { logFailure } from '../services/logger';
import { useExternalActions } from './useExternalActions';
import { useStores } from './useStores';

export interface SavedActions {
  save(beach: NamedBeach): Promise<void>;
  remove(savedBeach: SavedBeach): Promise<void>;
  /** `onFirstFollow` replaces the toast on the first follow of any beach. */
  follow(beach: NamedBeach, onFirstFollow: () => void): Promise<void>;
  unfollow(beach: NamedBeach): Promise<void>;
}

async function runChange(change: () => Promise<void>): Promise<void> {
  try {
    await change();
  } catch (error) {
    logFailure('Changing the saved beaches', error);
    showToast({
      title: "Couldn't save that change",
      text: 'Your phone may be out of space. Free some up and try again.',
    });
  }
}

/** Changes the saved list, and says in a toast what happened. */
export function useSavedActions(): SavedActions {
  const { core, saved } = useStores();
  const { list, alerts } = saved;
  const { openSettings } = useExternalActions();

  const showPermissionToast = (): void =>
    showToast({
      title: 'Notifications are off',
      text: 'To follow a beach, allow notifications for Flagside in Settings.',
      action: { title: 'Settings', onPress: openSettings },
    });

  const showFollowToast = (beach: NamedBeach): void =>
    showToast({
      title: `Following ${beach.name}`,
      text: core.connectivity.isOffline
        ? "You're offline. Alerts start once you reconnect."
        : 'Alerts are on for closures and major hazards.',
    });

  return {
    save: (beach) =>
      runChange(async () => {
        await list.save(beach);
        showToast({ title: `${beach.name} saved` });
      }),
    remove: (savedBeach) =>
      runChange(async () => {
        await list.remove(savedBeach.beachId);
        showToast({
          title: `${savedBeach.name} removed`,
          text: savedBeach.followed ? 'Its alerts are off too.' : undefined,
          action: {
            title: 'Undo',
            onPress: () => runChange(() => list.undoRemoval(savedBeach)),
          },
        });
      }),
    follow: (beach, onFirstFollow) =>
      runChange(async () => {
        if ((await alerts.requestPermission()) !== 'granted') {
          showPermissionToast();
          return;
        }
        await list.setFollowed(beach, true);
        if (await alerts.recordFollow()) {
          onFirstFollow();
        } else {
          showFollowToast(beach);
        }
      }),
    unfollow: (beach) =>
      runChange(async () => {
        await list.setFollowed(beach, false);
        showToast({
          title: `Alerts are off for ${beach.name}`,
          text: "It's still in Saved.",
        });
      }),
  };
}
