import type { JSX } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { FlyingFlag } from './PatrolFlag';

interface Props {
  size: number;
  poleColor?: string;
}

/** The two flags that mark a patrolled area, as a decoration. */
export function PatrolFlagPair({ size, poleColor }: Props): JSX.Element {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 -7 80 80">
        <FlyingFlag x={6} y={62} poleColor={poleColor} />
        <FlyingFlag x={46} y={62} poleColor={poleColor} />
      </Svg>
    </View>
  );
}
