import { colors, TONES } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const inks = ['heading', 'body', 'muted', ...TONES.map((tone) => `${tone}-ink`)];
const grounds = ['page', 'card', 'inset', ...TONES.map((tone) => `${tone}-wash`)];

describe.each(Object.entries(colors))('the %s theme', (_, theme) => {
  const below = (least, candidates) =>
    candidates.filter(([ink, ground]) => contrast(theme[ink], theme[ground]) < least);

  it('keeps any text readable on any ground', () => {
    expect(below(4.5, [...pairs(inks, grounds), ...pairs(['on-fill'], TONES)])).toEqual([]);
  });

  it('keeps the edge of a control visible', () => {
    expect(below(3, pairs(['control'], ['page', 'card']))).toEqual([]);
  });
});
