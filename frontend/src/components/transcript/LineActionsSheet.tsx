import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getErrorCode } from '../../services/api/errors';
import { ignoreReportedError } from '../../store/ignoreReportedError';
import { selectSegments } from '../../store/transcripts/selectors';
import { toggleBookmark } from '../../store/transcripts/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Segment } from '../../types/meeting';
import { AppText } from '../common/AppText';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { SegmentCaption } from './SegmentCaption';

type LineAction = 'copyOriginal' | 'copyTranslation' | 'bookmark' | 'removeBookmark' | 'correct';

interface LineActionsSheetProps {
  meetingId: string;
  segmentIndex: number;
  /** Without it, the sheet does not offer to correct the line. */
  onCorrect?: (segment: Segment) => void;
  onClose: () => void;
}

export function LineActionsSheet({
  meetingId,
  segmentIndex,
  onCorrect,
  onClose,
}: LineActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { device, sharing } = useServices();
  const segment = useAppSelector((state) =>
    selectSegments(state, meetingId).find(({ index }) => index === segmentIndex),
  );
  useEffect(() => device.playHaptic('selection'), [device]);
  if (!segment) return null;

  const options: SheetOption<LineAction>[] = [];
  const addOption = (value: LineAction, icon: SheetOption<LineAction>['icon']): void => {
    options.push({ value, icon, label: t(`detail.line.${value}`) });
  };
  if (segment.isBookmarked) addOption('removeBookmark', 'bookmark');
  else addOption('bookmark', 'bookmark-outline');
  addOption('copyOriginal', 'copy-outline');
  if (segment.translatedText) addOption('copyTranslation', 'language-outline');
  if (onCorrect) addOption('correct', 'create-outline');

  const copyText = async (text: string): Promise<void> => {
    await sharing.copyText(text);
    showToast(t('detail.line.copied'));
  };

  const runAction = async (action: LineAction): Promise<void> => {
    if (action === 'copyOriginal') await copyText(segment.originalText);
    else if (action === 'copyTranslation') await copyText(segment.translatedText);
    else if (action === 'correct') onCorrect?.(segment);
    else
      await dispatch(toggleBookmark({ meetingId, index: segmentIndex })).catch(ignoreReportedError);
  };

  return (
    <OptionSheet
      isVisible
      title={t('detail.line.title')}
      options={options}
      onSelect={(action) =>
        runAction(action).catch((error) => showToast(getErrorMessage(getErrorCode(error))))
      }
      onClose={onClose}
    >
      <View style={styles.quote}>
        <SegmentCaption segment={segment} color="textMuted" />
        <AppText lang={segment.spokenLang} numberOfLines={3}>
          {segment.originalText}
        </AppText>
      </View>
    </OptionSheet>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    quote: {
      gap: 2,
      padding: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.background,
    },
  });
