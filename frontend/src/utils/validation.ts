import { z } from 'zod';

import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_SEGMENT_TEXT_LENGTH,
  MAX_TERM_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '../config/limits';
import { LANGS } from '../types/language';
import { countCharacters, toSingleLine } from './text';

/** The message of every issue that these schemas report. */
export type ValidationErrorKey =
  | 'emailRequired'
  | 'emailInvalid'
  | 'passwordRequired'
  | 'passwordTooShort'
  | 'passwordTooLong'
  | 'codeInvalid'
  | 'titleRequired'
  | 'titleTooLong'
  | 'termRequired'
  | 'termTooLong'
  | 'textRequired'
  | 'textTooLong';

// Only the shape is checked here. The server decides which addresses exist.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;
// Pasted text can include invisible format characters, such as U+200B.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const RESET_CODE_PATTERN = new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`);

function requireThat(
  isValid: (value: string) => boolean,
  key: ValidationErrorKey,
): z.core.$ZodCheck<string> {
  return z.refine<string>(isValid, { error: key, abort: true });
}

function requireLength(minLength: number, key: ValidationErrorKey): z.core.$ZodCheck<string> {
  return requireThat((value) => countCharacters(value) >= minLength, key);
}

function limitLength(maxLength: number, key: ValidationErrorKey): z.core.$ZodCheck<string> {
  return requireThat((value) => countCharacters(value) <= maxLength, key);
}

const lineSchema = z.string().normalize('NFC').overwrite(toSingleLine);

const emailSchema = z
  .string()
  .normalize('NFKC')
  // A Chinese keyboard types the ideographic full stop, which NFKC keeps.
  .overwrite((email) => email.replace(/。/g, '.').replace(FORMAT_CHARACTER_PATTERN, ''))
  .trim()
  .toLowerCase()
  .check(
    requireLength(1, 'emailRequired'),
    limitLength(MAX_EMAIL_LENGTH, 'emailInvalid'),
    requireThat((email) => EMAIL_PATTERN.test(email), 'emailInvalid'),
  );

const passwordSchema = z
  .string()
  .normalize('NFKC')
  .check(requireLength(1, 'passwordRequired'), limitLength(MAX_PASSWORD_LENGTH, 'passwordTooLong'));

const newPasswordSchema = passwordSchema.check(
  requireLength(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
);

const resetCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, '').replace(FORMAT_CHARACTER_PATTERN, ''))
  .check(requireThat((code) => RESET_CODE_PATTERN.test(code), 'codeInvalid'));

const optionalTermSchema = lineSchema.check(limitLength(MAX_TERM_LENGTH, 'termTooLong'));

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = signUpSchema.extend({ code: resetCodeSchema });

export const titleSchema = lineSchema.check(
  requireLength(1, 'titleRequired'),
  limitLength(MAX_TITLE_LENGTH, 'titleTooLong'),
);

/** Blank translations are removed. */
export const glossaryEntrySchema = z.object({
  term: optionalTermSchema.check(requireLength(1, 'termRequired')),
  translations: z
    .partialRecord(z.enum(LANGS), optionalTermSchema)
    .overwrite((translations) =>
      Object.fromEntries(Object.entries(translations).filter(([, text]) => text !== '')),
    ),
});

export const segmentTextSchema = lineSchema.check(
  requireLength(1, 'textRequired'),
  limitLength(MAX_SEGMENT_TEXT_LENGTH, 'textTooLong'),
);
