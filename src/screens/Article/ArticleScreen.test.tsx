import { fireEvent, screen } from '@testing-library/react-native';
import { Image, ScrollView } from 'react-native';
import { buildBeach } from '../../../test/builders';
import { buildArticle, buildSvg } from '../../../test/fakeServer/guideRoutes';
import {
  applyChange,
  createTestContext,
  openTab,
  pressControl,
  renderApp,
  renderBeachDetail,
} from '../../../test/renderApp';
import { ArticleStorage } from '../../services/guide/ArticleStorage';

/** Opens a stored download of Rip currents that has `overrides`. */
async function openArticle(overrides) {
  const context = createTestContext();
  const { storage, files } = context.device;
  await new ArticleStorage(storage, files).saveArticle(buildArticle(overrides));
  await renderApp(context);
  await openTab('Safety');
  await pressControl('Rip currents');
  return context;
}

async function openSharkAdvice() {
  await renderBeachDetail([buildBeach({ standingHazards: ['sharks'] })]);
  await pressControl('Sharks: read the safety advice');
  return jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
}

function layOutHeading(name, y) {
  fireEvent(screen.getByRole('heading', { name }), 'layout', {
    nativeEvent: { layout: { y } },
  });
}

test('a hazard opens its article at the section about it', async () => {
  const scrollTo = await openSharkAdvice();
  layOutHeading('Sea snake', 900);
  layOutHeading('Sharks', 1400);
  expect(scrollTo.mock.calls).toEqual([[{ y: 1400, animated: false }]]);
});

test('a later layout does not scroll back to the initial section', async () => {
  const scrollTo = await openSharkAdvice();
  layOutHeading('Sharks', 1400);
  layOutHeading('Sharks', 1100);
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('an unknown article id offers the list of topics', async () => {
  await renderApp(createTestContext());
  const [{ props }] = screen.UNSAFE_root.findAll(
    (element) => element.props.navigation,
  );
  await applyChange(() =>
    props.navigation.navigate('Article', { articleId: 'unknown' }),
  );
  expect(screen.getByText("This article isn't on your phone")).toBeVisible();
  await pressControl('See all topics');
  expect(screen.getByRole('button', { name: 'Rip currents' })).toBeVisible();
});

test('a numbered list becomes steps with a number, a title and an explanation', async () => {
  await openArticle({ body: '7. **Float**\n   Lean back.\n8. Signal' });
  for (const text of ['7', 'Float', 'Lean back.', '8', 'Signal']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('https and tel links open', async () => {
  const { device } = await openArticle({
    body: '[Call](tel:000) or [read](https://flagside.example/rips)',
  });
  await pressControl('Call', 'link');
  await pressControl('read', 'link');
  expect(device.externalApps.openedUrls).toEqual([
    'tel:000',
    'https://flagside.example/rips',
  ]);
});

test('any other link is plain text', async () => {
  await openArticle({
    body: '[a](http://flagside.example) [b](sms:000) <mailto:c@flagside.example>',
  });
  expect(screen.getByText('a b mailto:c@flagside.example')).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a link around an image opens nothing', async () => {
  await openArticle({ body: '[![Picture](first.svg)](sms:000)' });
  const image = screen.getByRole('img', { name: 'Picture' });
  for (let element = image; element; element = element.parent) {
    expect(element.props.onPress).toBeUndefined();
  }
});

test('a failed call says which number to dial', async () => {
  const { device } = await openArticle({ body: '[Call](tel:000)' });
  jest.spyOn(device.externalApps, 'openUrl').mockRejectedValue(new Error());
  await pressControl('Call', 'link');
  expect(screen.getByText(/Dial 000 on a phone/)).toBeOnTheScreen();
});

test('remote images and HTML load nothing', async () => {
  const html = '<img src=x>';
  await openArticle({
    body: `![Remote](https://flagside.example/a.png)\n\n${html}`,
  });
  expect(screen.getByText('Remote')).toBeVisible();
  expect(screen.getByText(html)).toBeVisible();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a broken image is replaced by its alt text', async () => {
  await openArticle({
    svgsByName: {
      'first.svg': buildSvg('<path d="M0 x"/>'),
      'second.svg': buildSvg(),
    },
  });
  expect(screen.getByText('First picture')).toBeVisible();
  expect(screen.getByRole('img')).toHaveAccessibleName('Second picture');
});

test('an image takes its aspect ratio from its viewBox', async () => {
  await openArticle({});
  expect(screen.getByRole('img', { name: 'First picture' })).toHaveStyle({
    aspectRatio: 2,
  });
});

test('Back returns from a mentioned article to the one that mentions it', async () => {
  await openArticle({ body: 'See **CPR**.' });
  await pressControl('CPR');
  expect(screen.getByText('Check for danger')).toBeVisible();
  await pressControl('Back');
  expect(screen.getByText('See CPR.')).toBeVisible();
});
