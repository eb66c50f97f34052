import { darkColors, lightColors, type Colors } from './colors';

const metrics = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { input: 12, button: 14, card: 16, sheet: 24, pill: 999 },
  durations: { fast: 150, normal: 250, slow: 400 },
  touchTarget: 48,
  /** The widest that a form, a dialog or a sheet grows on a large screen. */
  maxContentWidth: 520,
} as const;

export type Theme = typeof metrics & {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string; floating: string };
};

export const lightTheme: Theme = {
  ...metrics,
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 4px 14px rgba(14, 23, 38, 0.05)',
    raised: '0 1px 3px rgba(14, 23, 38, 0.14)',
    floating: '0 6px 18px rgba(24, 119, 115, 0.35)',
  },
};

export const darkTheme: Theme = {
  ...metrics,
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 4px 14px rgba(0, 0, 0, 0.16)',
    raised: '0 1px 3px rgba(0, 0, 0, 0.3)',
    floating: '0 6px 18px rgba(0, 0, 0, 0.5)',
  },
};
