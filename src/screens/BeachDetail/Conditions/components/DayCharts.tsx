import { observable } from 'mobx';
import { useState, type JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { ConditionsBlocks } from '../../../../domain/conditions/blocks';
import type { Exposure } from '../../../../domain/conditions/cautions';
import { getDaylight, type Day } from '../../../../domain/conditions/day';
import { spacing } from '../../../../theme';
import { createFrame } from '../chart/frame';
import { BlockCard } from './BlockCard';
import { SunTimes } from './SunTimes';
import { SwellChart } from './SwellChart';
import { TideChart } from './TideChart';
import { WeatherChart } from './WeatherChart';
import { WindChart } from './WindChart';

/** The horizontal padding of the screen, and again of a card. */
const PADDING = 2 * spacing.lg;

function DragHint(): JSX.Element {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="gesture-swipe-horizontal" size={18} color="textSecondary" />
      <Text variant="label" color="textSecondary" style={styles.hintText}>
        Drag across a chart to read any time
      </Text>
    </View>
  );
}

interface Props {
  blocks: ConditionsBlocks;
  day: Day;
  exposure: Exposure;
  onRetry(): void;
}

/** The cards of the selected day, which share a time axis and a cursor. */
export function DayCharts({
  blocks: { forecast, swell, tide, sun },
  day,
  exposure,
  onRetry,
}: Props): JSX.Element {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [cardWidth, setCardWidth] = useState(windowWidth - PADDING);
  const [cursorTime] = useState(() => observable.box<number | null>(null));
  const daylight = getDaylight(sun.data, day);
  const frame = createFrame(day, daylight, cardWidth - PADDING, fontScale);
  const timeline = { frame, cursorTime };
  const cardProps = { day, onRetry };

  return (
    <View
      style={styles.cards}
      // A covered screen can be laid out with no width.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > PADDING && setCardWidth(layout.width)
      }
    >
      {(tide.data || forecast.data || swell.data) && <DragHint />}
      <BlockCard
        {...cardProps}
        title="Tide"
        subject="the tides"
        block={tide}
        isComputed={tide.data?.source.kind === 'station'}
      >
        {(data) => <TideChart {...timeline} tide={data} />}
      </BlockCard>
      <BlockCard
        {...cardProps}
        title="Wind"
        subject="the wind forecast"
        block={forecast}
      >
        {({ items }) => (
          <WindChart
            {...timeline}
            points={items}
            facingDeg={exposure.facingDeg}
          />
        )}
      </BlockCard>
      <BlockCard
        {...cardProps}
        title="Offshore swell"
        subject="the swell forecast"
        block={swell}
      >
        {({ items }) => (
          <SwellChart
            {...timeline}
            points={items}
            isSheltered={exposure.isSheltered}
          />
        )}
      </BlockCard>
      <BlockCard
        {...cardProps}
        title="Hourly weather"
        subject="the weather forecast"
        block={forecast}
      >
        {({ items }) => <WeatherChart {...timeline} points={items} />}
      </BlockCard>
      <BlockCard
        {...cardProps}
        title="Daylight"
        subject="sunrise and sunset"
        block={sun}
        isComputed
      >
        {() => <SunTimes zone={day.zone} daylight={daylight} />}
      </BlockCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hintText: { flexShrink: 1 },
});
