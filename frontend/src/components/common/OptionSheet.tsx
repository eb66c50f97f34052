import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Lang } from '../../types/language';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  lang?: Lang;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  /** Shown above the options. */
  children?: ReactNode;
  options: readonly SheetOption<Value>[];
  /** With it the options are radio buttons; without it they are actions. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const isChoice = selectedValue !== undefined;

  return (
    <BottomSheet {...sheetProps}>
      {children}
      <View role={isChoice ? 'radiogroup' : undefined} style={styles.options}>
        {options.map(({ value, label, description, lang, icon, isDestructive }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role={isChoice ? 'radio' : 'button'}
              aria-label={label}
              lang={lang}
              aria-checked={isChoice ? isSelected : undefined}
              accessibilityHint={description}
              onPress={() => {
                sheetProps.onClose();
                onSelect(value);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'info'} />}
              <View style={styles.texts}>
                <AppText
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isDestructive ? 'error' : 'text'}
                  lang={lang}
                >
                  {label}
                </AppText>
                {description !== undefined && (
                  <AppText variant="label" color="textSecondary">
                    {description}
                  </AppText>
                )}
              </View>
              {isSelected && <Icon name="checkmark" size={22} color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    options: { marginHorizontal: -spacing.md },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 56,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    selected: { backgroundColor: colors.chip },
    texts: { flex: 1 },
  });
