import type { JSX } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Place, PlaceKind } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import { spacing, useTheme } from '../../../theme';

const PLACE_KINDS: Record<PlaceKind, { title: string; icon: IconName }> = {
  town: { title: 'Town', icon: 'home-group' },
  city: { title: 'City', icon: 'city-variant-outline' },
  region: { title: 'Region', icon: 'map-marker-radius-outline' },
};

export function PlaceList({
  places,
}: {
  places: readonly Place[];
}): JSX.Element {
  const { search } = useStores();
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      {places.map((place, index) => {
        const { title, icon } = PLACE_KINDS[place.kind];
        const subtitle = `${title} in ${place.state}`;
        return (
          <Touchable
            key={place.id}
            label={`Beaches near ${place.name}, ${subtitle}`}
            onPress={() => {
              Keyboard.dismiss();
              search.choosePlace(place);
            }}
            style={[
              styles.row,
              index > 0 && styles.divided,
              { borderColor: colors.border },
            ]}
          >
            <IconDisc icon={icon} size={38} />
            <View style={styles.text}>
              <Text variant="heading">{place.name}</Text>
              <Text variant="caption" color="textSecondary">
                {subtitle} · see its beaches
              </Text>
            </View>
            <Icon name="chevron-right" size={24} color="textSecondary" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  divided: { borderTopWidth: 1 },
  text: { flex: 1 },
});
