/** Renders the map's pin images into src/assets/mapPins/. */
import sharp from 'sharp';
import { brandColors, lightPalette } from '../../src/theme/palettes';

const OUTPUT_DIRECTORY = 'src/assets/mapPins';
const CANVAS_SIZE = 40;
const DENSITY_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

const LATER_TODAY_COLOR = '#A86400';
const UNPATROLLED_COLOR = '#64747C';

const STROKE =
  'fill="none" stroke="#FFFFFF" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"';

function drawDisc(color: string, icon: string): string {
  return `<circle r="16" fill="#FFFFFF" filter="url(#shadow)"/>
    <circle r="13.6" fill="${color}"/>${icon}`;
}

function drawExclamationMark(color: string): string {
  return `<rect x="-1.2" y="-5" width="2.4" height="6.2" rx="1" fill="${color}"/>
    <circle cy="3.9" r="1.35" fill="${color}"/>`;
}

const PINS = {
  now: drawDisc(
    lightPalette.patrolled,
    `<rect x="-6.6" y="-7.6" width="14.6" height="11.4" rx="1" fill="#FFFFFF"/>
    <rect x="-5.2" y="-6.8" width="12.4" height="4.9" fill="${brandColors.flagRed}"/>
    <rect x="-5.2" y="-1.9" width="12.4" height="4.9" fill="${brandColors.flagYellow}"/>
    <path d="M-6-7v15" ${STROKE}/>`,
  ),
  laterToday: drawDisc(
    LATER_TODAY_COLOR,
    `<g ${STROKE}><circle r="7.3"/><path d="M0-4v4.4l3.2 1.9"/></g>`,
  ),
  none: drawDisc(
    UNPATROLLED_COLOR,
    `<path d="M-5 7.5V-6H6.5L4.3-2l2.2 4H-5" ${STROKE}/>
    <path d="M-6.6-8L8.2 6.2" stroke="${UNPATROLLED_COLOR}" stroke-width="3.4"/>
    <path d="M-7.6-7L7 7" ${STROKE}/>`,
  ),
  closed: drawDisc(
    brandColors.closure,
    `<path d="M-3.1-7.5h6.2l4.4 4.4v6.2l-4.4 4.4h-6.2l-4.4-4.4v-6.2z" fill="#FFFFFF"/>
    ${drawExclamationMark(brandColors.closure)}`,
  ),
  majorHazard: `<path d="M0-13L14.5 12.5h-29z" fill="${brandColors.closure}" stroke="#FFFFFF"
      stroke-width="6" stroke-linejoin="round" paint-order="stroke" filter="url(#shadow)"/>
    <g transform="translate(0 3) scale(1.35)">${drawExclamationMark('#FFFFFF')}</g>`,
};

async function writePin(name: string, content: string): Promise<void> {
  const origin = -CANVAS_SIZE / 2;
  for (const [scale, suffix] of Object.entries(DENSITY_SUFFIXES)) {
    const sizePx = CANVAS_SIZE * Number(scale);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${CANVAS_SIZE} ${CANVAS_SIZE}">
      <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
        <feDropShadow dx="0" dy="0.8" stdDeviation="1.2" flood-opacity="0.35"/>
      </filter>${content}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`);
  }
}

void Promise.all(
  Object.entries(PINS).map(([name, content]) => writePin(name, content)),
);
