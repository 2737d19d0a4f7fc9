const LIGHT_COLORS = {
  background: '#F2F2F5',
  surface: '#FFFFFF',
  text: '#23233A',
  textMuted: '#62627A',
  divider: '#ECECF2',
  track: '#E4E4EC',
  trackThumb: '#FFFFFF',
  border: '#C9C8DC',
  /** Links, icons and selected chips. */
  primary: '#010062',
  onPrimary: '#FFFFFF',
  primaryTint: '#E9E9F7',
  hero: '#010062',
  onHero: '#FFFFFF',
  onHeroMuted: '#B4B2DA',
  onHeroNegative: '#FF8F8F',
  onHeroTint: 'rgba(255, 255, 255, 0.14)',
  accent: '#C7FF70',
  onAccent: '#010062',
  positive: '#2F6F0A',
  positiveTint: '#EAFBD2',
  positiveFill: '#5CA41B',
  negative: '#BC2424',
  negativeTint: '#FBE6E6',
  warning: '#7A5A00',
  warningTint: '#FBF0D2',
  star: '#B07D00',
  toast: '#23233A',
  scrim: 'rgba(18, 17, 46, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#0A0A1F',
  surface: '#171735',
  text: '#F2F2FA',
  textMuted: '#A5A4C8',
  divider: '#26264A',
  track: '#1F1F42',
  trackThumb: '#38386E',
  border: '#45457A',
  primary: '#C7FF70',
  onPrimary: '#010062',
  primaryTint: '#26264A',
  hero: '#1A1980',
  positive: '#A9E35A',
  positiveTint: '#22340F',
  positiveFill: '#8CC63F',
  negative: '#FF8F8F',
  negativeTint: '#431A22',
  warning: '#E6BF5C',
  warningTint: '#3A3015',
  star: '#E6BF5C',
  toast: '#38386E',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
export const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

/** Each keeps a contrast ratio of 4.5 or more against white text. */
export const LOGO_COLORS = [
  '#2B4C9B',
  '#3F6212',
  '#A84A00',
  '#0B7A75',
  '#7A3B9B',
  '#9B2B50',
  '#0A6B94',
  '#4A4899',
];

export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 14;
export const TOUCH_TARGET = 44;
export const MOTION_DURATION_MS = 180;
export const RAISED_SHADOW = '0 3px 10px rgba(0, 0, 0, 0.12)';

export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  figure: {fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40},
  figureSuffix: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 40},
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  heading: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  reading: {fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  small: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14},
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
