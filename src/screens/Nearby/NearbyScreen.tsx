import { useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useRef, type JSX } from 'react';
import { FlatList } from 'react-native';
import { BeachRow } from '../../components/BeachRow';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen, screenContentStyle } from '../../components/Screen';
import { SourceLine } from '../../components/SourceLine';
import { formatDistanceAndArea } from '../../domain/beach';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useBeachChanges } from '../../hooks/useBeachChanges';
import { usePatrolChanges } from '../../hooks/usePatrolChanges';
import { useStores } from '../../hooks/useStores';
import type { NearbyBeach } from '../../stores/NearbyStore';
import { NearbyEmptyState } from './components/NearbyEmptyState';
import { NearbyHeader } from './components/NearbyHeader';

function renderRow({ item }: { item: NearbyBeach }): JSX.Element {
  return (
    <BeachRow
      beach={item}
      subtitle={formatDistanceAndArea(item.distanceKm, item.area)}
    />
  );
}

export const NearbyScreen = observer(function NearbyScreen() {
  const { nearby } = useStores();
  const { beaches, beachesInRange, nearestPatrolledBeach } = nearby;
  const listRef = useRef<FlatList<NearbyBeach>>(null);
  const refresh = useCallback(() => nearby.refresh(), [nearby]);
  const reload = useCallback(() => nearby.load(), [nearby]);
  const watchedBeaches = useMemo(
    () => beachesInRange.concat(nearestPatrolledBeach ?? []),
    [beachesInRange, nearestPatrolledBeach],
  );

  useScrollToTop(listRef);
  useAutoRefresh(refresh);
  usePatrolChanges(watchedBeaches, reload);
  useBeachChanges(
    watchedBeaches.map((beach) => beach.id),
    reload,
  );

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={beaches}
        renderItem={renderRow}
        initialNumToRender={20}
        contentContainerStyle={screenContentStyle}
        refreshControl={<PullToRefresh refresh={refresh} />}
        ListHeaderComponent={NearbyHeader}
        ListEmptyComponent={NearbyEmptyState}
        ListFooterComponent={<SourceLine beaches={beaches} />}
      />
    </Screen>
  );
});
