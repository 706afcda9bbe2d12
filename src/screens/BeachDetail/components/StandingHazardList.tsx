import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Touchable } from '../../../components/Touchable';
import type { StandingHazard } from '../../../domain/beachFeatures';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

interface Props {
  hazards: readonly StandingHazard[];
}

/** The hazards that are always there. Each opens the article that helps. */
export function StandingHazardList({ hazards }: Props): JSX.Element {
  const navigation = useNavigation();
  return (
    <View style={styles.list}>
      {hazards.map(({ title, icon, guideLink }) => (
        <Touchable
          key={title}
          label={`${title}: read the safety advice`}
          onPress={() => navigation.navigate('Article', guideLink)}
          style={styles.target}
        >
          <Chip
            title={`${title} ›`}
            icon={icon}
            color="primary"
            fill="primaryTint"
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
