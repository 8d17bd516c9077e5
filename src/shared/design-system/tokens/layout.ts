export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const CORNERS = {
  small: 8,
  inner: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  tabBar: 64,
} as const;
