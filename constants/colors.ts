export type Tone =
  'neutral' | 'info' | 'progress' | 'review' | 'danger' | 'success' | 'warning' | 'solid';

interface ToneColors {
  color: string;
  tint: string;
}

const lightTokens = {
  pageBackground: '#ECEAE4',
  surfaceBackground: '#F5F4F0',
  cardBackground: '#FFFFFF',
  insetBackground: '#E2E0DA',
  divider: '#D8D6CF',
  controlOutline: '#848070',
  primary: '#111111',
  onPrimary: '#FFFFFF',
  primaryText: '#0D0D0D',
  secondaryText: '#555555',
  placeholderText: '#636363',
  searchMatchBackground: '#F8DFB4',
};

export type ColorToken = keyof typeof lightTokens;
export type Colors = Record<ColorToken, string> & { tones: Record<Tone, ToneColors> };
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    ...lightTokens,
    tones: {
      neutral: { color: '#555555', tint: '#E0DFDB' },
      info: { color: '#1556E6', tint: '#D9E1EF' },
      progress: { color: '#0A7067', tint: '#D6E7E2' },
      review: { color: '#7833EC', tint: '#E5DBF0' },
      danger: { color: '#C01F1F', tint: '#F2D9D5' },
      success: { color: '#107334', tint: '#D7E9DA' },
      warning: { color: '#965204', tint: '#F1E3D1' },
      solid: { color: '#FFFFFF', tint: '#111111' },
    },
  },
  dark: {
    pageBackground: '#121110',
    surfaceBackground: '#1C1B19',
    cardBackground: '#262522',
    insetBackground: '#2E2C29',
    divider: '#3D3B37',
    controlOutline: '#7C7A73',
    primary: '#ECEAE4',
    onPrimary: '#111111',
    primaryText: '#F5F4F0',
    secondaryText: '#C8C6BE',
    placeholderText: '#A3A199',
    searchMatchBackground: '#664A1B',
    tones: {
      neutral: { color: '#C8C6BE', tint: '#383633' },
      info: { color: '#8AB0FA', tint: '#2E333D' },
      progress: { color: '#4FD1C2', tint: '#243834' },
      review: { color: '#BFA2FA', tint: '#36313D' },
      danger: { color: '#F98A8A', tint: '#3F2D2B' },
      success: { color: '#5BD088', tint: '#26382B' },
      warning: { color: '#F5B04C', tint: '#3F3321' },
      solid: { color: '#111111', tint: '#ECEAE4' },
    },
  },
};

/** Colors that are the same in both schemes. */
export const FIXED_COLORS = {
  brandBackground: '#111111',
  brandForeground: '#ECEAE4',
  brandAccent: '#F5B04C',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};
