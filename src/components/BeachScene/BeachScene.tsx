import { memo, useId, type JSX } from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { TimeOfDay } from '../../domain/timeOfDay';
import { FlyingFlag } from '../PatrolFlag';
import { SCENE_COLORS, type SceneColors } from './sceneColors';
import { createSceneLayout, type SceneLayout } from './sceneLayout';
import { SceneSky } from './SceneSky';

const WIDTH = 390;
const HEIGHT = 260;
const HORIZON_Y = 122;
const PINE_PATH = 'M0-17l3 6h-2l4 6h-3l4 6h-5.4v5h-1.2v-5h-5.4l4-6h-3l4-6h-2z';
const WAVES_PATH =
  'M150 137q14-3 28 0t28 0M262 144q12-3 24 0t24 0M52 158q20-4 40 0t40 0M176 160q22-5 44 0t44 0';

interface LayerProps {
  colors: SceneColors;
  layout: SceneLayout;
}

function Headlands({ colors, layout }: LayerProps): JSX.Element {
  const { nearLandWidth, nearLandHeight, farLandWidth, farLandHeight } = layout;
  const topY = HORIZON_Y - nearLandHeight;
  return (
    <G>
      <Path
        d={`M${WIDTH} ${HORIZON_Y}v${-farLandHeight}q${-farLandWidth * 0.55} -8 ${-farLandWidth} ${farLandHeight}z`}
        fill={colors.farLand}
      />
      <G fill={colors.nearLand}>
        <Path
          d={`M0 ${topY}h50C${nearLandWidth * 0.75} ${topY} ${nearLandWidth * 0.8} ${HORIZON_Y - 4} ${nearLandWidth} ${HORIZON_Y + 7}Q60 ${HORIZON_Y + 16} 0 ${HORIZON_Y + 17}z`}
        />
        {Array.from({ length: layout.treeCount }, (_, index) => (
          <Path
            key={index}
            d={PINE_PATH}
            transform={`translate(${56 - index * 14} ${topY - (index % 2) * 2})`}
          />
        ))}
      </G>
    </G>
  );
}

function Shore({ colors, layout }: LayerProps): JSX.Element {
  const buildBand = (y: number): string =>
    `M0 ${y + 10}C110 ${y + layout.shoreBend} 250 ${y - layout.shoreBend - 6} ${WIDTH} ${y - 4}V${HEIGHT}H0z`;
  return (
    <G>
      <Path
        d={WAVES_PATH}
        fill="none"
        stroke={colors.foam}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.55}
      />
      <Path d={buildBand(174)} fill={colors.foam} opacity={0.3} />
      <Path d={buildBand(181)} fill={colors.foam} opacity={0.92} />
      <Path d={buildBand(188)} fill={colors.wetSand} />
      <Path d={buildBand(198)} fill={colors.sand} />
    </G>
  );
}

function renderGradient(id: string, stops: readonly string[]): JSX.Element {
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
      <Stop offset={0} stopColor={stops[0]} />
      <Stop offset={1} stopColor={stops[1]} />
    </LinearGradient>
  );
}

interface Props {
  /** Varies the landscape; a beach passes its id. */
  seed: string;
  timeOfDay: TimeOfDay;
  hasFlags?: boolean;
}

/** A drawn beach that covers its parent. */
export const BeachScene = memo(function BeachScene({
  seed,
  timeOfDay,
  hasFlags = false,
}: Props) {
  const id = useId();
  const colors = SCENE_COLORS[timeOfDay];
  const layout = createSceneLayout(seed);
  const mirror = `translate(${WIDTH} 0) scale(-1 1)`;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Defs>
        {renderGradient(`sky${id}`, colors.sky)}
        {renderGradient(`sea${id}`, colors.sea)}
      </Defs>
      <G transform={layout.isMirrored ? mirror : undefined}>
        <Rect width={WIDTH} height={HORIZON_Y + 1} fill={`url(#sky${id})`} />
        <SceneSky timeOfDay={timeOfDay} layout={layout} />
        <Rect y={HORIZON_Y} width={WIDTH} height={84} fill={`url(#sea${id})`} />
        <Headlands colors={colors} layout={layout} />
        <Shore colors={colors} layout={layout} />
      </G>
      {hasFlags && (
        <G testID="scene-flags">
          <FlyingFlag x={250} y={194} scale={0.95} />
          <FlyingFlag x={302} y={196} scale={1.15} />
        </G>
      )}
    </Svg>
  );
});
