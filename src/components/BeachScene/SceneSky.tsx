import type { JSX } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { TimeOfDay } from '../../domain/timeOfDay';
import { SCENE_COLORS } from './sceneColors';
import type { SceneLayout } from './sceneLayout';

const SUN_Y: Record<TimeOfDay, number> = {
  dawn: 112,
  day: 70,
  dusk: 108,
  night: 72,
};

const CLOUD_PATH =
  'M0 0a7 7 0 0 1 7-9a11 11 0 0 1 21-3a8 8 0 0 1 13 4a4 4 0 0 1 1 8z';

const STARS = [
  [28, 62],
  [74, 40],
  [104, 78],
  [132, 30],
  [150, 96],
  [246, 34],
  [268, 88],
  [296, 56],
  [338, 96],
  [366, 44],
] as const;

interface Props {
  timeOfDay: TimeOfDay;
  layout: SceneLayout;
}

export function SceneSky({ timeOfDay, layout }: Props): JSX.Element {
  const colors = SCENE_COLORS[timeOfDay];
  const isNight = timeOfDay === 'night';
  const sun = { cx: layout.sunX, cy: SUN_Y[timeOfDay], fill: colors.sun };

  return (
    <G>
      {isNight &&
        STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1} fill={colors.sun} opacity={0.8} />
        ))}
      <Circle {...sun} r={isNight ? 22 : 40} opacity={0.12} />
      <Circle {...sun} r={isNight ? 16 : 28} opacity={0.2} />
      <Circle {...sun} r={isNight ? 11 : 18} />
      <G fill={colors.cloud} opacity={0.6}>
        <Path d={CLOUD_PATH} transform={`translate(${layout.cloudX} 76)`} />
        <Path
          d={CLOUD_PATH}
          transform={`translate(${layout.cloudX + 195} 100) scale(0.65)`}
        />
      </G>
    </G>
  );
}
