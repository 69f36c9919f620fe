export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, header: 60 } as const;
