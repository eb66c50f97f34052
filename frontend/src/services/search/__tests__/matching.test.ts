import * as fc from 'fast-check';

import { createSampleMeeting } from '../../../../test/createSampleMeeting';
import type { Segment } from '../../../types/meeting';
import { findMatchingSegments, findMatchRanges } from '../matching';
import { normalizeQuery } from '../queryPattern';

function getMatchedTexts(text: string, query: string) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

describe('findMatchRanges', () => {
  test.each([
    ['dat coc', 'Bên chị đặt cọc 30%.', ['đặt cọc']],
    ['不良率', '这批货的不良率很低。', ['不良率']],
    ['ＭＯＱ', 'What is the moq?', ['moq']],
    ['a.c', 'abc', []],
    ['(net', 'Price (net)', ['(net']],
    ['ĐẶT', 'dat', ['dat']],
    ['mau', 'Ha\u0300ng ma\u0302\u0303u', ['ma\u0302\u0303u']],
    ['co', 'co\u0301 co', ['co\u0301', 'co']],
    ['  unit   price ', 'The unit\nprice', ['unit\nprice']],
    ['don’t', "We don't", ["don't"]],
    ['box', '📦 ﬁne box', ['box']],
    ['30%', '定金３０％', ['３０％']],
    ['aa', 'aaaaa', ['aa', 'aa']],
    ['發貨', '请在周五之前发货。', ['发货']],
    ['發貨', '發貨 plan', ['發貨']],
    ['裡面', '箱子里面', ['里面']],
    ['25℃', 'Store at 25℃', ['25℃']],
    ['감사', '감사합니다', ['감사']],
    ['СПАСИБО', 'спасибо', ['спасибо']],
    ['[a-z]^\\', 'b [a-z]^\\', ['[a-z]^\\']],
    [' ', 'a b', []],
    ['\u0301', 'có', []],
  ])('the query %j in %j matches %j', (query, text, expected) => {
    expect(getMatchedTexts(text, query)).toEqual(expected);
  });

  test('any text matches itself', () => {
    const words = fc.string({ unit: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })) });

    fc.assert(
      fc.property(words, (typedText) => {
        const text = typedText.normalize('NFC');
        fc.pre(normalizeQuery(text) !== '');

        expect(findMatchRanges(text, text)).not.toHaveLength(0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('findMatchingSegments', () => {
  const segment: Segment = {
    ...createSampleMeeting().segments[0]!,
    originalText: '请发货',
    translatedText: 'Giao hàng',
    extraTranslations: { en: 'Please ship' },
  };

  test.each(['发货', 'giao hang', 'SHIP'])('matches %j in one of the texts', (query) => {
    expect(findMatchingSegments([segment], query)).toEqual([segment]);
  });

  test.each(['hang please', ''])('does not match %j', (query) => {
    expect(findMatchingSegments([segment], query)).toEqual([]);
  });
});
