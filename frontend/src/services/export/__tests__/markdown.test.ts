import { Parser } from 'commonmark';
import * as fc from 'fast-check';

import type { Meeting, Segment } from '../../../types/meeting';
import type { Summary } from '../../../types/summary';
import { toSingleLine } from '../../../utils/text';
import type { ExportContent } from '../exportContent';
import { buildMarkdown } from '../markdown';
import { buildSummaryText } from '../summaryText';

const meeting: Meeting = {
  id: 'meeting',
  title: 'Supplier call',
  createdAt: new Date(2027, 0, 10, 9, 41).toISOString(),
  endedAt: null,
  durationSec: 2280,
  sourceLang: 'en',
  targetLang: 'vi',
  status: 'summarized',
  hasPendingAudio: false,
  gaps: [],
};

const segment: Segment = {
  id: 'segment',
  meetingId: 'meeting',
  index: 0,
  startMs: 5900,
  endMs: 8000,
  spokenLang: 'en',
  originalText: 'Hello team.',
  translatedText: 'Chào cả nhóm.',
  targetLang: 'vi',
  isFinal: true,
};

const summary: Summary = {
  meetingId: 'meeting',
  lang: 'en',
  topics: [{ title: 'Price', points: ['It holds for 5,000 units.', 'The deposit is 30%.'] }],
  actionItems: [
    { id: 'a', text: 'Pay the deposit', owner: 'Buyer', dueDate: 'Friday', segmentIndex: 0 },
    { id: 'b', text: 'Send samples', owner: null, dueDate: null, segmentIndex: null },
  ],
  generatedAt: meeting.createdAt,
  model: 'model',
};

const content: ExportContent = {
  meeting,
  segments: [segment, { ...segment, index: 1, startMs: 7_507_000 }],
  summary,
  completedActionIds: ['a'],
  lang: 'en',
};

function getLastLine(fields: Partial<Segment>) {
  const markdown = buildMarkdown({ ...content, segments: [{ ...segment, ...fields }] });
  return markdown.trimEnd().split('\n').at(-1);
}

/** Returns each heading and paragraph as rendered text. Any other markup appears as `<type>`. */
function renderBlocks(markdown: string) {
  const blocks: string[] = [];
  const walker = new Parser().parse(markdown).walker();
  for (let step = walker.next(); step; step = walker.next()) {
    const { node, entering } = step;
    if (!entering || node.type === 'document' || node.type === 'list') continue;
    if (node.type === 'heading') blocks.push(`h${node.level}: `);
    else if (node.type === 'item') blocks.push('li: ');
    else if (node.type === 'paragraph')
      blocks.push(node.parent?.type === 'item' ? blocks.pop()! : 'p: ');
    else blocks.push(blocks.pop() + (node.type === 'text' ? node.literal! : `<${node.type}>`));
  }
  return blocks;
}

describe('buildMarkdown', () => {
  test('writes the heading, the summary and the transcript', () => {
    expect(buildMarkdown(content)).toBe(`# Supplier call

2027-01-10 09:41 · 38 min · English → Tiếng Việt

## Summary

### Price

- It holds for 5,000 units.
- The deposit is 30%.

### Action items

- [x] Pay the deposit · Buyer · Friday
- [ ] Send samples

## Transcript

[00:05] Hello team. — Chào cả nhóm.

[125:07] Hello team. — Chào cả nhóm.
`);
  });

  test.each(['zh', 'vi'] as const)('keeps the section headings in a %s export', (lang) => {
    expect(buildMarkdown({ ...content, lang }).match(/^## .*/gm)).toEqual([
      '## Summary',
      '## Transcript',
    ]);
  });

  test('says that a meeting has no summary', () => {
    expect(buildMarkdown({ ...content, summary: null })).toContain(
      '## Summary\n\nThis meeting has no summary.\n\n## Transcript',
    );
  });

  test('lists dropped audio and rejected utterances in the Summary section', () => {
    const markdown = buildMarkdown({
      ...content,
      meeting: { ...meeting, gaps: [{ startMs: 60_000, endMs: 95_000 }] },
      segments: [{ ...segment, originalText: '', translatedText: '' }],
    });

    expect(markdown).toContain(
      '## Summary\n\nPart of this meeting was not captured: 00:05–00:08, 01:00–01:35\n',
    );
  });

  test('marks a missing translation', () => {
    expect(getLastLine({ translatedText: '' })).toBe('[00:05] Hello team. — (not translated)');
  });

  test('marks a rejected utterance', () => {
    expect(getLastLine({ originalText: '', translatedText: '' })).toBe(
      '[00:05] (Couldn’t transcribe this part)',
    );
  });

  test.each(['R&D: 3.5 > 2 (net), order #12 - $4!', '3.5 kg is fine.', '1,000件，对吗？'])(
    'adds no escape to %j',
    (originalText) => {
      expect(getLastLine({ originalText })).toBe(`[00:05] ${originalText} — Chào cả nhóm.`);
    },
  );
});

describe('rendered with CommonMark', () => {
  test('the heading shows the title as typed', () => {
    const markdown = buildMarkdown({
      ...content,
      meeting: { ...meeting, title: '../Q1/Q2 <plan>' },
    });

    expect(renderBlocks(markdown)[0]).toBe('h1: ../Q1/Q2 <plan>');
  });

  test('markup in speech is one line of plain text', () => {
    const originalText = 'Use *two*\n# boxes ![a](http://example.com/a.png)';

    expect(renderBlocks(getLastLine({ originalText })!)).toEqual([
      'p: [00:05] Use *two* # boxes ![a](http://example.com/a.png) — Chào cả nhóm.',
    ]);
  });

  test('any text renders as itself in every position', () => {
    const fragments = [...'\\`*_[]()<>&#!+-=~|:.;"\n\r\t\u2028 a会', '1', '1.', '2)', '```', '---'];
    const markup = fc.string({
      unit: fc.constantFrom(...fragments, '&amp;', '&#35;', '<b>', '[a]: b', '    ', '[00:05]'),
      minLength: 1,
    });
    const texts = fc.oneof({ arbitrary: markup, weight: 4 }, fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(texts, (text) => {
        const line = toSingleLine(text);
        fc.pre(line !== '');
        const textSegment = { ...segment, originalText: text, translatedText: text };
        const markdown = buildMarkdown({
          ...content,
          meeting: { ...meeting, title: text },
          segments: [textSegment, textSegment],
          summary: {
            ...summary,
            topics: [{ title: text, points: [text, text] }],
            actionItems: [{ id: 'b', text, owner: null, dueDate: null, segmentIndex: null }],
          },
        });

        expect(renderBlocks(markdown)).toEqual([
          `h1: ${line}`,
          'p: 2027-01-10 09:41 · 38 min · English → Tiếng Việt',
          'h2: Summary',
          `h3: ${line}`,
          `li: ${line}`,
          `li: ${line}`,
          'h3: Action items',
          `li: [ ] ${line}`,
          'h2: Transcript',
          `p: [00:05] ${line} — ${line}`,
          `p: [00:05] ${line} — ${line}`,
        ]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('buildSummaryText', () => {
  test('writes the summary without markup or transcript', () => {
    expect(buildSummaryText({ ...content, meeting: { ...meeting, title: '*Q1* call' } }))
      .toBe(`*Q1* call
2027-01-10 09:41 · 38 min · English → Tiếng Việt

Price
• It holds for 5,000 units.
• The deposit is 30%.

Action items
☑ Pay the deposit · Buyer · Friday
☐ Send samples`);
  });

  test('words the not-captured note in the language of the summary', () => {
    const gaps = [{ startMs: 0, endMs: 30_000 }];

    expect(buildSummaryText({ ...content, meeting: { ...meeting, gaps }, lang: 'zh' })).toContain(
      '本场会议有部分内容未能录下：00:00–00:30',
    );
  });
});
