import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { AppServices } from '../services/AppServices';
import type { NativeComponents } from '../services/NativeComponents';
import { registerBackgroundAlerts } from './push/registerBackgroundAlerts';

function hideSplashScreen(): void {
  void BootSplash.hide({ fade: true });
}

/** Registers the root component and the tasks that run without it. */
export function registerApp(
  services: AppServices,
  components: NativeComponents,
): void {
  function Root() {
    return (
      <App
        services={services}
        components={components}
        safeAreaMetrics={initialWindowMetrics}
        onReady={hideSplashScreen}
      />
    );
  }

  registerBackgroundAlerts(services);
  AppRegistry.registerComponent(appName, () => Root);
}
