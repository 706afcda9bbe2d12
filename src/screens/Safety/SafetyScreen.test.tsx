import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Path } from 'react-native-svg';
import { buildArticle, serveGuide } from '../../../test/fakeServer/guideRoutes';
import {
  applyChange,
  createTestContext,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { BUNDLED_ARTICLES } from '../../assets/generated/bundledGuide';

async function openSafety(context = createTestContext()) {
  await renderApp(context);
  await openTab('Safety');
}

test('acceptance check 10: Rip currents renders its text and images on a fresh install that has never been online', async () => {
  const context = createTestContext();
  context.device.network.setConnected(false);
  await openSafety(context);
  await pressControl('Rip currents');

  expect(screen.getByText('Stay calm and float')).toBeVisible();
  expect(screen.getByText('Never swim against a rip.')).toBeVisible();
  expect(screen.getAllByRole('img')).toHaveLength(4);
  const image = screen.getByRole('img', { name: /^A rip from above/ });
  expect(image.findAllByType(Path).length).toBeGreaterThan(5);
  expect(context.server.requests).toEqual([]);
});

test('the flags notice and a tile for each topic are shown', async () => {
  await openSafety();
  expect(
    screen.getByText('Swim between the red and yellow flags'),
  ).toBeVisible();
  expect(screen.getByText('Always choose a patrolled beach.')).toBeVisible();
  for (const { title } of BUNDLED_ARTICLES) {
    expect(screen.getByLabelText(title)).toBeVisible();
  }
});

test('a topic that the server adds gets a tile on reconnection', async () => {
  const context = createTestContext();
  serveGuide(context.server, [
    buildArticle({ id: 'reefs', topic: 'reefs', title: 'Reefs' }),
  ]);
  context.device.network.setConnected(false);
  await openSafety(context);
  expect(screen.queryByText('Reefs')).toBeNull();

  await applyChange(() => context.device.network.setConnected(true));
  await pressControl('Reefs');
  expect(screen.getByRole('img', { name: 'First picture' })).toBeVisible();
});

test('tiles take the full width at 200% text on a small phone', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 320, fontScale: 2 } });
  await openSafety();
  expect(screen.getByLabelText('CPR')).toHaveStyle({ flexBasis: '100%' });
  await applyChange(() => Dimensions.set({ window }));
});
