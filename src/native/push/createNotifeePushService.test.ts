import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';
import { createNotifeePushService } from './createNotifeePushService';

const TAP = { beachId: 'bondi', reportId: 'r1' };
const ALERT = {
  ...TAP,
  title: 'Bondi Beach is closed',
  body: 'Waves <3 m & rips',
};
const DISMISSED = 0;
const PRESS = 1;

function createService({
  storage = new MemoryStorage(),
  platform = 'android',
  initialNotification = null,
} = {}) {
  const notifee = {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: async () =>
      initialNotification && { notification: initialNotification },
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    cancelNotification: jest.fn(),
  };
  const push = createNotifeePushService({ notifee, storage, platform });
  return { notifee, push };
}

async function buildDisplayedNotification(platform) {
  const { notifee, push } = createService({ platform });
  await push.showNotification(ALERT);
  return notifee.displayNotification.mock.calls[0][0];
}

function emitEvent(subscribe, notification, type = PRESS) {
  return subscribe.mock.calls[0][0]({ type, detail: { notification } });
}

async function collectTaps(push) {
  const taps = [];
  push.onNotificationOpened((tap) => taps.push(tap));
  await jest.advanceTimersByTimeAsync(1);
  return taps;
}

test.each([
  [-1, false, 'unknown'],
  [0, false, 'denied'],
  [1, false, 'granted'],
  [2, false, 'granted'],
  [1, true, 'denied'],
])(
  'authorizationStatus=%i with isChannelBlocked=%s is %s',
  async (authorizationStatus, isBlocked, expected) => {
    const { notifee, push } = createService();
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await push.getPermission()).toBe(expected);
  },
);

test.each([
  [-1, 1],
  [0, 1],
  [1, 0],
])(
  'with authorizationStatus=%i, requestPermission asks the system %i times',
  async (authorizationStatus, expectedCount) => {
    const { notifee, push } = createService();
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await push.requestPermission()).toBe('granted');
    expect(notifee.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a notification uses the created channel, and opens the app', async () => {
  const { notifee, push } = createService();

  await push.showNotification(ALERT);

  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    channelId: notifee.createChannel.mock.calls[0][0].id,
    pressAction: { id: 'default' },
  });
});

test('withdrawal cancels the notification that was displayed', async () => {
  const { notifee, push } = createService();
  const { id } = await buildDisplayedNotification();

  await push.withdrawNotification(ALERT.reportId);

  expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
});

test.each([
  ['android', 'Waves &lt;3 m &amp; rips'],
  ['ios', 'Waves <3 m & rips'],
])('a note stays text on %s', async (platform, expected) => {
  expect((await buildDisplayedNotification(platform)).body).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  '%s delivers a tap',
  async (method) => {
    const { notifee, push } = createService();
    const taps = await collectTaps(push);

    await emitEvent(notifee[method], await buildDisplayedNotification());

    expect(taps).toEqual([TAP]);
  },
);

test('a dismissal and a foreign notification are not taps', async () => {
  const { notifee, push } = createService();
  const taps = await collectTaps(push);

  await emitEvent(
    notifee.onForegroundEvent,
    await buildDisplayedNotification(),
    DISMISSED,
  );
  await emitEvent(notifee.onForegroundEvent, { data: { url: 'other' } });

  expect(taps).toEqual([]);
});

test('a tap waits for the navigator to subscribe', async () => {
  const { notifee, push } = createService();

  await emitEvent(
    notifee.onBackgroundEvent,
    await buildDisplayedNotification(),
  );

  expect(await collectTaps(push)).toEqual([TAP]);
});

test('regression case 11: a cold start reported as an event and as the initial notification is one tap', async () => {
  const initialNotification = await buildDisplayedNotification();
  const { notifee, push } = createService({ initialNotification });

  const taps = await collectTaps(push);
  await emitEvent(notifee.onForegroundEvent, initialNotification);

  expect(taps).toEqual([TAP]);
});

test('regression case 11: an initial notification that returns on a later launch is ignored', async () => {
  const options = {
    storage: new MemoryStorage(),
    initialNotification: await buildDisplayedNotification(),
  };

  expect(await collectTaps(createService(options).push)).toEqual([TAP]);
  expect(await collectTaps(createService(options).push)).toEqual([]);
});

test('a later notification of the same report can be tapped too', async () => {
  const { notifee, push } = createService();
  const taps = await collectTaps(push);

  await emitEvent(
    notifee.onForegroundEvent,
    await buildDisplayedNotification(),
  );
  jest.advanceTimersByTime(1000);
  await emitEvent(
    notifee.onForegroundEvent,
    await buildDisplayedNotification(),
  );

  expect(taps).toEqual([TAP, TAP]);
});
