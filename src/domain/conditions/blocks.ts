import type {
  BeachConditions,
  Credit,
  ForecastBlock,
  SunBlock,
  SwellBlock,
  TideBlock,
} from '../../api/generated';
import { HOUR_MS } from '../durations';
import { formatTimeAndDay } from '../timeLabels';
import type { Day } from './day';
import { capitalize, formatList } from './wording';

const MAX_FRESH_AGE_MS = 3 * HOUR_MS;

export type MissingStatus = 'loading' | 'unavailable' | 'error';

/** `data` is null exactly when `status` is not `ok`. */
export type BlockState<Block> =
  { status: 'ok'; data: Block } | { status: MissingStatus; data: null };

export interface ConditionsBlocks {
  forecast: BlockState<ForecastBlock>;
  swell: BlockState<SwellBlock>;
  tide: BlockState<TideBlock>;
  sun: BlockState<SunBlock>;
}

function getBlockState<Block extends { status: 'ok'; items: unknown[] }>(
  block: Block | { status: 'unavailable' } | { status: 'error' },
  isLoading: boolean,
): BlockState<Block> {
  if (block.status === 'error') {
    return { status: isLoading ? 'loading' : 'error', data: null };
  }
  if (block.status === 'unavailable' || block.items.length === 0) {
    return { status: 'unavailable', data: null };
  }
  return { status: 'ok', data: block };
}

/** While `isLoading`, a failed block is being retried. */
export function getConditionsBlocks(
  { forecast, swell, tide, sun }: BeachConditions,
  isLoading: boolean,
): ConditionsBlocks {
  return {
    forecast: getBlockState<ForecastBlock>(forecast, isLoading),
    swell: getBlockState<SwellBlock>(swell, isLoading),
    tide: getBlockState<TideBlock>(tide, isLoading),
    sun: getBlockState<SunBlock>(sun, isLoading),
  };
}

/** Returns null unless the oldest of `blocks` is over three hours old. */
export function formatUpdateTime(
  blocks: readonly BlockState<{ fetchedAt: string }>[],
  { zone, nowMs }: Day,
): string | null {
  const oldestMs = Math.min(
    ...blocks.flatMap(({ data }) => (data ? Date.parse(data.fetchedAt) : [])),
  );
  return nowMs - oldestMs > MAX_FRESH_AGE_MS
    ? `Updated at ${formatTimeAndDay(zone, oldestMs, nowMs)}`
    : null;
}

/** Lists each distinct credit once, prefixed with the blocks that it covers. */
export function listCredits({
  forecast,
  swell,
  tide,
}: ConditionsBlocks): Credit[] {
  const entries = [
    { subject: 'weather', credit: forecast.data?.credit },
    { subject: 'swell', credit: swell.data?.credit },
    { subject: 'tides', credit: tide.data?.credit },
  ];
  const creditsByText = new Map(
    entries.flatMap(({ credit }) => (credit ? [[credit.text, credit]] : [])),
  );
  return [...creditsByText.values()].map(({ text, url }) => {
    const subjects = entries
      .filter(({ credit }) => credit?.text === text)
      .map(({ subject }) => subject);
    return { text: `${capitalize(formatList(subjects))}: ${text}`, url };
  });
}
