import type { JSX, ReactNode } from 'react';
import { Card, CardHeader } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import type { BlockState } from '../../../../domain/conditions/blocks';
import { formatDayName, type Day } from '../../../../domain/conditions/day';
import { joinParts } from '../../../../domain/conditions/wording';
import { getForeignAbbreviation } from '../../../../domain/timeLabels';
import { MissingInformation } from '../../Overview/MissingInformation';
import { BlockFallback } from './BlockFallback';
import { UpdateTime } from './UpdateTime';

interface Props<Block> {
  title: string;
  /** Such as "the wind forecast". */
  subject: string;
  block: BlockState<Block>;
  day: Day;
  /** True for data that is calculated, and so does not age. */
  isComputed?: boolean;
  onRetry(): void;
  children(data: Block): ReactNode;
}

/** One block's card for one day, in whichever state the block is. */
export function BlockCard<Block extends { fetchedAt: string }>({
  title,
  subject,
  block,
  day,
  isComputed = false,
  onRetry,
  children,
}: Props<Block>): JSX.Element {
  const middayMs = (day.startMs + day.endMs) / 2;
  return (
    <Card testID={`card-${title}`}>
      <CardHeader title={title}>
        <Text variant="caption" color="textSecondary">
          {joinParts([
            formatDayName(day),
            getForeignAbbreviation(day.zone, middayMs),
          ])}
        </Text>
      </CardHeader>
      {!isComputed && <UpdateTime blocks={[block]} day={day} />}
      {block.status === 'ok' ? (
        children(block.data)
      ) : (
        <BlockFallback
          status={block.status}
          subject={subject}
          onRetry={onRetry}
        />
      )}
    </Card>
  );
}

/** The body of a card whose block ends before the selected day. */
export function MissingDay(): JSX.Element {
  return (
    <MissingInformation
      icon="calendar-blank-outline"
      text="The latest update does not cover this day"
    />
  );
}
