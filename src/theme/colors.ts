export const LIGHT_COLORS = {
  background: '#F6F8FB',
  surface: '#FFFFFF',
  surfaceInset: '#EDF1F7',
  /** The selected segment, on `surfaceInset`. */
  surfaceRaised: '#FFFFFF',
  border: '#E1E7EF',
  /** The outline of an unselected checkbox, radio button or switch. */
  controlBorder: '#7C8BA1',
  text: '#0F1B2D',
  textSecondary: '#55657B',
  primaryFill: '#2353D9',
  onFill: '#FFFFFF',
  primary: '#2353D9',
  primaryTint: '#E8EFFE',
  accent: '#A84A12',
  accentTint: '#FDEEE1',
  positive: '#11713F',
  positiveTint: '#E2F5EA',
  negative: '#B8262F',
  negativeTint: '#FDE9EA',
  violet: '#6A3FD0',
  violetTint: '#F0EAFD',
  summaryStart: '#17346B',
  summaryEnd: '#0C1C3A',
  summaryBorder: '#17346B',
  summaryDivider: '#34507F',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#B9C8E4',
  toast: '#0F1B2D',
  toastAction: '#A9C4FF',
  toastPositive: '#5BD796',
  toastNegative: '#FF9A9F',
  scrim: 'rgba(4, 10, 20, 0.55)',
  shadow: 'rgba(15, 27, 45, 0.14)',
  chartBlue: '#2F63EE',
  chartCopper: '#E08A3C',
  chartGreen: '#22A565',
  chartViolet: '#8A63E8',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#08121F',
  surface: '#111F31',
  surfaceInset: '#182A40',
  surfaceRaised: '#2A405A',
  border: '#24384F',
  controlBorder: '#6F839D',
  text: '#F2F6FB',
  textSecondary: '#9DAEC3',
  primaryFill: '#2F63EE',
  primary: '#8DB1FF',
  primaryTint: '#162C55',
  accent: '#F5B073',
  accentTint: '#38271A',
  positive: '#5BD796',
  positiveTint: '#10332A',
  negative: '#FF9A9F',
  negativeTint: '#3D1F29',
  violet: '#BCA4FF',
  violetTint: '#292350',
  summaryBorder: '#27457D',
  toast: '#2A405A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** A foreground color with the tint that it sits on. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
