export const lightColors = {
  bg: {
    base: '#FFFFFF',
    grouped: '#F4F5F9',
    raised: '#FFFFFF',
    muted: '#F1F3F8',
    inverse: '#1B1E36',
  },
  border: { default: '#E1E4ED', strong: '#80879D' },
  fg: {
    default: '#12152B',
    muted: '#565D76',
    inverse: '#FFFFFF',
    onSolid: '#FFFFFF',
  },
  accent: {
    solid: '#4147DA',
    fg: '#3A3FCB',
    tint: '#EDEEFE',
    match: '#DADCFF',
  },
  price: { fg: '#07603E', tint: '#E2F5EB' },
  danger: { solid: '#D72638', fg: '#BF1B2D', tint: '#FDECEE' },
  warning: { solid: '#CB7100', fg: '#8A4700', tint: '#FFF3DF' },
  scrim: 'rgba(14, 16, 25, 0.5)',
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  bg: {
    base: '#0E1019',
    grouped: '#0E1019',
    raised: '#1A1D2B',
    muted: '#252A3C',
    inverse: '#ECEDF6',
  },
  border: { default: '#2B2F42', strong: '#767D96' },
  fg: {
    default: '#F2F3F9',
    muted: '#A6ACC2',
    inverse: '#12152B',
    onSolid: '#FFFFFF',
  },
  accent: {
    solid: '#585DEE',
    fg: '#ABAFFF',
    tint: '#21244C',
    match: '#383C8C',
  },
  price: { fg: '#7FE3B3', tint: '#11302A' },
  danger: { solid: '#DB2D3F', fg: '#FF8F98', tint: '#391821' },
  warning: { solid: '#FFB547', fg: '#FFC774', tint: '#33250F' },
  scrim: 'rgba(0, 0, 0, 0.66)',
}

/** The logo and the sign-in header look the same in both color schemes. */
export const brandColors = {
  base: '#4147DA',
  stripe: '#4D53E0',
  light: '#A9ADFA',
}

/** The foreground color of a text or an icon. */
export type Tone =
  keyof Colors['fg'] | 'accent' | 'price' | 'danger' | 'warning'

export function getToneColors(colors: Colors): Record<Tone, string> {
  return {
    ...colors.fg,
    accent: colors.accent.fg,
    price: colors.price.fg,
    danger: colors.danger.fg,
    warning: colors.warning.fg,
  }
}
