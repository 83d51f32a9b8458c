// Draws the icons in assets/ from the brand mark. Run: node scripts/draw-icons.js
const { join } = require('node:path');
const sharp = require('sharp');

const { size, house, pulse } = require('../src/lib/theme/brand-mark.json');
const { light, dark } = require('../src/lib/theme/palette.json');

const WHITE = light['on-fill'];
const line = (path, color) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;
const mark = (pulseColor) => line(pulse, pulseColor) + line(house, WHITE);
const tile = (radius) =>
  `<rect width="${size}" height="${size}" rx="${radius}" fill="${light.primary}"/>`;
const colored = mark(dark['danger-ink']);

/** `margin` keeps the mark inside the circle that Android may crop an icon to. */
const icons = {
  icon: { pixels: 1024, shapes: tile(0) + colored },
  'adaptive-icon': { pixels: 1024, shapes: colored, margin: 28 },
  'monochrome-icon': { pixels: 1024, shapes: mark(WHITE), margin: 28 },
  'notification-icon': { pixels: 96, shapes: mark(WHITE), margin: -10 },
  splash: { pixels: 512, shapes: tile(22) + colored },
  favicon: { pixels: 64, shapes: tile(22) + colored },
};

for (const [name, { pixels, shapes, margin = 0 }] of Object.entries(icons)) {
  const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${shapes}</svg>`;
  sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(__dirname, `../assets/${name}.png`));
}
