import { useEffect, useState, type JSX } from 'react';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { AppToast } from './components/AppToast';
import { ErrorBoundary } from './components/ErrorBoundary';
import { NativeComponentsContext } from './hooks/useNativeComponents';
import {
  ReducedMotionContext,
  useReducedMotionSetting,
} from './hooks/useReducedMotion';
import { StoresContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import type { NativeComponents } from './services/NativeComponents';
import { RootStore } from './stores/RootStore';

export interface AppProps {
  services: AppServices;
  components: NativeComponents;
  safeAreaMetrics: Metrics | null;
  /** Called once the first screen has rendered, to hide the splash screen. */
  onReady?(): void;
}

export function App({
  services,
  components,
  safeAreaMetrics,
  onReady,
}: AppProps): JSX.Element {
  const [stores] = useState(() => new RootStore(services));
  const isMotionReduced = useReducedMotionSetting();
  const { GestureRoot } = components;

  useEffect(() => stores.start(), [stores]);
  useEffect(() => {
    onReady?.();
  }, [onReady]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <NativeComponentsContext value={components}>
          <ReducedMotionContext value={isMotionReduced}>
            <StoresContext value={stores}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <AppToast />
            </StoresContext>
          </ReducedMotionContext>
        </NativeComponentsContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
