import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/Screen';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useStores } from '../../../hooks/useStores';
import type { BeachMapProps } from '../../../services/components/BeachMapProps';
import { spacing, useTheme } from '../../../theme';
import { useMapUpdates } from '../useMapUpdates';
import { MapFooter } from './MapFooter';
import { MapStatus } from './MapStatus';
import { RecentreButton } from './RecentreButton';

const MOVE_DURATION_MS = 500;

interface Props {
  BeachMap: ComponentType<BeachMapProps>;
}

export const InteractiveMap = observer(function InteractiveMap({
  BeachMap,
}: Props) {
  const { map, core } = useStores();
  const { camera, selectedBeach } = map;
  const { isOffline } = core.connectivity;
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isListOpen, setIsListOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const dismissOverlays = useCallback(() => {
    setIsListOpen(false);
    map.clearSelection();
  }, [map]);
  const showPinCard = (beachId: string): void => {
    setIsListOpen(false);
    map.selectBeach(beachId);
  };

  useMapUpdates();
  useAndroidBack(isListOpen || selectedBeach !== null, dismissOverlays);
  // Offline, the list holds the saved beaches and opens by itself.
  useEffect(() => setIsListOpen(isOffline), [isOffline]);

  return (
    <Screen statusBarBackdrop="content">
      <View
        testID="map-viewport"
        style={StyleSheet.absoluteFill}
        onLayout={(event) => camera.setViewportSize(event.nativeEvent.layout)}
      >
        {camera.bounds && (
          <BeachMap
            key={String(isDark)}
            isDark={isDark}
            initialCamera={camera.current}
            targetCamera={camera.target}
            moveDurationMs={isMotionReduced ? 0 : MOVE_DURATION_MS}
            pins={map.pins}
            selectedPinId={selectedBeach?.id ?? null}
            userFix={core.location.fix}
            bottomInset={footerHeight}
            onCameraChange={camera.trackChange}
            onPinPress={showPinCard}
            onClusterPress={map.expandCluster}
            onBackgroundPress={dismissOverlays}
          />
        )}
      </View>
      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        <View style={styles.controls}>
          {!isListOpen && <MapStatus onOpenList={() => setIsListOpen(true)} />}
          <RecentreButton style={styles.recentreButton} />
        </View>
        <MapFooter
          isListOpen={isListOpen}
          onCloseList={() => setIsListOpen(false)}
          onHeightChange={setFooterHeight}
        />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  controls: { flex: 1, padding: spacing.md, pointerEvents: 'box-none' },
  recentreButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
  },
});
