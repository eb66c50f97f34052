import {
  MAX_PASSWORD_LENGTH,
  MAX_SEGMENT_TEXT_LENGTH,
  MAX_TERM_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '../config/limits';
import type { ValidationErrorKey } from '../utils/validation';
import { i18n } from './i18n';
import type { errors } from './locales/en/errors';

/** The text for an AppErrorCode. A code without a text fails to compile at the call. */
export function getErrorMessage(code: keyof typeof errors.codes): string {
  return i18n.t(`errors.codes.${code}`);
}

export function getValidationMessage(key: ValidationErrorKey): string {
  switch (key) {
    case 'passwordTooShort':
      return i18n.t('errors.validation.passwordTooShort', { length: MIN_PASSWORD_LENGTH });
    case 'codeInvalid':
      return i18n.t('errors.validation.codeInvalid', { length: RESET_CODE_LENGTH });
    case 'passwordTooLong':
      return i18n.t('errors.validation.tooLong', { length: MAX_PASSWORD_LENGTH });
    case 'titleTooLong':
      return i18n.t('errors.validation.tooLong', { length: MAX_TITLE_LENGTH });
    case 'termTooLong':
      return i18n.t('errors.validation.tooLong', { length: MAX_TERM_LENGTH });
    case 'textTooLong':
      return i18n.t('errors.validation.tooLong', { length: MAX_SEGMENT_TEXT_LENGTH });
    default:
      return i18n.t(`errors.validation.${key}`);
  }
}
