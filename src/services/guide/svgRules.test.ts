import { buildSvg } from '../../../test/fakeServer/guideRoutes';
import { BUNDLED_ARTICLES } from '../../assets/generated/bundledGuide';
import { isSvgSupported } from './svgRules';

test('every bundled image is supported', () => {
  const entries = BUNDLED_ARTICLES.flatMap(({ svgsByName }) => Object.entries(svgsByName));
  expect(entries.length).toBeGreaterThan(BUNDLED_ARTICLES.length);
  expect(entries.filter(([, svg]) => !isSvgSupported(svg))).toEqual([]);
});

test.each(['M0 0h1.5.5-2z', 'M0,0 L1,1 A5 5 0 0110 10'])('the path "%s" is supported', (path) => {
  expect(isSvgSupported(buildSvg(`<path d="${path}"/>`))).toBe(true);
});

test.each([
  ['a remote image', '<image href="https://flagside.example/a.png"/>'],
  ['a remote paint', '<rect fill="url(https://flagside.example/a.svg#a)"/>'],
  ['a style', '<rect style="fill:#000"/>'],
  ['a path that lacks an argument', '<path d="M0 0L5"/>'],
  ['a path that does not start with a move', '<path d="L5 5"/>'],
  ['a length that is not a number', '<rect width="wide"/>'],
  ['text outside a text element', '<g>Swim</g>'],
  ['mismatched tags', '<g></text>'],
  ['deep nesting', '<g>'.repeat(16) + '</g>'.repeat(16)],
])('an image with %s is not supported', (_name, content) => {
  expect(isSvgSupported(buildSvg(content))).toBe(false);
});

test.each([
  ['empty', ''],
  ['truncated', buildSvg().replace('</svg>', '')],
  ['without a viewBox', '<svg></svg>'],
])('a document that is %s is not supported', (_name, svg) => {
  expect(isSvgSupported(svg)).toBe(false);
});
