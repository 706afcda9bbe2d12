import { observer } from 'mobx-react-lite';
import { useCallback, useMemo } from 'react';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useBeachChanges } from '../../hooks/useBeachChanges';
import { useFailureRetry } from '../../hooks/useFailureRetry';
import { usePatrolChanges } from '../../hooks/usePatrolChanges';
import { useStores } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { BeachPage } from './components/BeachPage';
import { UnknownBeachPage } from './components/UnknownBeachPage';

export const BeachDetailScreen = observer(function BeachDetailScreen({
  route,
  navigation,
}: RootScreenProps<'BeachDetail'>) {
  const { beachId, date, tab = 'overview' } = route.params;
  const stores = useStores();
  const detail = stores.details.getStore(beachId);
  const conditions = stores.conditions.getStore(beachId);
  const { summary, suggestedBeach, resource } = detail;

  const reloadDetail = useCallback(() => detail.load(date), [detail, date]);
  const refresh = useCallback(
    () => Promise.all([reloadDetail(), conditions.load()]),
    [reloadDetail, conditions],
  );
  const alternatives = useMemo(
    () => (suggestedBeach ? [suggestedBeach] : []),
    [suggestedBeach],
  );

  useAutoRefresh(refresh);
  useFailureRetry(resource, reloadDetail);
  usePatrolChanges(alternatives, reloadDetail);
  useBeachChanges(
    [summary?.id ?? beachId, ...alternatives.map((beach) => beach.id)],
    reloadDetail,
  );

  if (summary === null || resource.failure === 'notFound') {
    return <UnknownBeachPage failure={resource.failure} onRetry={refresh} />;
  }
  return (
    <BeachPage
      summary={summary}
      detail={detail}
      date={date}
      tab={tab}
      onSelectTab={(selectedTab) => navigation.setParams({ tab: selectedTab })}
      refresh={refresh}
    />
  );
});
