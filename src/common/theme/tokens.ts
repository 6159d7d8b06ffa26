// tailwind.config.js loads this file in Node, so it must not import React Native.

const fixedColors = {
  onGradient: '#FFFFFF',
  onGradientMuted: '#FFFFFFE0',
  onGradientTint: '#FFFFFF1C',
  onGradientShade: '#00000038',
  gold: '#FFC266',
  navy: '#0A1445',
  dangerFill: '#C42323',
  chartPrimary: '#1F74FF',
  chartSecondary: '#F08A24',
};

export const lightColors = {
  ...fixedColors,
  background: '#F2F4F8',
  backdrop: '#050812A3',
  sheet: '#F2F4F8',
  surface: '#FFFFFF',
  surfaceTint: '#E8ECF4',
  surfaceRaised: '#FFFFFF',
  foreground: '#0B1220',
  muted: '#566178',
  border: '#E3E8F0',
  controlTrack: '#B4BDCE',
  brandFill: '#0A63F5',
  brand: '#0A5BE0',
  brandTint: '#E1ECFF',
  movement: '#B8440A',
  movementTint: '#FFEBDD',
  reset: '#0A7568',
  resetTint: '#D9F5EF',
  body: '#6234D6',
  bodyTint: '#ECE4FF',
  success: '#0B7A4B',
  successTint: '#DCF5E7',
  warning: '#855000',
  warningTint: '#FFF0D2',
  danger: '#C42323',
  dangerTint: '#FDE4E4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#080C16',
  backdrop: '#000000C2',
  sheet: '#0F1626',
  surface: '#151B2B',
  surfaceTint: '#222A3E',
  surfaceRaised: '#313A54',
  foreground: '#F3F6FC',
  muted: '#9CA8BF',
  border: '#252E44',
  controlTrack: '#465270',
  brandFill: '#1B66F0',
  brand: '#7DB1FF',
  brandTint: '#162A52',
  movement: '#FFA36B',
  movementTint: '#3A2216',
  reset: '#54DCC6',
  resetTint: '#0F322F',
  body: '#B9A0FF',
  bodyTint: '#2A2050',
  success: '#5BDC9A',
  successTint: '#10301F',
  warning: '#FFCB6B',
  warningTint: '#382A0E',
  danger: '#FF8585',
  dangerTint: '#3B1717',
};

export const tones = {
  brand: { color: 'brand', tint: 'brandTint' },
  movement: { color: 'movement', tint: 'movementTint' },
  reset: { color: 'reset', tint: 'resetTint' },
  body: { color: 'body', tint: 'bodyTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  neutral: { color: 'muted', tint: 'surfaceTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;

/** The first stop is the darkest, and is also the text color of a white button on the gradient. */
export const gradients = {
  locked: { stops: ['#0A1445', '#10319E', '#0A63F5'], ring: ['#6FE0FF', '#FFFFFF'] },
  spending: { stops: ['#032B2E', '#05605A', '#0A8468'], ring: ['#7DFFC8', '#F2FFB8'] },
  blockingOff: { stops: ['#161C2C', '#343E56', '#4D5975'], ring: ['#C9D3E8', '#FFFFFF'] },
  movement: { stops: ['#A92A0C', '#C8480A'], ring: ['#FFE29A', '#FFFFFF'] },
  reset: { stops: ['#064E57', '#0A8477'], ring: ['#9CFFE6', '#FFFFFF'] },
  body: { stops: ['#3B1C9E', '#7A45EE'], ring: ['#D9C8FF', '#FFFFFF'] },
} as const;

export type GradientName = keyof typeof gradients;

export const radii = { tile: 14, card: 24, sheet: 32 } as const;

export const shadows = {
  control: '0px 1px 4px rgba(11, 18, 32, 0.16)',
  floating: '0px 8px 24px rgba(10, 99, 245, 0.4)',
  overlay: '0px 12px 28px rgba(5, 8, 18, 0.28)',
} as const;
