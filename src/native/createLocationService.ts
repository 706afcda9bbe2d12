import type Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { PermissionsAndroid } from 'react-native';
import type {
  FixAccuracy,
  LocationResult,
  LocationService,
} from '../services/LocationService';
import { logFailure } from '../services/logger';

type GeolocationLibrary = Pick<
  typeof Geolocation,
  'getCurrentPosition' | 'requestAuthorization' | 'setRNConfiguration'
>;
type AndroidPermissions = Pick<
  typeof PermissionsAndroid,
  'check' | 'requestMultiple'
>;

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

// Android's default accepts a cached position of any age.
const MAX_FIX_AGE_MS = 60_000;

// Each platform's timeouts add up to less than LocationStore's own.
const ANDROID_NETWORK_TIMEOUT_MS = 6_000;
const ANDROID_GPS_TIMEOUT_MS = 12_000;
const SINGLE_REQUEST_TIMEOUT_MS = 18_000;

// With no signal, a receiver needs over 30 seconds without interruption for its
// first fix. This outlasts LocationStore's timeout, so a later request gets it.
const SATELLITE_TIMEOUT_MS = 40_000;

const SATELLITE_FIX_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  timeout: SATELLITE_TIMEOUT_MS,
};

function toLocatedResult(position: GeolocationResponse): LocationResult {
  const { latitude, longitude, accuracy } = position.coords;
  return {
    status: 'located',
    fix: {
      lat: latitude,
      lng: longitude,
      accuracyM: accuracy,
      timestampMs: position.timestamp,
    },
  };
}

function toFailedResult(error: GeolocationError): LocationResult {
  const isDenied = error.code === error.PERMISSION_DENIED;
  return { status: isDenied ? 'denied' : 'unavailable' };
}

function readPosition(
  geolocation: GeolocationLibrary,
  options: GeolocationOptions,
): Promise<LocationResult> {
  return new Promise((resolve) => {
    geolocation.getCurrentPosition(
      (position) => resolve(toLocatedResult(position)),
      (error) => resolve(toFailedResult(error)),
      { maximumAge: MAX_FIX_AGE_MS, enableHighAccuracy: false, ...options },
    );
  });
}

/** Stops the library from prompting whenever a position is read. */
function disableAutomaticPrompts(geolocation: GeolocationLibrary): void {
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
}

export function createIosLocationService(
  geolocation: GeolocationLibrary,
): LocationService {
  disableAutomaticPrompts(geolocation);

  const getCurrentFix = (accuracy?: FixAccuracy) =>
    readPosition(
      geolocation,
      accuracy === 'best'
        ? SATELLITE_FIX_OPTIONS
        : { timeout: SINGLE_REQUEST_TIMEOUT_MS },
    );

  return {
    getCurrentFix,
    async requestPermission() {
      const answer = new Promise<void>((resolve) => {
        geolocation.requestAuthorization(resolve, () => resolve());
      });
      // requestAuthorization calls back only when the authorization changes.
      // If it was decided earlier, the position request completes instead.
      await Promise.race([answer, getCurrentFix()]);
    },
  };
}

export function createAndroidLocationService(
  geolocation: GeolocationLibrary,
  permissions: AndroidPermissions,
): LocationService {
  disableAutomaticPrompts(geolocation);

  async function getGrant(): Promise<'precise' | 'approximate' | 'none'> {
    if (await permissions.check(FINE_LOCATION)) {
      return 'precise';
    }
    return (await permissions.check(COARSE_LOCATION)) ? 'approximate' : 'none';
  }

  /** The network provider is fast; GPS also works without a signal. */
  async function readPrecisePosition(): Promise<LocationResult> {
    const result = await readPosition(geolocation, {
      timeout: ANDROID_NETWORK_TIMEOUT_MS,
    });
    if (result.status !== 'unavailable') {
      return result;
    }
    return readPosition(geolocation, {
      enableHighAccuracy: true,
      timeout: ANDROID_GPS_TIMEOUT_MS,
    });
  }

  async function readPermittedPosition(
    accuracy?: FixAccuracy,
  ): Promise<LocationResult> {
    switch (await getGrant()) {
      case 'precise':
        return accuracy === 'best'
          ? readPosition(geolocation, SATELLITE_FIX_OPTIONS)
          : readPrecisePosition();
      case 'approximate':
        // enableHighAccuracy fails without ACCESS_FINE_LOCATION.
        return readPosition(geolocation, {
          timeout: SINGLE_REQUEST_TIMEOUT_MS,
        });
      case 'none':
        return { status: 'denied' };
    }
  }

  return {
    async requestPermission() {
      if ((await getGrant()) === 'none') {
        await permissions.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
      }
    },
    async getCurrentFix(accuracy) {
      try {
        return await readPermittedPosition(accuracy);
      } catch (error) {
        logFailure('getCurrentFix', error);
        return { status: 'unavailable' };
      }
    },
  };
}
