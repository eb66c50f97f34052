import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectReaderLang } from '../../store/profile/selectors';
import { setReaderLang } from '../../store/profile/thunks';
import { AppText } from '../common/AppText';
import { LANGUAGE_OPTIONS } from '../common/languageOptions';
import { OptionSheet } from '../common/OptionSheet';

interface ReaderLangSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ReaderLangSheet(sheetProps: ReaderLangSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const readerLang = useAppSelector(selectReaderLang);

  return (
    <OptionSheet
      {...sheetProps}
      title={t('common.readerLang')}
      options={LANGUAGE_OPTIONS}
      selectedValue={readerLang}
      onSelect={(lang) => void dispatch(setReaderLang(lang))}
    >
      <AppText variant="label" color="textSecondary">
        {t('settings.readerLangHint')}
      </AppText>
    </OptionSheet>
  );
}
