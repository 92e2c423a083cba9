export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 12,
  xl: 16,
  gutter: 20,
  xxl: 24,
  xxxl: 32,
} as const

export const radii = {
  chip: 8,
  smallButton: 12,
  field: 14,
  card: 16,
  panel: 26,
  pill: 999,
} as const

export const durationsMs = {
  press: 100,
  fade: 180,
  slide: 280,
  pulse: 1200,
  toast: 4000,
} as const

export const MIN_TARGET_SIZE = 44
