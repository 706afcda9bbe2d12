import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { SwipeRowProps } from '../services/components/SwipeRowProps';

export function GestureRoot({ children }: PropsWithChildren) {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

export function SwipeRow({ children }: SwipeRowProps) {
  return <>{children}</>;
}
