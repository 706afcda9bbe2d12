import { observer } from 'mobx-react-lite';
import { Animated, StyleSheet, View } from 'react-native';
import { HeaderBar } from '../../../components/HeaderBar';
import { Notice } from '../../../components/Notice';
import { PullToRefresh } from '../../../components/PullToRefresh';
import { Screen, screenContentStyle } from '../../../components/Screen';
import { StaleDataNotice } from '../../../components/StaleDataNotice';
import type { BeachSummary } from '../../../domain/beach';
import { getBeachStatus } from '../../../domain/beachStatus';
import { isAlertRank } from '../../../domain/hazardReports';
import type { LocalDate } from '../../../domain/localTime';
import { useClockValue } from '../../../hooks/useClockValue';
import type { BeachTab } from '../../../navigation/routes';
import type { BeachDetailStore } from '../../../stores/BeachDetailStore';
import { brandColors } from '../../../theme';
import { ConditionsTab } from '../Conditions/ConditionsTab';
import { HazardsTab } from '../Hazards/HazardsTab';
import { OverviewTab } from '../Overview/OverviewTab';
import { useCollapsingHeader } from '../useCollapsingHeader';
import { AlertBanner } from './AlertBanner';
import { BeachFooter } from './BeachFooter';
import { BeachPicture } from './BeachPicture';
import { BeachTabs } from './BeachTabs';
import { BeachTitle } from './BeachTitle';
import { SaveFollowButtons } from './SaveFollowButtons';

interface Props {
  summary: BeachSummary;
  detail: BeachDetailStore;
  date: LocalDate | undefined;
  tab: BeachTab;
  onSelectTab(tab: BeachTab): void;
  refresh(): Promise<unknown>;
}

const STICKY_TABS_INDEX = 1;

export const BeachPage = observer(function BeachPage({
  summary,
  detail,
  date,
  tab,
  onSelectTab,
  refresh,
}: Props) {
  const header = useCollapsingHeader();
  const status = useClockValue((nowMs) => getBeachStatus(summary, nowMs));
  const { snapshot, failure } = detail.resource;
  // The bar carries the alert on once the banner has scrolled away.
  const alertBarProps = isAlertRank(status.reportRank) && {
    subtitle: status.isClosed ? 'Closed' : 'Major hazard',
    gradient: [brandColors.closure, brandColors.closure],
  };

  const selectTab = (selectedTab: BeachTab): void => {
    header.scrollBackToTabs();
    onSelectTab(selectedTab);
  };

  return (
    <Screen statusBarBackdrop="header">
      <Animated.View style={[styles.picture, header.pictureStyle]}>
        <BeachPicture
          beach={summary}
          imageUrl={detail.beach?.imageUrl ?? null}
          hasFlags={status.hasFlags}
        />
      </Animated.View>
      <HeaderBar
        title={summary.name}
        opacity={header.barOpacity}
        {...alertBarProps}
      >
        <SaveFollowButtons beach={summary} />
      </HeaderBar>
      <Animated.ScrollView
        testID="beach-scroll-view"
        ref={header.scrollViewRef}
        onScroll={header.onScroll}
        scrollEventThrottle={16}
        stickyHeaderIndices={[STICKY_TABS_INDEX]}
        refreshControl={
          <PullToRefresh refresh={refresh} tintColor={brandColors.onHeader} />
        }
      >
        <View onLayout={header.onHeaderLayout}>
          <View onLayout={header.onTitleLayout}>
            <BeachTitle beach={summary} />
          </View>
          <AlertBanner
            beach={summary}
            reports={detail.reports}
            onPress={() => selectTab('hazards')}
          />
        </View>
        <BeachTabs
          selectedTab={tab}
          backdropOpacity={header.barOpacity}
          onSelect={selectTab}
        />
        <View style={[screenContentStyle, styles.content]}>
          {snapshot && (
            <StaleDataNotice
              failure={failure}
              fetchedAtMs={snapshot.fetchedAtMs}
              onRetry={refresh}
            />
          )}
          {snapshot === null && failure !== null && (
            <Notice
              icon="cloud-alert-outline"
              title="Hazards and closures could not be checked"
            />
          )}
          {tab === 'overview' && (
            <OverviewTab
              summary={summary}
              detail={detail}
              date={date}
              onOpenConditions={() => selectTab('conditions')}
              onRetry={refresh}
            />
          )}
          {tab === 'conditions' && (
            <ConditionsTab
              beachId={detail.beachId}
              summary={summary}
              beach={detail.beach}
              date={date}
            />
          )}
          {tab === 'hazards' && (
            <HazardsTab summary={summary} detail={detail} onRetry={refresh} />
          )}
        </View>
      </Animated.ScrollView>
      <BeachFooter beach={summary} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { paddingTop: 2 },
});
