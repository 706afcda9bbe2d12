import { compareStructural, computed } from 'mobx';
import { useCore } from './useStores';

/**
 * Returns `derive(nowMs)` in an `observer` component, which then renders on a
 * clock tick only if the result has changed. The result must be plain data.
 */
export function useClockValue<Value>(derive: (nowMs: number) => Value): Value {
  const { clock } = useCore();
  return computed(() => derive(clock.nowMs), {
    equals: compareStructural,
  }).get();
}
