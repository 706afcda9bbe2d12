import * as FileSystem from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {
  AppState,
  Linking,
  PermissionsAndroid,
  Platform,
  Share,
} from 'react-native';
import { version } from '../../package.json';
import type { AppServices } from '../services/AppServices';
import { systemClock } from '../services/Clock';
import { openWebSocket } from '../services/EventSocket';
import type { BuildSettings } from './buildSettings';
import { createAppLifecycle } from './createAppLifecycle';
import { createExternalApps } from './createExternalApps';
import { createFileStorage } from './createFileStorage';
import {
  createAndroidLocationService,
  createIosLocationService,
} from './createLocationService';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNativePushService } from './push/createNativePushService';

export function createNativeServices(settings: BuildSettings): AppServices {
  const storage = createAsyncStorage('flagside');

  return {
    apiUrl: settings.apiUrl,
    appVersion: version,
    fetch,
    openSocket: openWebSocket,
    clock: systemClock,
    location:
      Platform.OS === 'android'
        ? createAndroidLocationService(Geolocation, PermissionsAndroid)
        : createIosLocationService(Geolocation),
    storage,
    files: createFileStorage(FileSystem),
    network: createNetworkMonitor(NetInfo),
    lifecycle: createAppLifecycle(AppState),
    externalApps: createExternalApps(Linking, Share),
    push: createNativePushService(storage),
  };
}
