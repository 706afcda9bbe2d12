import { useCallback } from 'react';
import type { GuideStore } from '../stores/GuideStore';
import { useAutoRefresh } from './useAutoRefresh';
import { useStores } from './useStores';

/** Returns the guide, and keeps it up to date while the screen is visible. */
export function useGuide(): GuideStore {
  const { guide } = useStores();
  useAutoRefresh(useCallback(() => guide.update(), [guide]));
  return guide;
}
