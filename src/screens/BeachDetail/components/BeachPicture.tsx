import { observer } from 'mobx-react-lite';
import { Image, StyleSheet, View } from 'react-native';
import { BeachScene } from '../../../components/BeachScene/BeachScene';
import type { BeachSummary } from '../../../domain/beach';
import { getLocalHour } from '../../../domain/localTime';
import { getTimeOfDay } from '../../../domain/timeOfDay';
import { useClockValue } from '../../../hooks/useClockValue';
import { useNativeComponents } from '../../../hooks/useNativeComponents';

const STATUS_BAR_SHADE = ['rgba(7, 32, 42, 0.55)', 'rgba(7, 32, 42, 0)'];

interface Props {
  beach: BeachSummary;
  imageUrl: string | null;
  hasFlags: boolean;
}

/** The drawn scene, which a photo covers if and when it loads. */
export const BeachPicture = observer(function BeachPicture({
  beach,
  imageUrl,
  hasFlags,
}: Props) {
  const { Gradient } = useNativeComponents();
  const timeOfDay = useClockValue((nowMs) =>
    getTimeOfDay(getLocalHour(beach.zone, nowMs)),
  );

  return (
    <>
      <BeachScene seed={beach.id} timeOfDay={timeOfDay} hasFlags={hasFlags} />
      {imageUrl !== null && (
        <Image
          source={{ uri: imageUrl }}
          style={StyleSheet.absoluteFill}
          aria-hidden
        />
      )}
      <View style={styles.statusBarShade}>
        <Gradient colors={STATUS_BAR_SHADE} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 72,
  },
});
