import * as fc from 'fast-check';

import { createSampleMeeting } from '../../../../test/createSampleMeeting';
import type { Segment } from '../../../types/meeting';
import { containsQuery, findMatchingSegments, findMatchRanges, foldQuery } from '../matching';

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
    [' ', 'a b', []],
    ['\u0301', 'có', []],
  ])('the query %j in %j matches %j', (query, text, expected) => {
    expect(getMatchedTexts(text, query)).toEqual(expected);
  });

  test('finds a range wherever the whole-text search finds a match', () => {
    const words = fc.string({ unit: fc.constantFrom(...'aAăẬđĐİΣςß ﬁ㎏会Ｍ😀\n\u0301.’') });

    fc.assert(
      fc.property(words, words, words, (before, query, after) => {
        const text = before + query + after;
        fc.pre(foldQuery(query) !== '' && containsQuery(text, foldQuery(query)));

        const matchedTexts = getMatchedTexts(text, query);

        expect(matchedTexts).not.toHaveLength(0);
        expect(matchedTexts.every((match) => containsQuery(match, foldQuery(query)))).toBe(true);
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
