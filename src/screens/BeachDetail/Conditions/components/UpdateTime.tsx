import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import {
  formatUpdateTime,
  type BlockState,
} from '../../../../domain/conditions/blocks';
import type { Day } from '../../../../domain/conditions/day';

interface Props {
  blocks: readonly BlockState<{ fetchedAt: string }>[];
  day: Day;
}

/** Says how old `blocks` are, once that is over three hours. */
export function UpdateTime({ blocks, day }: Props): JSX.Element | null {
  const updateTime = formatUpdateTime(blocks, day);
  return updateTime === null ? null : (
    <View style={styles.row}>
      <Chip
        icon="history"
        title={updateTime}
        color="notice"
        fill="noticeFill"
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
