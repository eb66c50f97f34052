import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { shareSummary } from '../../store/export/thunks';
import { renameMeeting } from '../../store/meetings/thunks';
import { selectSummaryView } from '../../store/summaries/selectors';
import type { Lang } from '../../types/language';
import type { Meeting } from '../../types/meeting';
import { titleSchema } from '../../utils/validation';
import { AppText } from '../common/AppText';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { DeleteMeetingDialog } from '../meetings/DeleteMeetingDialog';
import { MeetingFacts } from './MeetingFacts';
import { TextEditSheet } from './TextEditSheet';

type MenuAction = 'share' | 'rename' | 'delete';

interface MeetingMenuProps {
  meeting: Meeting;
  summaryLang: Lang;
  isOpen: boolean;
  onClose: () => void;
}

/** The "More actions" sheet, and the sheet or dialog that each action leads to. */
export function MeetingMenu({
  meeting,
  summaryLang,
  isOpen,
  onClose,
}: MeetingMenuProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const meetingId = meeting.id;
  const hasSummary = useAppSelector(
    (state) => selectSummaryView(state, meetingId, summaryLang).kind === 'ready',
  );
  const [pendingAction, setPendingAction] = useState<'rename' | 'delete' | null>(null);

  const shareOption: SheetOption<MenuAction> = {
    value: 'share',
    icon: 'chatbubble-outline',
    label: t('detail.shareSummary'),
    description: t('detail.shareDescription', { language: t(`common.languages.${summaryLang}`) }),
  };
  const options: SheetOption<MenuAction>[] = [
    ...(hasSummary ? [shareOption] : []),
    { value: 'rename', icon: 'create-outline', label: t('detail.rename') },
    { value: 'delete', icon: 'trash-outline', label: t('common.delete'), isDestructive: true },
  ];

  function selectAction(action: MenuAction): void {
    if (action !== 'share') return setPendingAction(action);
    dispatch(shareSummary({ meetingId, summaryLang })).catch(() =>
      showToast(t('detail.shareFailed')),
    );
  }

  return (
    <>
      <OptionSheet
        isVisible={isOpen}
        title={t('detail.menuTitle')}
        options={options}
        onSelect={selectAction}
        onClose={onClose}
      >
        <View>
          <AppText weight="semibold">{meeting.title}</AppText>
          <MeetingFacts meeting={meeting} />
        </View>
      </OptionSheet>
      {pendingAction === 'rename' && (
        <TextEditSheet
          title={t('detail.renameTitle')}
          label={t('detail.titleLabel')}
          initialText={meeting.title}
          schema={titleSchema}
          onSave={(title) => dispatch(renameMeeting({ meetingId, title }))}
          onClose={() => setPendingAction(null)}
        />
      )}
      <DeleteMeetingDialog
        meeting={pendingAction === 'delete' ? meeting : null}
        onClose={() => setPendingAction(null)}
      />
    </>
  );
}
