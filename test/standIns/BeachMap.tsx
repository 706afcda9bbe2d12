import { Pressable, View } from 'react-native';
import type { BeachMapProps } from '../../src/services/components/BeachMapProps';

/** Each pin is a control labelled "Bondi Beach pin". */
export function BeachMap({ pins, onPinPress }: BeachMapProps) {
  return (
    <View>
      {pins.map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`${name} pin`}
          onPress={() => onPinPress(id)}
        />
      ))}
    </View>
  );
}
