/**
 * The subset of SVG that the app draws; the server's svg_validation.py has the
 * same rules. Nothing in it can load a URL. Values are checked too, because no
 * error boundary catches the native crash on a malformed number or path.
 */
import { parse, type XmlAST } from 'react-native-svg';

const MAX_DEPTH = 16;
const TEXT_TAGS = ['text', 'tspan'];
const ALLOWED_TAGS = [
  ...TEXT_TAGS,
  ...['svg', 'g', 'defs', 'clipPath', 'linearGradient', 'radialGradient'],
  ...['stop', 'path', 'rect', 'circle', 'ellipse', 'line'],
];

// The lookaheads leave one way to split a run of digits, so matching takes
// linear time.
const NUMBER = String.raw`-?(?:\d*\.\d+(?!\d)|\d+(?![\d.]))`;
const ARGUMENT = String.raw`(?:\s*${NUMBER}(?:\s*,)?)`;
const FLAG = String.raw`(?:\s*[01](?:\s*,)?)`;
const PATH_COMMAND = [
  '[Zz]',
  `[HhVv]${ARGUMENT}+`,
  `[MmLlTt](?:${ARGUMENT}{2})+`,
  `[SsQq](?:${ARGUMENT}{4})+`,
  `[Cc](?:${ARGUMENT}{6})+`,
  `[Aa](?:${ARGUMENT}{3}${FLAG}{2}${ARGUMENT}{2})+`,
].join('|');
const REFERENCE = String.raw`url\(#[\w-]+\)`;
const COLOR = '#[0-9A-Fa-f]{3}|#[0-9A-Fa-f]{6}';
const NUMERIC_ATTRIBUTES = [
  ...['x', 'y', 'x1', 'y1', 'x2', 'y2', 'cx', 'cy', 'r', 'rx', 'ry'],
  ...['width', 'height', 'offset', 'strokeWidth', 'fontSize'],
  ...['opacity', 'fillOpacity', 'strokeOpacity', 'stopOpacity'],
];
const VALUE_PATTERN_SOURCES = {
  ...Object.fromEntries(NUMERIC_ATTRIBUTES.map((name) => [name, NUMBER])),
  clipPath: REFERENCE,
  d: String.raw`(?=[Mm])(?:(?:${PATH_COMMAND})\s*)+`,
  fill: `none|${COLOR}|${REFERENCE}`,
  fontFamily: String.raw`[\w ,-]+`,
  fontWeight: 'normal|bold|[1-9]00',
  id: String.raw`[\w-]+`,
  stopColor: COLOR,
  stroke: `none|${COLOR}|${REFERENCE}`,
  strokeDasharray: `${NUMBER}(?: ${NUMBER})*`,
  strokeLinecap: 'butt|round|square',
  strokeLinejoin: 'bevel|miter|round',
  textAnchor: 'start|middle|end',
  transform: String.raw`(?:(?:translate|scale|rotate|matrix)\(${ARGUMENT}+\)\s*)+`,
  viewBox: String.raw`0 0 [1-9]\d{1,3} [1-9]\d{1,3}`,
  xmlns: String.raw`http://www\.w3\.org/2000/svg`,
};
const VALUE_PATTERNS = new Map(
  Object.entries(VALUE_PATTERN_SOURCES).map(([name, source]) => [
    name,
    new RegExp(`^(?:${source})$`),
  ]),
);

function isElementSupported(element: XmlAST, depth: number): boolean {
  return (
    depth <= MAX_DEPTH &&
    ALLOWED_TAGS.includes(element.tag) &&
    Object.entries(element.props).every(([name, value]) =>
      VALUE_PATTERNS.get(name)?.test(String(value)),
    ) &&
    element.children.every((child) =>
      typeof child === 'string'
        ? TEXT_TAGS.includes(element.tag)
        : isElementSupported(child, depth + 1),
    )
  );
}

export function isSvgSupported(svg: string): boolean {
  // The parser accepts a truncated document.
  if (!svg.trimEnd().endsWith('</svg>')) {
    return false;
  }
  let isSupported = false;
  try {
    parse(svg, (root) => {
      isSupported =
        root.tag === 'svg' &&
        'viewBox' in root.props &&
        isElementSupported(root, 1);
      return root;
    });
    return isSupported;
  } catch {
    return false;
  }
}
