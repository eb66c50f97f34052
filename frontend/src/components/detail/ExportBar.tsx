import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { exportMeeting } from '../../store/export/thunks';
import type { Lang } from '../../types/language';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { InlineMessage } from '../common/InlineMessage';

interface ExportBarProps {
  meetingId: string;
  summaryLang: Lang;
}

export function ExportBar({ meetingId, summaryLang }: ExportBarProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage } = useCommand();

  return (
    <BottomBar>
      {errorMessage && <InlineMessage message={errorMessage} />}
      <Button
        icon="share-outline"
        label={t('detail.exportMarkdown')}
        maxFontScale={1.4}
        isLoading={isRunning}
        onPress={() => run(() => dispatch(exportMeeting({ meetingId, summaryLang })))}
      />
    </BottomBar>
  );
}
