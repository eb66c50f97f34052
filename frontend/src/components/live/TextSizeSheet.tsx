import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectTextSize } from '../../store/profile/selectors';
import { setTextSize } from '../../store/profile/thunks';
import type { TextSize } from '../../types/profile';
import { OptionSheet } from '../common/OptionSheet';

const TEXT_SIZES: TextSize[] = ['small', 'medium', 'large', 'extraLarge'];

interface TextSizeSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function TextSizeSheet(sheetProps: TextSizeSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <OptionSheet
      {...sheetProps}
      title={t('live.textSize.title')}
      options={TEXT_SIZES.map((size) => ({ value: size, label: t(`live.textSize.${size}`) }))}
      selectedValue={useAppSelector(selectTextSize)}
      onSelect={(size) => void dispatch(setTextSize(size))}
    />
  );
}
