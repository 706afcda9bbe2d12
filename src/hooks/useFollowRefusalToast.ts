import { reaction } from 'mobx';
import { useEffect } from 'react';
import { showToast } from '../components/AppToast';
import type { FollowRefusal } from '../stores/FollowSyncStore';
import { useStores } from './useStores';

const EXPLANATIONS: Record<FollowRefusal['failure'], string> = {
  notFound: 'This beach is no longer listed.',
  refused: 'You may be following too many beaches. Unfollow one and try again.',
};

/** Explains why a bell went off again, on whichever screen is open by then. */
export function useFollowRefusalToast(): void {
  const { followSync } = useStores().saved;
  useEffect(
    () =>
      reaction(
        () => followSync.lastRefusal,
        (refusal) =>
          refusal &&
          showToast({
            title: `Couldn't turn on alerts for ${refusal.beachName}`,
            text: EXPLANATIONS[refusal.failure],
          }),
      ),
    [followSync],
  );
}
