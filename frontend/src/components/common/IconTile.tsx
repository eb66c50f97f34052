import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

export function IconTile({ icon, tone = 'info' }: { icon: IconName; tone?: Tone }): ReactNode {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { content, ground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    tile: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
    },
  });
