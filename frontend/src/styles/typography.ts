import type { TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

/** One family per weight: Android ignores or synthesises `fontWeight` for a font loaded at run time. */
export const BRAND_FONTS = {
  regular: { fontFamily: 'BeVietnamPro_400Regular' },
  medium: { fontFamily: 'BeVietnamPro_500Medium' },
  semibold: { fontFamily: 'BeVietnamPro_600SemiBold' },
  bold: { fontFamily: 'BeVietnamPro_700Bold' },
} as const satisfies Record<FontWeight, TextStyle>;

/** For Chinese, which Be Vietnam Pro does not cover. */
export const SYSTEM_FONTS = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  semibold: { fontFamily: 'System', fontWeight: '600' },
  bold: { fontFamily: 'System', fontWeight: '700' },
} as const satisfies Record<FontWeight, TextStyle>;

interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Large text grows less than body text, as in the systems' own scales. 0 sets no maximum. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 42, weight: 'bold', maxScale: 1.4 },
  title: { fontSize: 24, lineHeight: 34, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 26, weight: 'semibold', maxScale: 0 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 0 },
  label: { fontSize: 14, lineHeight: 21, weight: 'regular', maxScale: 0 },
  caption: { fontSize: 12, lineHeight: 18, weight: 'medium', maxScale: 0 },
} as const satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
