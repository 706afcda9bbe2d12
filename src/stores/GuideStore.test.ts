import {
  buildArticle,
  buildSvg,
  serveGuide,
} from '../../test/fakeServer/guideRoutes';
import { createTestContext } from '../../test/renderApp';
import { BUNDLED_ARTICLES } from '../assets/generated/bundledGuide';
import { ArticleStorage } from '../services/guide/ArticleStorage';
import { createCoreStores } from './CoreStores';
import { GuideStore, UPDATE_DELAY_MS, UPDATE_INTERVAL_MS } from './GuideStore';

const ID = 'rip-currents';
const BUNDLED = BUNDLED_ARTICLES.find(({ id }) => id === ID);

function setUp(articles = [buildArticle()]) {
  const context = createTestContext();
  serveGuide(context.server, articles);
  const launchStore = () => {
    const core = createCoreStores(context.services);
    core.lifecycle.start();
    core.connectivity.start();
    return { core, guide: new GuideStore(core) };
  };
  const relaunchOffline = async () => {
    context.device.network.setConnected(false);
    const { guide } = launchStore();
    await guide.update();
    return guide;
  };
  const listFileKeys = async () =>
    (await context.device.storage.getAllKeys()).filter((key) =>
      key.startsWith('file/'),
    );
  return {
    ...context,
    ...launchStore(),
    launchStore,
    relaunchOffline,
    listFileKeys,
  };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('a newer article replaces the bundled one', async () => {
  const { guide } = setUp();
  await guide.update();
  expect(guide.getArticle(ID)).toEqual(buildArticle());
});

test('a downloaded article and its images survive a relaunch offline', async () => {
  const { guide, relaunchOffline } = setUp();
  await guide.update();
  expect((await relaunchOffline()).getArticle(ID)).toEqual(buildArticle());
});

test('an article that is not newer is not downloaded', async () => {
  const { guide, server } = setUp([buildArticle({ version: BUNDLED.version })]);
  await guide.update();
  expect(server.listRequestUrls(/^\/guide/)).toHaveLength(1);
});

test('the old article stays until the last image has arrived', async () => {
  const { guide, server } = setUp();
  server.setMode('slow', /second\.svg/);
  guide.update();
  await jest.advanceTimersByTimeAsync(1000);
  expect(guide.getArticle(ID)).toBe(BUNDLED);
  await jest.advanceTimersByTimeAsync(5000);
  expect(guide.getArticle(ID)).toEqual(buildArticle());
});

describe.each(['failing', 'empty', 'html', 'truncated', 'unreachable'])(
  'the old article is kept when the server is %s',
  (mode) => {
    test.each([/articles$/, /articles\/.+/, /second\.svg/])(
      'for %s',
      async (pattern) => {
        const { guide, server, listFileKeys } = setUp();
        server.setMode(mode, pattern);
        await guide.update();
        expect(guide.getArticle(ID)).toBe(BUNDLED);
        expect(await listFileKeys()).toEqual([]);
      },
    );
  },
);

test('an article with an unsupported image is refused', async () => {
  const svgsByName = { 'first.svg': buildSvg('<path d="M0 0L"/>') };
  const { guide } = setUp([buildArticle({ svgsByName })]);
  await guide.update();
  expect(guide.getArticle(ID)).toBe(BUNDLED);
});

test.each([
  ['file', (device) => jest.spyOn(device.files, 'writeText')],
  [
    'index',
    (device) => {
      jest.spyOn(device.files, 'writeText').mockResolvedValue();
      return jest.spyOn(device.storage, 'setItem');
    },
  ],
])(
  'the previous download is kept when writing the %s fails',
  async (_name, spyOnWrite) => {
    const { guide, device, server, launchStore, relaunchOffline } = setUp();
    await guide.update();
    serveGuide(server, [buildArticle({ version: 1001 })]);
    spyOnWrite(device).mockRejectedValue(new Error('ENOSPC'));
    const relaunched = launchStore().guide;
    await relaunched.update();
    expect(relaunched.getArticle(ID).version).toBe(1000);
    expect((await relaunchOffline()).getArticle(ID).version).toBe(1000);
  },
);

test('one failed article does not stop the others', async () => {
  const { guide, server } = setUp([
    buildArticle(),
    buildArticle({ id: 'cpr' }),
  ]);
  server.setMode('failing', /articles\/rip-currents/);
  await guide.update();
  expect(guide.getArticle('cpr').version).toBe(1000);
});

test('a failed article is tried again at the next update', async () => {
  const { guide, server } = setUp();
  server.setMode('failing', /images/);
  await guide.update();
  server.setMode('ok');
  await guide.update();
  expect(guide.getArticle(ID).version).toBe(1000);
});

test('a successful update is not repeated within the interval', async () => {
  const { guide, core, server } = setUp([]);
  await Promise.all([guide.update(), guide.update()]);
  await guide.update();
  expect(server.requests).toHaveLength(1);
  jest.advanceTimersByTime(UPDATE_INTERVAL_MS);
  core.clock.tick();
  await guide.update();
  expect(server.requests).toHaveLength(2);
});

test('a later download removes the file of the earlier one', async () => {
  const { guide, server, launchStore, listFileKeys } = setUp();
  await guide.update();
  serveGuide(server, [buildArticle({ version: 1001 })]);
  await launchStore().guide.update();
  expect(await listFileKeys()).toEqual(['file/guide/rip-currents.1001.json']);
});

test('a bundled article beats a download that is not newer, and removes it', async () => {
  const { guide, device, listFileKeys } = setUp([]);
  await new ArticleStorage(device.storage, device.files).saveArticle(
    buildArticle({ version: BUNDLED.version }),
  );
  await guide.update();
  expect(guide.getArticle(ID)).toBe(BUNDLED);
  expect(await listFileKeys()).toEqual([]);
});

test('a corrupt file falls back to the bundled article', async () => {
  const { guide, device, relaunchOffline } = setUp();
  await guide.update();
  await device.files.writeText('guide/rip-currents.1000.json', '{"id": "ri');
  expect((await relaunchOffline()).getArticle(ID)).toBe(BUNDLED);
});

test('a missing file is downloaded again', async () => {
  const { guide, device, launchStore, relaunchOffline } = setUp();
  await guide.update();
  await device.files.remove('guide/rip-currents.1000.json');
  await launchStore().guide.update();
  expect((await relaunchOffline()).getArticle(ID)).toEqual(buildArticle());
});

test('start reads and requests nothing until the delay has passed', async () => {
  const { guide, device, server } = setUp();
  const getItem = jest.spyOn(device.storage, 'getItem');
  guide.start();
  await jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS - 1);
  expect(getItem).not.toHaveBeenCalled();
  expect(server.requests).toEqual([]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(guide.getArticle(ID).version).toBe(1000);
});
