/** App bar, filled buttons and the summary card, in both themes. White on it is 5.3:1. */
export const BRAND = { fill: '#0071AE', onFill: '#FFFFFF' } as const;

/** The night sky is the same in both themes, and in widgets. */
export const SKY = {
  top: '#050B1C',
  bottom: '#10244A',
  label: '#B9C8E4',
  bright: '#FFFFFF',
  sunlight: '#FFC857',
  track: '#3A558C',
  accent: '#93CCFF',
} as const;

/** Card stripes and orbit lines. Not for text. */
export const PLANET_COLORS = {
  mercury: '#A39A8C',
  venus: '#DDB967',
  earth: '#4A9BE0',
  mars: '#D9743F',
  jupiter: '#C9956A',
  saturn: '#CDB277',
  uranus: '#7CC6CB',
  neptune: '#6FA3DC',
} as const;

export const LIGHT_COLORS = {
  accent: '#0071AE',
  onAccent: '#FFFFFF',
  selected: '#D6E4FF',
  onSelected: '#001955',
  background: '#FBFCFF',
  card: '#EDF2FA',
  text: '#191C20',
  muted: '#42474E',
  outline: '#72777F',
  rule: '#C2C7CF',
  warning: '#755400',
  warningContainer: '#FFEBBE',
  onWarningContainer: '#3D2B00',
  error: '#BA1A1A',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#410002',
};

export type Palette = typeof LIGHT_COLORS;

export const DARK_COLORS: Palette = {
  accent: '#93CCFF',
  onAccent: '#00243B',
  selected: '#004B74',
  onSelected: '#D6E4FF',
  background: '#111418',
  card: '#1D232B',
  text: '#E1E2E8',
  muted: '#C2C7CF',
  outline: '#8C9199',
  rule: '#42474E',
  warning: '#FFC857',
  warningContainer: '#453300',
  onWarningContainer: '#FFEBBE',
  error: '#FFB4AB',
  errorContainer: '#93000A',
  onErrorContainer: '#FFDAD6',
};
