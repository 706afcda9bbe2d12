import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SourceLine } from '../../../components/SourceLine';
import { TextLink } from '../../../components/TextLink';
import type { BeachSummary } from '../../../domain/beach';
import { describePinCount } from '../../../domain/mapPins';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme';
import { LoadFailureNotice } from './LoadFailureNotice';
import { MapBeachRow } from './MapBeachRow';
import { MapPanel, panelContentStyle } from './MapPanel';

function renderRow({ item }: { item: BeachSummary }): JSX.Element {
  return <MapBeachRow beach={item} />;
}

/** Zoom controls let a screen reader's user change the view without gestures. */
function ListHeader(): JSX.Element {
  const { map } = useStores();
  return (
    <View style={styles.header}>
      <LoadFailureNotice />
      <View style={styles.zoomControls}>
        <TextLink
          title="Zoom in"
          icon="magnify-plus-outline"
          onPress={map.zoomIn}
        />
        <TextLink
          title="Zoom out"
          icon="magnify-minus-outline"
          onPress={map.zoomOut}
        />
      </View>
    </View>
  );
}

/** The pins as rows, which a screen reader can reach. */
export const BeachListPanel = observer(function BeachListPanel({
  onClose,
}: {
  onClose(): void;
}) {
  const { map, core } = useStores();
  const beaches = map.beachesByDistance;
  const count = describePinCount(beaches.length, map.totalCount ?? 0);
  const order = core.location.fix ? 'Closest first' : 'From the centre out';

  return (
    <MapPanel
      title="Beaches in view"
      subtitle={`${count} · ${order}`}
      onClose={onClose}
    >
      <FlatList
        data={beaches}
        renderItem={renderRow}
        contentContainerStyle={panelContentStyle}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={<SourceLine beaches={beaches} />}
      />
    </MapPanel>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  zoomControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.lg,
  },
});
