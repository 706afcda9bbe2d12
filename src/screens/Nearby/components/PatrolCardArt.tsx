import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { FlyingFlag } from '../../../components/PatrolFlag';
import { brandColors } from '../../../theme';

/** A lifeguard tower with its shutter down. */
function EmptyTower(): JSX.Element {
  return (
    <G transform="translate(106 92)">
      <Path
        d="M-15 0l4-26M15 0l-4-26M-14-6l25-17M14-6l-25-17"
        stroke="#B99B66"
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path d="M-15-27v-23h30v23z" fill="#E4F1F1" />
      <Path d="M-10-35v-10h20v10z" fill="#7FA6AD" />
      <Path d="M-21-49l21-11l21 11zM-20-28h40v3h-40z" fill="#FFFFFF" />
    </G>
  );
}

/** The corner of sand on the card. Flags stand only for a patrol on now. */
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
        <EmptyTower />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', right: 0, bottom: 0 },
});
