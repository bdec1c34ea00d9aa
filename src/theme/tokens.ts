export type Tone =
  'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'rose';

const lightColors = {
  primary: '#008080',
  onPrimary: '#ffffff',
  primaryText: '#006b6b',
  hero: '#005662',
  onHero: '#ffffff',
  onHeroMuted: '#cfe8ec',
  heroTrack: '#ffffff33',
  tint: '#e0f2f7',
  background: '#f4f6f8',
  surface: '#ffffff',
  border: '#e0e0e0',
  text: '#263238',
  mutedText: '#566573',
  /** For graphics only: it fails contrast as text. */
  accent: '#ffb81c',
  backdrop: '#00000073',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  primary: '#4fd1c5',
  onPrimary: '#00302f',
  primaryText: '#6fe0d5',
  hero: '#0d4a52',
  tint: '#16303a',
  background: '#111b21',
  surface: '#202c33',
  border: '#31414a',
  text: '#e9edef',
  mutedText: '#a5b4bd',
  backdrop: '#000000a6',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, {foreground: string; container: string}>;
  landscape: {mountains: string; hills: string; ground: string; path: string};
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    primary: {foreground: lightColors.primaryText, container: lightColors.tint},
    neutral: {foreground: lightColors.mutedText, container: '#e9edf0'},
    success: {foreground: '#1b6e3c', container: '#e3f5e9'},
    warning: {foreground: '#8a5300', container: '#fff1d6'},
    danger: {foreground: '#b3261e', container: '#fde7e5'},
    info: {foreground: '#0b5cad', container: '#e3f2fd'},
    violet: {foreground: '#5e43b5', container: '#ede8fb'},
    rose: {foreground: '#ad2a63', container: '#fce6ef'},
  },
  landscape: {mountains: '#8ccfcf', hills: '#2a9d9a', ground: '#005662', path: '#fff4dc'},
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: {
    primary: {foreground: darkColors.primaryText, container: '#16404a'},
    neutral: {foreground: darkColors.mutedText, container: '#2b3941'},
    success: {foreground: '#7fdca2', container: '#173a27'},
    warning: {foreground: '#ffcc70', container: '#43320f'},
    danger: {foreground: '#ffa39b', container: '#4a1f1c'},
    info: {foreground: '#8cc4ff', container: '#15324f'},
    violet: {foreground: '#c4b3ff', container: '#30285a'},
    rose: {foreground: '#ffa3c8', container: '#4a1f33'},
  },
  landscape: {mountains: '#27636b', hills: '#1d7f7d', ground: '#0d4a52', path: '#e8dcc0'},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {control: 12, card: 14, hero: 18, header: 24, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  display: {fontSize: 34, lineHeight: 40, fontWeight: '700'},
  headline: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  subtitle: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  bodyLarge: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
  body: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  bodyStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const;

export const shadows = {
  card: '0 1px 3px #0000000f',
  floating: '0 4px 12px #00000040',
} as const;
