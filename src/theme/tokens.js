// Plain values with no imports, so that the console can use them too.

const light = {
  navy: '#233E55',
  slate: '#566F84',
  onBand: '#FFFFFF',
  onBandMuted: '#C9D6E2',
  accent: '#8FE0CF',
  bandTint: 'rgba(255, 255, 255, 0.14)',

  page: '#F6F8FA',
  card: '#FFFFFF',
  field: '#F1F3F5',
  mint: '#EBF7F6',
  line: '#E5E7EB',
  outline: '#838D9A',

  text: '#111827',
  textMuted: '#5F6673',
  link: '#033EFF',

  primary: '#233E55',
  primaryGloss: '#4A6680',
  onPrimary: '#FFFFFF',
  disabled: '#DDE2E8',
  onDisabled: '#565E6B',

  success: '#18A558',
  successText: '#0B6B37',
  successTint: '#E4F6EC',
  warning: '#F59E0B',
  warningText: '#864B00',
  warningTint: '#FEF3DC',
  danger: '#DC2626',
  dangerText: '#B01818',
  dangerTint: '#FDEBEB',
  info: '#5D768B',
  infoText: '#233E55',
  infoTint: '#E7EDF3',

  viewfinder: '#0B141C',
  scrim: 'rgba(11, 20, 28, 0.66)',
  shadow: 'rgba(17, 24, 39, 0.1)',
};

const dark = {
  ...light,
  navy: '#1F3A52',
  slate: '#38536A',

  page: '#0E161D',
  card: '#19242E',
  field: '#222F3B',
  mint: '#1B3638',
  line: '#2C3A47',
  outline: '#738394',

  text: '#F1F5F9',
  textMuted: '#A5B1BE',
  link: '#93B4FF',

  primary: '#A9C8E4',
  primaryGloss: '#CFE2F3',
  onPrimary: '#0E1C28',
  disabled: '#2A3642',
  onDisabled: '#A5B1BE',

  successText: '#73DDA2',
  successTint: '#133323',
  warningText: '#FBC869',
  warningTint: '#3A2B0D',
  dangerText: '#FFA3A3',
  dangerTint: '#411B1D',
  infoText: '#C4D7E9',
  infoTint: '#243646',

  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const palettes = { light, dark };

/** Each weight is a family of its own, named as its file is. */
export const fonts = {
  regular: 'Mulish-Regular',
  semiBold: 'Mulish-SemiBold',
  bold: 'Mulish-Bold',
};

export const fontSizes = {
  label: 12,
  small: 14,
  body: 16,
  title: 18,
  display: 26,
};

/** Text in the bars that frame a screen stops growing here. */
export const FIXED_BAR_TEXT_SCALE = 1.3;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, card: 12, field: 16, panel: 24, pill: 999 };

export const sizes = {
  target: 48,
  field: 52,
  roundButton: 64,
  badge: 40,
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  iconHuge: 56,
  line: 1,
  stroke: 3,
  edge: 6,
  progress: 10,
  quantity: 88,
  swipeAction: 96,
  viewfinderMin: 128,
  viewfinderMax: 240,
  dialog: 400,
  content: 640,
  /** Below this window height, ornament gives way to content. */
  shortWindow: 700,
  /** Below this width, a third of the window is too narrow for a long word in bold. */
  narrowWindow: 390,
};
