import { View } from 'react-native';

export function BeachMap() {
  return <View testID="beach-map" />;
}
