import { useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useRef, type JSX } from 'react';
import { FlatList } from 'react-native';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen, screenContentStyle } from '../../components/Screen';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useBeachChanges } from '../../hooks/useBeachChanges';
import { useFailureRetry } from '../../hooks/useFailureRetry';
import { useStores } from '../../hooks/useStores';
import type { SavedRow } from '../../stores/SavedStatusStore';
import { RemovableRow } from './components/RemovableRow';
import { SavedEmptyState } from './components/SavedEmptyState';
import { SavedFooter } from './components/SavedFooter';
import { SavedHeader } from './components/SavedHeader';

function renderRow({ item }: { item: SavedRow }): JSX.Element {
  return <RemovableRow row={item} />;
}

export const SavedScreen = observer(function SavedScreen() {
  const { list, statuses, alerts } = useStores().saved;
  const listRef = useRef<FlatList<SavedRow>>(null);
  const reload = useCallback(() => statuses.load(), [statuses]);
  const refresh = () => Promise.all([reload(), alerts.check()]);

  useScrollToTop(listRef);
  useAutoRefresh(reload);
  useFailureRetry(statuses.resource, reload);
  useBeachChanges(list.beachIds, reload);

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={statuses.rows}
        keyExtractor={(row) => row.savedBeach.beachId}
        renderItem={renderRow}
        contentContainerStyle={screenContentStyle}
        refreshControl={<PullToRefresh refresh={refresh} />}
        ListHeaderComponent={SavedHeader}
        ListEmptyComponent={SavedEmptyState}
        ListFooterComponent={statuses.rows.length > 0 ? SavedFooter : null}
      />
    </Screen>
  );
});
