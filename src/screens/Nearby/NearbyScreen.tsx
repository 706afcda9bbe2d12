import { useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useRef, type JSX } from 'react';
import { FlatList } from 'react-native';
import { BeachRow } from '../../components/BeachRow';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen, screenContentStyle } from '../../components/Screen';
import { SourceLine } from '../../components/SourceLine';
import { formatDistanceAndArea, type ListedBeach } from '../../domain/beach';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useBeachChanges } from '../../hooks/useBeachChanges';
import { useFailureRetry } from '../../hooks/useFailureRetry';
import { usePatrolChanges } from '../../hooks/usePatrolChanges';
import { useCore, useStores } from '../../hooks/useStores';
import { NearbyEmptyState } from './components/NearbyEmptyState';
import { NearbyHeader } from './components/NearbyHeader';

const NearbyRow = observer(function NearbyRow({
  beach,
}: {
  beach: ListedBeach;
}) {
  const distanceKm = useCore().location.getDistanceKm(beach);
  return (
    <BeachRow
      beach={beach}
      subtitle={formatDistanceAndArea(distanceKm, beach.area)}
    />
  );
});

function renderRow({ item }: { item: ListedBeach }): JSX.Element {
  return <NearbyRow beach={item} />;
}

export const NearbyScreen = observer(function NearbyScreen() {
  const { nearby } = useStores();
  const { beaches, knownBeaches } = nearby;
  const listRef = useRef<FlatList<ListedBeach>>(null);
  const refresh = useCallback(() => nearby.refresh(), [nearby]);
  const reload = useCallback(() => nearby.load(), [nearby]);

  useScrollToTop(listRef);
  useAutoRefresh(refresh);
  useFailureRetry(nearby, reload);
  usePatrolChanges(knownBeaches, reload);
  useBeachChanges(
    knownBeaches.map((beach) => beach.id),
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
