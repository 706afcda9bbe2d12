import { createContext, useContext } from 'react';
import type { NativeComponents } from '../services/NativeComponents';

export const NativeComponentsContext = createContext<NativeComponents | null>(
  null,
);

export function useNativeComponents(): NativeComponents {
  const components = useContext(NativeComponentsContext);
  if (components === null) {
    throw new Error(
      'useNativeComponents was called outside NativeComponentsContext',
    );
  }
  return components;
}
