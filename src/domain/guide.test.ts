import { buildArticle } from '../../test/fakeServer/guideRoutes';
import {
  isOpenableUrl,
  listMentionedArticles,
  selectNewestArticles,
} from './guide';

test('selectNewestArticles keeps the higher version, wherever it is listed', () => {
  const older = buildArticle({ version: 2 });
  const newer = buildArticle({ version: 3 });
  expect(selectNewestArticles([newer, older])).toEqual([newer]);
  expect(selectNewestArticles([older, newer])).toEqual([newer]);
});

test('selectNewestArticles sorts by order', () => {
  const last = buildArticle({ id: 'a', order: 10 });
  const first = buildArticle({ id: 'b', order: 2 });
  expect(selectNewestArticles([last, first])).toEqual([first, last]);
});

test('listMentionedArticles returns other articles named in bold', () => {
  const article = buildArticle({
    body: '**Rip currents**, **CPR** and Stingers',
  });
  const cpr = buildArticle({ id: 'cpr', title: 'CPR' });
  const stingers = buildArticle({ id: 'stingers', title: 'Stingers' });
  expect(listMentionedArticles(article, [article, cpr, stingers])).toEqual([
    cpr,
  ]);
});

test.each(['https://flagside.example/a?b=c', 'tel:000', 'tel:+61131126'])(
  'isOpenableUrl accepts %s',
  (url) => expect(isOpenableUrl(url)).toBe(true),
);

test.each([
  'http://flagside.example',
  'sms:000',
  'file:///a',
  '//flagside.example',
  'app:https://flagside.example',
  'tel:*21*000#',
  '',
])('isOpenableUrl refuses "%s"', (url) =>
  expect(isOpenableUrl(url)).toBe(false),
);
