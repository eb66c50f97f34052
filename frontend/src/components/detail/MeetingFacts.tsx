import type { ReactNode } from 'react';

import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import type { Meeting } from '../../types/meeting';
import { formatDateTime, formatDuration, formatLanguagePair } from '../../utils/format';
import { AppText } from '../common/AppText';

/** The date, the duration and the languages. A line breaks between facts, never inside one. */
export function MeetingFacts({ meeting }: { meeting: Meeting }): ReactNode {
  const lang = useInterfaceLang();
  const facts = [
    formatDateTime(meeting.createdAt, lang),
    formatDuration(meeting.durationSec, lang),
    formatLanguagePair(meeting),
  ];
  return (
    <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
      {facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join('\u00a0· ')}
    </AppText>
  );
}
