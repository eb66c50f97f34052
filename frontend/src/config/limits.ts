// Input limits. Those that the server also enforces are defined in backend/app/schemas/.
export const MAX_TITLE_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;
export const MAX_GLOSSARY_ENTRIES = 100;
export const MAX_TERM_LENGTH = 60;
export const MAX_SEGMENT_TEXT_LENGTH = 2000;
export const MAX_TRANSLATION_ITEMS = 20;

export const REQUEST_TIMEOUT_MS = 15_000;
export const SUMMARY_TIMEOUT_MS = 120_000;
export const SUMMARY_ATTEMPT_COUNT = 2;
export const SUMMARY_RETRY_DELAY_MS = 500;

/** How long the store's last answer is trusted when it cannot be asked again. */
export const PLAN_GRACE_MS = 3 * 24 * 60 * 60 * 1000;
