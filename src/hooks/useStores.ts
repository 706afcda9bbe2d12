import { createContext, useContext } from 'react';
import type { CoreStores } from '../stores/CoreStores';
import type { RootStore } from '../stores/RootStore';

export const StoresContext = createContext<RootStore | null>(null);

export function useStores(): RootStore {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}

export function useCore(): CoreStores {
  return useStores().core;
}
