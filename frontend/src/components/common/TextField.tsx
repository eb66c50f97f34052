import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useLanguageTag } from '../../hooks/useLanguageTag';
import type { Theme } from '../../styles/theme';
import { BRAND_FONTS, TEXT_VARIANTS } from '../../styles/typography';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineMessage } from './InlineMessage';
import { SectionLabel } from './SectionLabel';

export interface TextFieldProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'style'> {
  /** Also the field's accessible name. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  frameStyle?: StyleProp<ViewStyle>;
}

/** At a font scale of 1. */
const MULTILINE_MIN_HEIGHT = 104;
const MULTILINE_MAX_HEIGHT = 200;

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  accessory,
  style,
  frameStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const languageTag = useLanguageTag();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <SectionLabel aria-hidden>{label}</SectionLabel>}
      <View
        style={[styles.frame, frameStyle, isFocused && styles.focused, !!error && styles.invalid]}
      >
        {icon && <Icon name={icon} color="textMuted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityLanguage={languageTag}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // Android paints this colour behind the text as it is; iOS derives its own tint.
          selectionColor={Platform.OS === 'android' ? colors.selection : colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && [
              styles.multiline,
              {
                minHeight: MULTILINE_MIN_HEIGHT * fontScale,
                maxHeight: MULTILINE_MAX_HEIGHT * fontScale,
              },
            ],
          ]}
        />
        {accessory}
      </View>
      {error ? <InlineMessage message={error} /> : null}
      {!error && hint ? (
        <AppText variant="label" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.input,
    },
    focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 0.5px ${colors.error}` },
    icon: { marginLeft: 14 },
    input: {
      ...BRAND_FONTS.regular,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      minHeight: touchTarget,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: colors.text,
      // The frame shows focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    inputAfterIcon: { paddingLeft: 10 },
    multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  });
