import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SIZE = 64;
const MARGIN = 16;
/** The space that a list leaves at its end, so that its last row scrolls clear of the button. */
export const START_BUTTON_CLEARANCE = SIZE + 2 * MARGIN;

/** The microphone button that floats above the tab bar. */
export function StartButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.placement}>
      <Touchable aria-label={t('meetings.start')} onPress={() => onPress()} style={styles.button}>
        <Icon name="mic" size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, radii, shadows }: Theme) =>
  StyleSheet.create({
    placement: {
      position: 'absolute',
      bottom: MARGIN,
      alignSelf: 'center',
      borderRadius: radii.pill,
      boxShadow: shadows.floating,
    },
    button: {
      width: SIZE,
      height: SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
