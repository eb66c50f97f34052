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

  function findTicks(previousItems: ActionItem[], actionItems: ActionItem[]) {
    const previous = {
      byLang: { en: { ...summary, actionItems: previousItems } },
      completedActionIds: ['old'],
    };
    return findStillCompletedIds({ ...summary, actionItems }, previous);
  }

  const tickedItem = createItem('old', 'Pay', 2);

  test.each([
    ['the same text', [createItem('a', 'Pay', 7)], ['a']],
    ['another text on its segment', [createItem('a', 'Cancel the order', 2)], []],
    ['another owner', [{ ...createItem('a', 'Pay', 2), owner: 'Supplier' }], []],
    ['two new items of that text', [createItem('a', 'Pay', 2), createItem('b', 'Pay', 7)], []],
  ])('with %s', (_description, actionItems, expected) => {
    expect(findTicks([tickedItem], actionItems)).toEqual(expected);
  });

  test('does not tick an open item with the same text', () => {
    const previousItems = [tickedItem, createItem('open', 'Pay', 7)];

    expect(findTicks(previousItems, [createItem('a', 'Pay', 7)])).toEqual([]);
  });
});
