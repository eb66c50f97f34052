export const lightColors = {
  primary: '#187773',
  onPrimary: '#FFFFFF',
  /** Decoration only: it is below AA contrast on light grounds. */
  accent: '#2DA6A0',
  background: '#F7F9FB',
  card: '#FFFFFF',
  text: '#0E1726',
  textSecondary: '#3C4A5E',
  textMuted: '#5F7185',
  border: '#E6ECF1',
  inputBorder: '#7F90A3',
  chip: '#E8F6F5',
  /** The selected option of a segmented control. */
  thumb: '#FFFFFF',
  error: '#B92534',
  onError: '#FFFFFF',
  errorTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#047857',
  /** The ground of a search match. */
  highlight: '#FDE68A',
  /** The ground of selected text. */
  selection: 'rgba(45, 166, 160, 0.35)',
  ripple: 'rgba(14, 23, 38, 0.1)',
  scrim: 'rgba(14, 23, 38, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#7CD4CF',
  onPrimary: '#0F172A',
  accent: '#2DA6A0',
  background: '#0F172A',
  card: '#1E293B',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  border: '#334155',
  inputBorder: '#7F90A3',
  chip: '#1E4A47',
  thumb: '#435167',
  error: '#F87171',
  onError: '#0F172A',
  errorTint: '#450A0A',
  warning: '#FBBF24',
  warningTint: '#451A03',
  success: '#34D399',
  highlight: '#78530F',
  selection: 'rgba(45, 166, 160, 0.35)',
  ripple: 'rgba(241, 245, 249, 0.12)',
  scrim: 'rgba(2, 6, 16, 0.7)',
};
