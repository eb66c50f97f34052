import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { LANGUAGE_NAMES } from '../../types/language';
import { Button } from '../common/Button';
import { ReaderLangSheet } from '../settings/ReaderLangSheet';

export function ReaderLangButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const language = LANGUAGE_NAMES[useInterfaceLang()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon="language"
        trailingIcon="chevron-down"
        label={t('auth.readerLangButton', { language })}
        maxFontScale={1.5}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <ReaderLangSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
