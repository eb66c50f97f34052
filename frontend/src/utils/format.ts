// The package's root module would load all of its functions at launch.
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { subDays } from 'date-fns/subDays';

import { i18n } from '../i18n/i18n';
import { LANGUAGE_NAMES, LANGUAGE_TAGS, type Lang, type LanguagePair } from '../types/language';

/** A date, an ISO string or milliseconds since the epoch. */
type DateInput = Date | string | number;

interface DatePatterns {
  locale: Locale;
  day: string;
  date: string;
  weekday: string;
  time: string;
}

const DATE_PATTERNS: Record<Lang, DatePatterns> = {
  en: { locale: enGB, day: 'd MMM', date: 'd MMM y', weekday: 'EEEE, d MMM', time: ', HH:mm' },
  zh: { locale: zhCN, day: 'M月d日', date: 'y年M月d日', weekday: 'M月d日 EEEE', time: ' HH:mm' },
  vi: { locale: vi, day: 'dd/MM', date: 'dd/MM/y', weekday: 'EEEE, dd/MM', time: ', HH:mm' },
};

/** "10 Jan 2027" */
export function formatDate(value: DateInput, lang: Lang): string {
  const { locale, date } = DATE_PATTERNS[lang];
  return format(value, date, { locale });
}

/** "10 Jan 2027, 09:41" */
export function formatDateTime(value: DateInput, lang: Lang): string {
  const { locale, date, time } = DATE_PATTERNS[lang];
  return format(value, date + time, { locale });
}

/** "10 Jan, 09:41" */
export function formatDayTime(value: DateInput, lang: Lang): string {
  const { locale, day, time } = DATE_PATTERNS[lang];
  return format(value, day + time, { locale });
}

/** "Today", "Yesterday", "Friday, 8 Jan", or the full date in another year. */
export function formatDayHeading(value: DateInput, lang: Lang, now: DateInput): string {
  const t = i18n.getFixedT(lang);
  if (isSameDay(value, now)) return t('common.today');
  if (isSameDay(value, subDays(now, 1))) return t('common.yesterday');
  const { locale, date, weekday } = DATE_PATTERNS[lang];
  return format(value, isSameYear(value, now) ? weekday : date, { locale });
}

/** "45 s", "38 min", "1 h 12 min" */
export function formatDuration(durationSec: number, lang: Lang): string {
  const t = i18n.getFixedT(lang);
  if (durationSec < 60) return t('common.duration.seconds', { seconds: Math.floor(durationSec) });
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t('common.duration.hoursMinutes', { hours, minutes });
}

/** "00:42", "12:31", "1:12:31" */
export function formatClock(elapsedSec: number): string {
  const totalSeconds = Math.floor(elapsedSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "English → Tiếng Việt" */
export function formatLanguagePair({ sourceLang, targetLang }: LanguagePair): string {
  return `${LANGUAGE_NAMES[sourceLang]} → ${LANGUAGE_NAMES[targetLang]}`;
}

/** "30,000" */
export function formatNumber(value: number, lang: Lang): string {
  return value.toLocaleString(LANGUAGE_TAGS[lang]);
}
