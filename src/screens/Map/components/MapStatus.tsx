import { observer } from 'mobx-react-lite';
import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../../hooks/useStores';
import { radius, spacing } from '../../../theme';
import { useOfflineText } from '../useOfflineText';
import { BeachCountButton } from './BeachCountButton';
import { floatingStyle } from './floatingStyle';
import { LoadFailureNotice } from './LoadFailureNotice';

function NoticeFrame({ children }: PropsWithChildren): JSX.Element {
  return <View style={[styles.noticeFrame, floatingStyle]}>{children}</View>;
}

/** The top of the map: how many beaches are in view, or why none is. */
export const MapStatus = observer(function MapStatus({
  onOpenList,
}: {
  onOpenList(): void;
}) {
  const { map, core } = useStores();
  const offlineText = useOfflineText();

  if (core.connectivity.isOffline) {
    return (
      <NoticeFrame>
        <Notice
          icon="cloud-off-outline"
          title="You're offline"
          text={offlineText}
          action={{ title: 'Saved beaches', onPress: onOpenList }}
        />
      </NoticeFrame>
    );
  }
  if (map.failure !== null && !map.isLoading) {
    return (
      <NoticeFrame>
        <LoadFailureNotice />
      </NoticeFrame>
    );
  }
  return (
    <View style={styles.stack}>
      <BeachCountButton onOpenList={onOpenList} />
      {core.location.isApproximate && (
        <Chip
          title="Approximate location"
          icon="map-marker-radius-outline"
          color="notice"
          fill="noticeFill"
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  noticeFrame: { borderRadius: radius.card },
  stack: { alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
});
