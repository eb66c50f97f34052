import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface RowNoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Says why a row has no text where some would be. */
export function RowNotice({
  icon,
  message,
  color = 'textSecondary',
  style,
}: RowNoticeProps): ReactNode {
  return (
    <View style={style}>
      <View style={styles.notice}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24 },
  message: { flexShrink: 1 },
});
