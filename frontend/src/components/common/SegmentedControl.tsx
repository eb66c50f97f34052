import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useLanguageTag } from '../../hooks/useLanguageTag';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Lang } from '../../types/language';
import { AppText } from './AppText';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  lang?: Lang;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** 'tab' when the control switches views rather than sets a value. */
  optionRole?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

/** VoiceOver ignores the roles "tablist" and "tab", and knows tabs only inside a "tabbar". */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  optionRole = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const languageTag = useLanguageTag();
  const isTabList = optionRole === 'tab';

  return (
    <View
      accessibilityRole={isTabList ? TAB_LIST_ROLE : 'radiogroup'}
      collapsable={false}
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={optionRole}
            aria-label={option.accessibilityLabel ?? option.label}
            accessibilityLanguage={languageTag}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                lang={option.lang}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const createStyles = ({ colors, radii, shadows, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.border },
    option: { flex: 1, minHeight: touchTarget, padding: THUMB_INSET },
    pressed: { opacity: 0.6 },
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.input - THUMB_INSET,
    },
    selectedThumb: { backgroundColor: colors.thumb, boxShadow: shadows.raised },
  });
