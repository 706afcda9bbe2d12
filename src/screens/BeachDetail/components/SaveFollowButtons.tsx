import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AlertLimitsSheet } from '../../../components/AlertLimitsSheet';
import { HeaderButton } from '../../../components/IconButton';
import type { BeachSummary } from '../../../domain/beach';
import { useSavedActions } from '../../../hooks/useSavedActions';
import { useStores } from '../../../hooks/useStores';
import { brandColors } from '../../../theme';

export const SaveFollowButtons = observer(function SaveFollowButtons({
  beach,
}: {
  beach: BeachSummary;
}) {
  const savedBeach = useStores().saved.list.getBeach(beach.id);
  const { save, remove, follow, unfollow } = useSavedActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFollowed = savedBeach?.followed ?? false;

  return (
    <>
      <HeaderButton
        icon={savedBeach ? 'star' : 'star-outline'}
        color={savedBeach ? brandColors.flagYellow : brandColors.onHeader}
        label={savedBeach ? 'Remove from Saved' : 'Save'}
        onPress={() => (savedBeach ? remove(savedBeach) : save(beach))}
      />
      <HeaderButton
        icon={isFollowed ? 'bell-ring' : 'bell-outline'}
        color={isFollowed ? brandColors.flagYellow : brandColors.onHeader}
        label={isFollowed ? 'Unfollow' : 'Follow'}
        accessibilityHint="Alerts for closures and major hazards"
        onPress={() =>
          isFollowed
            ? unfollow(beach)
            : follow(beach, () => setIsSheetOpen(true))
        }
      />
      {isSheetOpen && isFollowed && (
        <AlertLimitsSheet
          title={`Following ${beach.name}`}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
