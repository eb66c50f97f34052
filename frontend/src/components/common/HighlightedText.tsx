import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** In ascending order and not overlapping, as `findMatchRanges` returns them. */
  ranges: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles(createStyles);
  const lastRange = ranges.at(-1);
  if (!lastRange) return <AppText {...textProps}>{text}</AppText>;

  return (
    <AppText {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} style={styles.match}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(lastRange.end)}
    </AppText>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ match: { backgroundColor: colors.highlight, color: colors.text } });
