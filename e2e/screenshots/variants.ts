import type { Lang } from '../../frontend/src/types/language';

export interface Variant {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  lang: Lang;
  fontScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  lang: 'en',
  fontScale: 1,
};

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

export const VARIANTS: Record<string, Variant> = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  narrow: { ...DEFAULT_VARIANT, ...SMALL_PHONE },
  'large-text': { ...DEFAULT_VARIANT, fontScale: 2 },
  'vi-narrow': { ...DEFAULT_VARIANT, ...SMALL_PHONE, lang: 'vi' },
  'zh-wide': { ...DEFAULT_VARIANT, width: 430, height: 932, lang: 'zh' },
};
