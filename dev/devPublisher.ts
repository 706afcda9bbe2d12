import { liftReport, publishReport } from '../src/api/generated';
import { createClient } from '../src/api/generated/client';
import { HOUR_MS } from '../src/domain/durations';

/** The key that `server/dev/settings.py` configures. */
const DEV_PUBLISHER_KEY = 'flagside-dev-publisher-key-not-for-production';

/** A closure that is never lifted ends by itself. */
const CLOSURE_DURATION_MS = HOUR_MS;

const SAMPLE_CLOSURE_NOTE = 'Sample data: shark sighted near the flags.';

function buildOptions(apiUrl: string) {
  const client = createClient({ baseUrl: apiUrl, auth: DEV_PUBLISHER_KEY });
  return { client, throwOnError: true } as const;
}

/** Closes a beach through the publishing API, and resolves to the report id. */
export async function publishClosure(
  apiUrl: string,
  beachId: string,
  nowMs: number,
): Promise<string> {
  // A lifted report is final, so each closure needs a new id.
  const reportId = `dev-closure-${Date.now()}`;
  await publishReport({
    ...buildOptions(apiUrl),
    path: { reportId },
    body: {
      beachId,
      revision: 1,
      type: 'closure',
      severity: 'major',
      note: SAMPLE_CLOSURE_NOTE,
      reportedAt: new Date(nowMs).toISOString(),
      expiresAt: new Date(nowMs + CLOSURE_DURATION_MS).toISOString(),
    },
  });
  return reportId;
}

export async function liftClosure(
  apiUrl: string,
  reportId: string,
): Promise<void> {
  await liftReport({
    ...buildOptions(apiUrl),
    path: { reportId },
    body: { revision: 2 },
  });
}
