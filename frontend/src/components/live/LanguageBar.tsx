import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { LANGUAGE_NAMES, type Lang, type LanguagePair } from '../../types/language';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { LANGUAGE_OPTIONS } from '../common/languageOptions';
import { OptionSheet } from '../common/OptionSheet';

type Side = keyof LanguagePair;

interface LanguageBarProps {
  pair: LanguagePair;
  onSwap: () => void;
  onSelect: (side: Side, lang: Lang) => void;
}

export function LanguageBar({ pair, onSwap, onSelect }: LanguageBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [openSide, setOpenSide] = useState<Side | null>(null);

  function renderPicker(side: Side): ReactNode {
    const language = LANGUAGE_NAMES[pair[side]];
    return (
      <Button
        variant="tonal"
        size="small"
        label={language}
        maxFontScale={1.2}
        accessibilityLabel={t(`live.${side}.button`, { language })}
        trailingIcon="chevron-down"
        onPress={() => setOpenSide(side)}
        style={styles.picker}
      />
    );
  }

  return (
    <View style={styles.bar}>
      {renderPicker('sourceLang')}
      <IconButton icon="swap-horizontal" accessibilityLabel={t('live.swap')} onPress={onSwap} />
      {renderPicker('targetLang')}
      {openSide && (
        <OptionSheet
          isVisible
          title={t(`live.${openSide}.title`)}
          options={LANGUAGE_OPTIONS}
          selectedValue={pair[openSide]}
          onSelect={(lang) => onSelect(openSide, lang)}
          onClose={() => setOpenSide(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    picker: { flex: 1, paddingHorizontal: spacing.xs },
  });
