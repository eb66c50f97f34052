import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { setDefaultLanguages } from '../../store/profile/thunks';
import { LANGUAGE_NAMES, type LanguagePair } from '../../types/language';
import { setPairSide } from '../../utils/languagePair';
import { LANGUAGE_OPTIONS } from '../common/languageOptions';
import { OptionSheet } from '../common/OptionSheet';
import { SettingsRow } from './SettingsRow';

interface DefaultLanguageRowProps {
  pair: LanguagePair;
  side: keyof LanguagePair;
}

export function DefaultLanguageRow({ pair, side }: DefaultLanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(side === 'sourceLang' ? 'common.from' : 'common.to');

  return (
    <>
      <SettingsRow
        icon={side === 'sourceLang' ? 'mic-outline' : 'language-outline'}
        label={label}
        value={LANGUAGE_NAMES[pair[side]]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={LANGUAGE_OPTIONS}
        selectedValue={pair[side]}
        onSelect={(lang) => void dispatch(setDefaultLanguages(setPairSide(pair, side, lang)))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
