import {
  createAndroidLocationService,
  createIosLocationService,
} from './createLocationService';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

const POSITION = {
  coords: { latitude: -33.89, longitude: 151.27, accuracy: 6000 },
  timestamp: 1_800_000_000_000,
};
const LOCATED = {
  status: 'located',
  fix: {
    lat: -33.89,
    lng: 151.27,
    accuracyM: 6000,
    timestampMs: 1_800_000_000_000,
  },
};

/** Answers requests in order with positions or error codes, then never. */
function createGeolocation(...responses) {
  return {
    setRNConfiguration: jest.fn(),
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn((onSuccess, onError) => {
      const response = responses.shift();
      if (typeof response === 'number') {
        onError({ code: response, ...CODES });
      } else if (response) {
        onSuccess(response);
      }
    }),
  };
}

function getRequestOptions(geolocation) {
  return geolocation.getCurrentPosition.mock.calls.map((call) => call[2]);
}

describe('on Android', () => {
  function setUp(grants, ...responses) {
    const geolocation = createGeolocation(...responses);
    const permissions = {
      check: async (permission) => grants.includes(permission),
      requestMultiple: jest.fn(),
    };
    const service = createAndroidLocationService(geolocation, permissions);
    return { geolocation, permissions, service };
  }

  test('requests both permissions when neither is granted', async () => {
    const { permissions, service } = setUp([]);
    await service.requestPermission();
    expect(permissions.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test('does not prompt again after an approximate grant', async () => {
    const { permissions, service } = setUp([COARSE]);
    await service.requestPermission();
    expect(permissions.requestMultiple).not.toHaveBeenCalled();
  });

  test('the best accuracy is a new GPS fix', async () => {
    const { geolocation, service } = setUp([FINE, COARSE], POSITION);
    await service.getCurrentFix('best');
    expect(getRequestOptions(geolocation)).toMatchObject([
      { enableHighAccuracy: true, maximumAge: 0 },
    ]);
  });

  test('the best accuracy keeps GPS on for longer than a cold start', async () => {
    const { geolocation, service } = setUp([FINE], POSITION);
    await service.getCurrentFix('best');
    expect(getRequestOptions(geolocation)[0].timeout).toBeGreaterThan(30_000);
  });

  test('the best accuracy does not use GPS under an approximate grant', async () => {
    const { geolocation, service } = setUp([COARSE], POSITION);
    await service.getCurrentFix('best');
    expect(getRequestOptions(geolocation)).toMatchObject([
      { enableHighAccuracy: false },
    ]);
  });

  test('reports denied when neither permission is granted', async () => {
    const { service } = setUp([], POSITION);
    expect(await service.getCurrentFix()).toEqual({ status: 'denied' });
  });

  test('returns a fix with only an approximate grant', async () => {
    const { service } = setUp([COARSE], POSITION);
    expect(await service.getCurrentFix()).toEqual(LOCATED);
  });

  test('never requests high accuracy with an approximate grant', async () => {
    const { geolocation, service } = setUp([COARSE], CODES.TIMEOUT);
    await service.getCurrentFix();
    expect(getRequestOptions(geolocation)).toMatchObject([
      { enableHighAccuracy: false },
    ]);
  });

  test('retries with GPS after the network provider times out', async () => {
    const { geolocation, service } = setUp([FINE], CODES.TIMEOUT, POSITION);
    expect(await service.getCurrentFix()).toEqual(LOCATED);
    expect(getRequestOptions(geolocation)).toMatchObject([
      { enableHighAccuracy: false },
      { enableHighAccuracy: true },
    ]);
  });

  test('reports unavailable when GPS also times out', async () => {
    const { service } = setUp([FINE], CODES.TIMEOUT, CODES.TIMEOUT);
    expect(await service.getCurrentFix()).toEqual({ status: 'unavailable' });
  });

  test('limits the age of a cached position to one minute', async () => {
    const { geolocation, service } = setUp([FINE], POSITION);
    await service.getCurrentFix();
    expect(getRequestOptions(geolocation)).toMatchObject([
      { maximumAge: 60_000 },
    ]);
  });
});

describe('on iOS', () => {
  test('configures the library not to prompt on a position request', () => {
    const geolocation = createGeolocation();
    createIosLocationService(geolocation);
    expect(geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  test.each([
    [CODES.PERMISSION_DENIED, 'denied'],
    [CODES.POSITION_UNAVAILABLE, 'unavailable'],
    [CODES.TIMEOUT, 'unavailable'],
  ])('reports error code %i as %s', async (code, status) => {
    const service = createIosLocationService(createGeolocation(code));
    expect(await service.getCurrentFix()).toEqual({ status });
  });

  test('requestPermission resolves when the prompt is refused', async () => {
    const geolocation = createGeolocation();
    geolocation.requestAuthorization.mockImplementation((_onSuccess, onError) =>
      onError({ code: CODES.PERMISSION_DENIED }),
    );
    const service = createIosLocationService(geolocation);
    await expect(service.requestPermission()).resolves.toBeUndefined();
  });

  test('requestPermission resolves when the library never calls back', async () => {
    const service = createIosLocationService(createGeolocation(POSITION));
    await expect(service.requestPermission()).resolves.toBeUndefined();
  });
});

test('on iOS the best accuracy is a new GPS fix', async () => {
  const geolocation = createGeolocation(POSITION);
  await createIosLocationService(geolocation).getCurrentFix('best');
  expect(getRequestOptions(geolocation)).toMatchObject([
    { enableHighAccuracy: true, maximumAge: 0 },
  ]);
});
