import {
  fonts,
  fontSizes,
  palettes,
  radii,
  sizes,
  space,
} from '../src/theme/tokens.js';

const variables = (group, values, unit = '') =>
  Object.entries(values)
    .map(([name, value]) => `--${group}-${name}: ${value}${unit};`)
    .join('');

/** Hands the app's tokens to the style sheets, as `--color-navy` and so on. */
export function applyTheme() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      ${variables('color', palettes.light)}
      ${variables('font', fonts, ', sans-serif')}
      ${variables('text', fontSizes, 'px')}
      ${variables('space', space, 'px')}
      ${variables('radius', radii, 'px')}
      ${variables('size', sizes, 'px')}
    }
    @media screen and (prefers-color-scheme: dark) {
      :root { ${variables('color', palettes.dark)} }
    }
  `);
  document.adoptedStyleSheets = [sheet];
}
