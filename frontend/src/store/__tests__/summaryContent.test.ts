import type { ActionItem } from '../../types/summary';
import { findStillCompletedIds, toSummary, toTranslatedSummary } from '../summaries/summaryContent';
import { createSegment } from './testStore';

const response = {
  topics: [
    { title: 'Price', points: ['It holds.'], segmentIndex: 2 },
    { title: 'Samples', points: ['They ship.'], segmentIndex: 1 },
  ],
  actionItems: [{ text: 'Pay', owner: null, dueDate: null, segmentIndex: 99 }],
  model: 'model',
};
const source = {
  meetingId: 'meeting',
  lang: 'en' as const,
  segments: [createSegment(0), createSegment(2)],
  createId: () => 'id',
};
const summary = toSummary(response, source);

test('references to segments that do not exist are dropped', () => {
  expect(summary).toMatchObject({
    topics: [{ segmentIndex: 2 }, { segmentIndex: null }],
    actionItems: [{ segmentIndex: null }],
  });
});

test('a summary without topics is a failed attempt', () => {
  expect(() => toSummary({ ...response, topics: [] }, source)).toThrow('no topic');
});

test('a translation with fewer action items is a failed attempt', () => {
  expect(() => toTranslatedSummary({ ...response, actionItems: [] }, summary, 'zh')).toThrow(
    'another structure',
  );
});

describe('an item that was ticked before regeneration', () => {
  function createItem(id: string, text: string, segmentIndex: number | null): ActionItem {
    return { id, text, segmentIndex, owner: null, dueDate: null };
  }

  test.each([
    ['the same text', [createItem('a', 'Pay', 7)], ['a']],
    ['the only item of its segment', [createItem('a', 'Pay the deposit', 2)], ['a']],
    ['two items on its segment', [createItem('a', 'Sign', 2), createItem('b', 'Ship', 2)], []],
    ['another text and segment', [createItem('a', 'Ship', null)], []],
  ])('with %s', (_description, actionItems, expected) => {
    const previous = {
      byLang: { en: { ...summary, actionItems: [createItem('old', 'Pay', 2)] } },
      completedActionIds: ['old'],
    };

    expect(findStillCompletedIds({ ...summary, actionItems }, previous)).toEqual(expected);
  });
});
