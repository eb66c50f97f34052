import type { TextSize } from '../types/profile';

/** Font sizes of the transcript for each "Text size" choice, before the system's font scale. */
export const TRANSCRIPT_FONT_SIZES: Record<TextSize, number> = {
  small: 14,
  medium: 16,
  large: 18,
  extraLarge: 24,
};

export function getTranscriptTextStyle(textSize: TextSize): {
  fontSize: number;
  lineHeight: number;
} {
  const fontSize = TRANSCRIPT_FONT_SIZES[textSize];
  return { fontSize, lineHeight: fontSize * 1.5 };
}
