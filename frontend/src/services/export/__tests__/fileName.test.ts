import * as fc from 'fast-check';

import { buildFileName } from '../fileName';

const createdAt = new Date(2027, 0, 10, 9, 41).toISOString();
const SUFFIX = '-2027-01-10.md';

function getFileName(title: string) {
  return buildFileName({ title, createdAt });
}

test.each([
  ['Supplier call', 'Supplier call'],
  ['10 Jan 2027, 09:41', '10 Jan 2027, 09-41'],
  ['../Q1/Q2 <plan>', 'Q1 Q2 plan'],
  ['Báo giá 30% 📦', 'Báo giá 30% 📦'],
  ['[Draft] price', '[Draft] price'],
  ['report\u202edm.exe', 'reportdm.exe'],
  ['???', 'Meeting'],
])('the title %j gives the base name %j', (title, expected) => {
  expect(getFileName(title)).toBe(expected + SUFFIX);
});

test.each([new Date(2027, 0, 10, 0, 5), new Date(2027, 0, 10, 23, 55)])(
  'uses the local date of %s',
  (date) => {
    expect(buildFileName({ title: 'Call', createdAt: date.toISOString() })).toBe(`Call${SUFFIX}`);
  },
);

test('cuts 120 Chinese characters to 255 bytes', () => {
  expect(getFileName('会'.repeat(120))).toBe('会'.repeat(80) + SUFFIX);
});

test.each(['👨‍👩‍👧', '🇻🇳', '👍🏽'])('does not cut inside %s', (emoji) => {
  const baseName = getFileName(`abcd${emoji.repeat(60)}`).slice(0, -SUFFIX.length);

  expect(baseName.replaceAll(emoji, '')).toBe('abcd');
});

describe('any title', () => {
  const titles = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'./\\: ậ会\n\0'), maxLength: 120, size: 'max' }),
  );

  function checkFileNames(check: (fileName: string) => void) {
    fc.assert(
      fc.property(titles, (title) => check(getFileName(title))),
      { seed: 1 },
    );
  }

  test('gives one visible path component', () => {
    checkFileNames((fileName) => expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}]+\.md$/u));
  });

  test.each(['NFC', 'NFD'])('gives at most 255 bytes in %s', (form) => {
    checkFileNames((fileName) =>
      expect(Buffer.byteLength(fileName.normalize(form))).toBeLessThanOrEqual(255),
    );
  });
});
