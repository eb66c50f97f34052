import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** The small heading above a field or a group of cards. */
export function SectionLabel(props: AppTextProps): ReactNode {
  return <AppText variant="label" weight="semibold" color="textMuted" {...props} />;
}
