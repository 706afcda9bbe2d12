import type { JSX } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BeachScene } from '../../../components/BeachScene/BeachScene';
import { TouchableCard } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useStores } from '../../../hooks/useStores';
import { radius, spacing } from '../../../theme';

/** The ids are those of places that the server bundles. */
const REGIONS = [
  { id: 'gold-coast-qld', name: 'Gold Coast', state: 'QLD', timeOfDay: 'day' },
  {
    id: 'northern-beaches-nsw',
    name: 'Northern Beaches',
    state: 'NSW',
    timeOfDay: 'dawn',
  },
  {
    id: 'great-ocean-road-vic',
    name: 'Great Ocean Road',
    state: 'VIC',
    timeOfDay: 'dusk',
  },
  {
    id: 'sunshine-coast-qld',
    name: 'Sunshine Coast',
    state: 'QLD',
    timeOfDay: 'day',
  },
  { id: 'byron-bay-nsw', name: 'Byron Bay', state: 'NSW', timeOfDay: 'dawn' },
  {
    id: 'margaret-river-region-wa',
    name: 'Margaret River',
    state: 'WA',
    timeOfDay: 'dusk',
  },
  {
    id: 'fleurieu-peninsula-sa',
    name: 'Fleurieu Peninsula',
    state: 'SA',
    timeOfDay: 'day',
  },
  {
    id: 'bay-of-fires-tas',
    name: 'Bay of Fires',
    state: 'TAS',
    timeOfDay: 'dawn',
  },
] as const;

export function RegionSuggestions(): JSX.Element {
  const { search } = useStores();
  return (
    <>
      <Text variant="heading" role="heading">
        Popular coasts
      </Text>
      <View style={styles.grid}>
        {REGIONS.map((region) => (
          <TouchableCard
            key={region.id}
            label={`Beaches near ${region.name}, ${region.state}`}
            onPress={() => {
              Keyboard.dismiss();
              search.choosePlace(region);
            }}
            style={styles.tile}
          >
            <View style={styles.picture}>
              <BeachScene seed={region.id} timeOfDay={region.timeOfDay} />
            </View>
            <View style={styles.caption}>
              <Text
                variant="heading"
                maxFontSizeMultiplier={1.5}
                style={styles.name}
              >
                {region.name}
              </Text>
              <Text variant="label" color="textSecondary">
                {region.state}
              </Text>
            </View>
          </TouchableCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: 0, gap: 0 },
  picture: {
    height: 84,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  name: { fontSize: 15, lineHeight: 20 },
});
