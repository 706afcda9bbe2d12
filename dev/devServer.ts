import { z } from 'zod';

const clockSchema = z.object({ offsetMs: z.number() });

/** Sends `body` to a control endpoint of the dev server or one of its fakes. */
export async function putJson(
  url: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<void> {
  const response = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`PUT ${url} answered status=${response.status}`);
  }
}

export async function fetchClockOffsetMs(apiUrl: string): Promise<number> {
  const response = await fetch(`${apiUrl}/dev/clock`);
  return clockSchema.parse(await response.json()).offsetMs;
}
