import { spy } from 'mobx';

const OBSERVER_PREFIX = 'observer';

/** Counts the renders of each `observer` component while `action` runs. */
export async function countRenders(
  action: () => Promise<void>,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  const stopSpying = spy((event) => {
    if (event.type === 'reaction' && event.name.startsWith(OBSERVER_PREFIX)) {
      const component = event.name.slice(OBSERVER_PREFIX.length);
      counts[component] = (counts[component] ?? 0) + 1;
    }
  });
  await action();
  stopSpying();
  return counts;
}
