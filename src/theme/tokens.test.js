import { palettes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = [
  'page',
  'card',
  'field',
  'mint',
  'successTint',
  'warningTint',
  'dangerTint',
  'infoTint',
];

/** Each colour of text, with the grounds that it is drawn on. */
const GROUNDS = {
  text: SURFACES,
  textMuted: SURFACES,
  link: SURFACES,
  primary: SURFACES,
  successText: SURFACES,
  warningText: SURFACES,
  dangerText: SURFACES,
  infoText: SURFACES,
  onBand: ['navy', 'slate', 'danger', 'viewfinder'],
  onBandMuted: ['navy'],
  onPrimary: ['primary', 'primaryGloss'],
  onDisabled: ['disabled'],
};

test.each(Object.keys(palettes))('%s text has a contrast of 4.5', scheme => {
  const colors = palettes[scheme];
  const faint = Object.entries(GROUNDS).flatMap(([ink, grounds]) =>
    grounds
      .filter(ground => contrast(colors[ink], colors[ground]) < 4.5)
      .map(ground => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
