import { useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen, screenContentStyle } from '../../components/Screen';
import type { ListedBeach } from '../../domain/beach';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useBeachChanges } from '../../hooks/useBeachChanges';
import { useFailureRetry } from '../../hooks/useFailureRetry';
import { useStores } from '../../hooks/useStores';
import { SearchEmptyState } from './components/SearchEmptyState';
import { SearchFooter } from './components/SearchFooter';
import { SearchHeader } from './components/SearchHeader';
import { SearchResultRow } from './components/SearchResultRow';

export const SearchScreen = observer(function SearchScreen() {
  const { search, core } = useStores();
  const { criteria, response, place } = search;
  const listRef = useRef<FlatList<ListedBeach>>(null);
  const refresh = useCallback(() => search.load(criteria), [search, criteria]);
  const beaches = core.connectivity.isOffline ? [] : search.beaches;

  useScrollToTop(listRef);
  useAutoRefresh(refresh);
  useBeachChanges(
    beaches.map((beach) => beach.id),
    refresh,
  );
  useFailureRetry(search.resource, refresh);
  useAndroidBack(
    place !== null,
    useCallback(() => search.choosePlace(null), [search]),
  );
  // A suggested region can be pressed far down the list.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [place]);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FlatList
          ref={listRef}
          data={beaches}
          renderItem={({ item }) => (
            <SearchResultRow
              beach={item}
              origin={response && 'place' in response ? response.place : null}
              date={criteria?.futurePatrol?.date ?? null}
            />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // On Android, clipping the header would take the text box's focus.
          removeClippedSubviews={false}
          contentContainerStyle={screenContentStyle}
          refreshControl={<PullToRefresh refresh={refresh} />}
          ListHeaderComponent={<SearchHeader onRetry={refresh} />}
          ListEmptyComponent={<SearchEmptyState onRetry={refresh} />}
          ListFooterComponent={beaches.length > 0 ? SearchFooter : null}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
