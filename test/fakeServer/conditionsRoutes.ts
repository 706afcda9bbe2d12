import type { BeachConditions } from '../../src/api/generated';
import { ConditionsRecords } from './conditionsRecords';
import {
  buildErrorResponse,
  SLOW_REPLY_MS,
  type FakeServer,
} from './FakeServer';

export const CONDITIONS_PATH = /^\/beaches\/([^/]+)\/conditions$/;

/** How the forecast provider behind the server behaves. */
type ProviderMode = 'ok' | 'slow' | 'failing' | 'empty';

const BLOCKS_BY_MODE: Record<ProviderMode, Partial<BeachConditions>> = {
  ok: {},
  slow: {},
  failing: { forecast: { status: 'error' }, swell: { status: 'error' } },
  empty: {
    forecast: { status: 'unavailable' },
    swell: { status: 'unavailable' },
  },
};

export interface ConditionsSwitches {
  mode: ProviderMode;
  /** Served in place of the fixed records. */
  blocks: Partial<BeachConditions>;
}

/** Serves fixed records from the current day. The result can be changed. */
export function serveConditions(
  server: FakeServer,
  initialSwitches: Partial<ConditionsSwitches> = {},
): ConditionsSwitches {
  const switches: ConditionsSwitches = {
    mode: 'ok',
    blocks: {},
    ...initialSwitches,
  };
  server.addRoute('GET', CONDITIONS_PATH, async ({ pathParameters }) => {
    const beach = server.beaches.find(({ id }) => id === pathParameters[0]);
    if (!beach) {
      return buildErrorResponse(404, 'not_found');
    }
    if (switches.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    }
    const now = new Date().toISOString();
    return new ConditionsRecords(now, beach.timezone).buildConditions({
      ...switches.blocks,
      ...BLOCKS_BY_MODE[switches.mode],
    });
  });
  return switches;
}
