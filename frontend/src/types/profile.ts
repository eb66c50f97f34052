import type { Lang } from './language';

export type TextSize = 'small' | 'medium' | 'large' | 'extraLarge';

export interface GlossaryEntry {
  id: string;
  term: string;
  translations: Partial<Record<Lang, string>>;
}

export interface UserProfile {
  uid: string;
  email: string;
  freeMeetingUsed: boolean;
  planActive: boolean;
  planExpiresAt: string | null;
  /** When the store last answered; the plan is trusted for 3 days after it. */
  planCheckedAt: string | null;
  /** False where the store reports no expiry date and `planExpiresAt` is only the next check. */
  hasPlanExpiryDate: boolean;
  defaultSource: Lang;
  defaultTarget: Lang;
  readerLang: Lang;
  textSize: TextSize;
  glossary: GlossaryEntry[];
}
