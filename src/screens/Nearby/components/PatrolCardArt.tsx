import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FlyingFlag } from '../../../components/PatrolFlag';
import { brandColors } from '../../../theme';

const BARE_POLES_PATH = 'M58 92V42M104 90V24';

/** The corner of sand on the card. The poles are bare when no one patrols. */
export function PatrolCardArt({
  hasFlags,
}: {
  hasFlags: boolean;
}): JSX.Element {
  return (
    <Svg width={150} height={108} style={styles.art} aria-hidden>
      <Path d="M0 108Q52 62 150 56V108z" fill="#FFFFFF" opacity={0.25} />
      <Path d="M16 108Q66 70 150 66V108z" fill={brandColors.sand} />
      {hasFlags ? (
        <>
          <FlyingFlag x={58} y={94} scale={0.92} />
          <FlyingFlag x={102} y={90} scale={1.18} />
        </>
      ) : (
        <Path
          d={BARE_POLES_PATH}
          stroke="#FFFFFF"
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', right: 0, bottom: 0 },
});
