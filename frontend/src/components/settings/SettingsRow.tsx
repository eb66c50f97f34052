import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
}: SettingsRowProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'info'} />
      <View style={styles.texts}>
        <AppText weight="medium" color={isDestructive ? 'error' : 'text'} style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="label" color="textMuted" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: 6,
    },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    text: { flexShrink: 1 },
  });
