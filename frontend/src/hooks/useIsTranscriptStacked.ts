import { useWindowDimensions } from 'react-native';

import { selectTextSize } from '../store/profile/selectors';
import { TRANSCRIPT_FONT_SIZES } from '../styles/transcriptText';
import { useTheme } from '../styles/useTheme';
import { useAppSelector } from './useAppStore';

/** In a narrower column, words such as "specification" break in the middle. */
const MIN_COLUMN_WIDTH_EM = 7;

/** True when the text is too large for two columns, so the translation goes under the original. */
export function useIsTranscriptStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { spacing } = useTheme();
  const fontSize = TRANSCRIPT_FONT_SIZES[useAppSelector(selectTextSize)] * fontScale;
  const columnWidth = (width - 3 * spacing.lg) / 2;
  return columnWidth < MIN_COLUMN_WIDTH_EM * fontSize;
}
