// Draws the app's icons and splash, and the Secretary's pages' mark: node dev/artwork/draw.js
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import { inRepository } from '#dev/paths';
import { drawKnot } from './knot.js';

const PAINTS = `
  <linearGradient id="gold" x2="0.6" y2="1">
    <stop stop-color="#F3DC8A"/><stop offset="0.55" stop-color="#D4AF37"/><stop offset="1" stop-color="#B98F22"/>
  </linearGradient>
  <linearGradient id="navy" x2="0.6" y2="1">
    <stop stop-color="#1C467C"/><stop offset="1" stop-color="#11264B"/>
  </linearGradient>`;

const gold = drawKnot('url(#gold)');
const ICON = { reach: 128, knot: gold, ground: 'url(#navy)', drop: 9 };

// `reach` is half the picture's width in the knot's units. Android crops adaptive icons and splashes to a circle.
const PICTURES = {
  icon: { ...ICON, pixels: 1024 },
  'adaptive-icon': { pixels: 432, reach: 196, knot: gold },
  'monochrome-icon': { pixels: 432, reach: 196, knot: drawKnot('#fff') },
  'notification-icon': {
    pixels: 96,
    reach: 106,
    knot: drawKnot('#fff', { plain: true }),
    drop: 11,
  },
  splash: { pixels: 600, reach: 110, knot: gold },
  mark: { ...ICON, pixels: 128, folder: 'server/src/pages/assets' },
};

function render({ pixels, reach, knot, ground = 'none', drop = 0 }) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${2 * reach} ${2 * reach}">
      <defs>${PAINTS}</defs>
      <rect width="100%" height="100%" fill="${ground}"/>
      <g transform="translate(${reach} ${reach + drop})">${knot}</g>
    </svg>`;
  const options = { fitTo: { mode: 'width', value: pixels }, font: { loadSystemFonts: false } };
  return new Resvg(svg, options).render().asPng();
}

for (const [name, { folder = 'app/Src/Assets', ...picture }] of Object.entries(PICTURES)) {
  await writeFile(inRepository(`${folder}/${name}.png`), render(picture));
}
