import type {ColorName} from '@constants/theme';

export const TONES = {
  positive: {foreground: 'positive', background: 'positiveTint'},
  negative: {foreground: 'negative', background: 'negativeTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  neutral: {foreground: 'textMuted', background: 'track'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof TONES;
