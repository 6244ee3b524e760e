export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  tile: 10,
  input: 12,
  button: 14,
  card: 14,
  section: 16,
  sheet: 24,
  pill: 999,
};

export const SHADOWS = {
  card: '0 2px 6px rgba(0, 0, 0, 0.06)',
  sheet: '0 4px 20px rgba(0, 0, 0, 0.12)',
};

export const MIN_TOUCH_SIZE = 44;
