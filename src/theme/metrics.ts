export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  control: 10,
  card: 14,
  feature: 18,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
