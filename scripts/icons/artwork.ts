/**
 * SVG fragments of the app icon, on Android's 108-unit adaptive icon canvas.
 * Launchers show the central 72 units, and may mask them to a 66-unit circle.
 */

export const FULL_VIEW_BOX = '0 0 108 108';
export const VISIBLE_VIEW_BOX = '18 18 72 72';
export const SILHOUETTE_VIEW_BOX = '28 28 52 52';

const FLAG_POSITIONS = ['translate(32 40)', 'translate(56 33.5)'];

/** Returns a 20-unit-wide band of cloth, attached to a pole at x = 0. */
function drawCloth(top: number, height: number, fill: string): string {
  return `<path fill="${fill}"
    d="M0 ${top}c7-3.5 13 3.5 20 0v${height}c-7 3.5-13-3.5-20 0z"/>`;
}

function drawFlags(cloth: string, poleLengths: number[]): string {
  return FLAG_POSITIONS.map(
    (transform, index) => `<g transform="${transform}">
      ${cloth}
      <path d="M0-1.5v${poleLengths[index]}" stroke="#FFFFFF"
        stroke-width="2.4" stroke-linecap="round"/>
    </g>`,
  ).join('');
}

function drawWave(left: number, top: number, fill: string): string {
  const crests = 'c9 0 9-6 18-6s9 6 18 6'.repeat(4);
  return `<path fill="${fill}" d="M${left} ${top}${crests}V108H${left}z"/>`;
}

export const BACKGROUND = `
  <linearGradient id="header" x1="0.2" y1="0.17" x2="0.5" y2="0.72">
    <stop stop-color="#0E7C86"/>
    <stop offset="1" stop-color="#0A4A5E"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#header)"/>`;

export const FOREGROUND =
  drawWave(-12, 71.5, '#2FA3AD') +
  drawFlags(
    drawCloth(0, 15, '#FFC72C') + drawCloth(0, 7.5, '#D62828'),
    [42, 48],
  ) +
  drawWave(-4, 80, '#FBF6EC');

/** One colour, for themed icons and the status bar, which use only alpha. */
export const SILHOUETTE = `
  ${drawFlags(
    drawCloth(0, 6.5, '#FFFFFF') + drawCloth(8.5, 6.5, '#FFFFFF'),
    [27, 33.5],
  )}
  <path d="M33 73q5.25-4 10.5 0t10.5 0 10.5 0 10.5 0" fill="none"
    stroke="#FFFFFF" stroke-width="3.2" stroke-linecap="round"/>`;

export const ROUND_ICON = `
  <clipPath id="circle"><circle cx="54" cy="54" r="36"/></clipPath>
  <g clip-path="url(#circle)">${BACKGROUND}${FOREGROUND}</g>
  <circle cx="54" cy="54" r="35.2" fill="none" stroke="#FBF6EC"
    stroke-width="1.6"/>`;
