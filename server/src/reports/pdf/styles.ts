import type { FontName } from './fonts';

export const COLORS = {
  text: '#0D0D0D',
  secondaryText: '#555555',
  onPrimary: '#FFFFFF',
  divider: '#D8D6CF',
  surface: '#F5F4F0',
  accent: '#F5B04C',
  band: '#D7E9DA',
  warning: '#965204',
  warningTint: '#F1E3D1',
};

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  figure: { font: 'bold', size: 26, color: COLORS.text },
  title: { font: 'bold', size: 17, color: COLORS.text },
  heading: { font: 'bold', size: 12.5, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  bodyStrong: { font: 'bold', size: 10, color: COLORS.text },
  cell: { font: 'regular', size: 9, color: COLORS.text },
  cellStrong: { font: 'bold', size: 9, color: COLORS.text },
  label: { font: 'regular', size: 8.5, color: COLORS.secondaryText },
  labelStrong: { font: 'bold', size: 8.5, color: COLORS.secondaryText },
  warning: { font: 'bold', size: 9, color: COLORS.warning },
} satisfies Record<string, TextStyle>;

export const PAGE_MARGINS = { top: 66, bottom: 58, left: 48, right: 48 };
export const COLUMN_GAP = 16;
