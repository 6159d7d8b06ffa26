/** Android ignores `fontWeight` for a loaded font, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Ubuntu_400Regular',
  medium: 'Ubuntu_500Medium',
  bold: 'Ubuntu_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface TextPresetSpec {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** Large presets scale less, so that one word still fits a 320-point screen. */
  maxScale: number;
}

const presets = {
  numeralLarge: { weight: 'bold', fontSize: 96, lineHeight: 108, letterSpacing: -4, maxScale: 1 },
  numeral: { weight: 'bold', fontSize: 80, lineHeight: 90, letterSpacing: -3, maxScale: 1 },
  numeralSmall: { weight: 'bold', fontSize: 52, lineHeight: 60, letterSpacing: -1, maxScale: 1.2 },
  display: { weight: 'bold', fontSize: 38, lineHeight: 43, letterSpacing: -0.8, maxScale: 1.2 },
  title: { weight: 'bold', fontSize: 32, lineHeight: 37, letterSpacing: -0.6, maxScale: 1.25 },
  stat: { weight: 'bold', fontSize: 26, lineHeight: 31, letterSpacing: -0.4, maxScale: 1.4 },
  heading: { weight: 'bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2, maxScale: 1.5 },
  button: { weight: 'bold', fontSize: 17, lineHeight: 22, maxScale: 1.6 },
  lead: { weight: 'regular', fontSize: 17, lineHeight: 24, maxScale: 2 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  subhead: { weight: 'medium', fontSize: 15, lineHeight: 20, maxScale: 2 },
  chip: { weight: 'bold', fontSize: 14, lineHeight: 18, maxScale: 1.5 },
  caption: { weight: 'regular', fontSize: 13.5, lineHeight: 19, maxScale: 2 },
  footnote: { weight: 'regular', fontSize: 12, lineHeight: 16, maxScale: 2 },
  label: {
    weight: 'bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
    maxScale: 2,
  },
} satisfies Record<string, TextPresetSpec>;

export type TextPreset = keyof typeof presets;

export const textPresets: Record<TextPreset, TextPresetSpec> = presets;
