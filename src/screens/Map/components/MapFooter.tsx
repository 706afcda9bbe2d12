import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../../hooks/useStores';
import { radius, spacing } from '../../../theme';
import { BeachListPanel } from './BeachListPanel';
import { floatingStyle } from './floatingStyle';
import { MapBeachRow } from './MapBeachRow';
import { MapLegend } from './MapLegend';
import { OfflinePanel } from './OfflinePanel';

interface Props {
  isListOpen: boolean;
  onCloseList(): void;
  onHeightChange(height: number): void;
}

/** Shows the list, or else the pin card, or else the legend. */
export const MapFooter = observer(function MapFooter({
  isListOpen,
  onCloseList,
  onHeightChange,
}: Props) {
  const { map, core } = useStores();
  const { selectedBeach } = map;
  const Panel = core.connectivity.isOffline ? OfflinePanel : BeachListPanel;

  return (
    <View
      style={isListOpen ? styles.panelSlot : styles.cardSlot}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {isListOpen ? (
        <Panel onClose={onCloseList} />
      ) : (
        <View aria-live="polite" style={[styles.card, floatingStyle]}>
          {selectedBeach ? (
            <MapBeachRow beach={selectedBeach} />
          ) : (
            <MapLegend />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panelSlot: { maxHeight: '68%' },
  cardSlot: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  card: { borderRadius: radius.card },
});
