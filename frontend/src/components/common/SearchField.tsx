import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the field's accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <TextField
      {...props}
      role="searchbox"
      label={props.placeholder}
      isLabelHidden
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      maxFontSizeMultiplier={1.25}
      enterKeyHint="search"
      frameStyle={styles.frame}
      accessory={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textMuted"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const createStyles = ({ colors, touchTarget }: Theme) =>
  StyleSheet.create({ frame: { minHeight: touchTarget, borderColor: colors.border } });
