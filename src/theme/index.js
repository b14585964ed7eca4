import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, fontSizes, palettes } from './tokens';

export {
  FIXED_BAR_TEXT_SCALE,
  fonts,
  fontSizes,
  radii,
  sizes,
  space,
} from './tokens';

/** 'light' or 'dark'. */
export const SchemeContext = createContext('light');

export const useColors = () => palettes[useContext(SchemeContext)];

/** Builds a style sheet once for each scheme, and returns the hook that picks one. */
export function themedStyles(build) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

const face = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.35),
});

export const typography = {
  display: face(fonts.bold, fontSizes.display),
  title: face(fonts.bold, fontSizes.title),
  strong: face(fonts.bold, fontSizes.body),
  body: face(fonts.regular, fontSizes.body),
  value: face(fonts.bold, fontSizes.small),
  small: face(fonts.regular, fontSizes.small),
  code: {
    ...face(fonts.semiBold, fontSizes.small),
    fontVariant: ['tabular-nums'],
  },
  label: face(fonts.semiBold, fontSizes.label),
};

/** How far text may follow the phone's text size; undefined for no limit. */
export const TextScaleLimit = createContext(undefined);

export const pressedStyle = { opacity: 0.6 };

export const raised = colors => ({ boxShadow: `0 2px 8px ${colors.shadow}` });
