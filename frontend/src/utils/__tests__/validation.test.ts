import type { z } from 'zod';

import {
  glossaryEntrySchema,
  passwordResetSchema,
  resetRequestSchema,
  segmentTextSchema,
  signInSchema,
  signUpSchema,
  titleSchema,
} from '../validation';

const email = 'host@example.com';
const password = 'correct horse';

function getErrors(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues.map(({ message }) => message);
}

describe('e-mail', () => {
  test.each([
    ' Host@Example.COM ',
    'ｈｏｓｔ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'host@example。com',
    '\u202ahost@example.com\u200b',
  ])('normalises %j', (input) => {
    expect(resetRequestSchema.parse({ email: input })).toEqual({ email });
  });

  test.each([
    ['  ', 'emailRequired'],
    ['host', 'emailInvalid'],
    ['host@example', 'emailInvalid'],
    ['host@example,com', 'emailInvalid'],
    ['ho st@example.com', 'emailInvalid'],
    [`${'a'.repeat(250)}@example.com`, 'emailInvalid'],
  ])('rejects %j with one error', (input, expected) => {
    expect(getErrors(resetRequestSchema, { email: input })).toEqual([expected]);
  });
});

describe('password', () => {
  test('keeps surrounding spaces', () => {
    expect(signInSchema.parse({ email, password: ' secret ' }).password).toBe(' secret ');
  });

  test('has no minimum length at sign-in', () => {
    expect(getErrors(signInSchema, { email, password: 'a' })).toBeUndefined();
  });

  test.each([
    ['', 'passwordRequired'],
    ['1234567', 'passwordTooShort'],
    ['😀😀😀😀', 'passwordTooShort'],
    ['ệ'.repeat(7).normalize('NFD'), 'passwordTooShort'],
    ['a'.repeat(129), 'passwordTooLong'],
  ])('rejects %j at sign-up', (input, expected) => {
    expect(getErrors(signUpSchema, { email, password: input })).toEqual([expected]);
  });
});

test('reports the errors of all fields together', () => {
  expect(getErrors(signInSchema, { email: '', password: '' })).toEqual([
    'emailRequired',
    'passwordRequired',
  ]);
});

describe('reset code', () => {
  test.each(['123 456', '１２３４５６', '123-456\n', '\u200e123456'])('normalises %j', (code) => {
    expect(passwordResetSchema.parse({ email, password, code }).code).toBe('123456');
  });

  test.each(['', '12345', '1234567', '12345a'])('rejects %j', (code) => {
    expect(getErrors(passwordResetSchema, { email, password, code })).toEqual(['codeInvalid']);
  });
});

describe('title', () => {
  test('becomes one composed line', () => {
    expect(titleSchema.parse('  Ha\u0300ng\n ma\u0302\u0303u ')).toBe('Hàng mẫu');
  });

  test('counts an emoji as one character', () => {
    expect(getErrors(titleSchema, '📦'.repeat(120))).toBeUndefined();
  });

  test.each([
    [' \n', 'titleRequired'],
    ['a'.repeat(121), 'titleTooLong'],
  ])('rejects %j', (input, expected) => {
    expect(getErrors(titleSchema, input)).toEqual([expected]);
  });
});

describe('glossary entry', () => {
  test('drops blank translations', () => {
    const input = { term: ' MOQ ', translations: { zh: '起订量', vi: '  ' } };

    expect(glossaryEntrySchema.parse(input)).toEqual({
      term: 'MOQ',
      translations: { zh: '起订量' },
    });
  });

  test('rejects a blank term', () => {
    expect(getErrors(glossaryEntrySchema, { term: '', translations: {} })).toEqual([
      'termRequired',
    ]);
  });

  test('rejects a translation above the length limit', () => {
    const input = { term: 'MOQ', translations: { vi: 'a'.repeat(61) } };

    expect(getErrors(glossaryEntrySchema, input)).toEqual(['termTooLong']);
  });
});

test.each([
  ['', 'textRequired'],
  ['a'.repeat(2001), 'textTooLong'],
])('segment text rejects input %#', (input, expected) => {
  expect(getErrors(segmentTextSchema, input)).toEqual([expected]);
});
