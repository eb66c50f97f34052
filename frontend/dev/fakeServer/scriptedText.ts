import type { components } from '../../src/services/api/schema.generated';
import type { SegmentMessage } from '../../src/services/api/types';
import type { Lang, LanguagePair } from '../../src/types/language';
import { SCRIPT_ACTIONS, SCRIPT_TOPICS, type ScriptLine } from './script';

type SummaryResponse = components['schemas']['SummaryResponse'];
type SegmentText = Pick<
  SegmentMessage,
  'spokenLang' | 'targetLang' | 'originalText' | 'translatedText'
>;

function getSpokenLang({ speaker }: ScriptLine, pair: LanguagePair): Lang {
  if (speaker === 'source') return pair.sourceLang;
  if (speaker === 'target') return pair.targetLang;
  return speaker;
}

export function getSegmentText(line: ScriptLine, pair: LanguagePair): SegmentText {
  const spokenLang = getSpokenLang(line, pair);
  const targetLang = spokenLang === pair.targetLang ? pair.sourceLang : pair.targetLang;
  return {
    spokenLang,
    targetLang,
    originalText: line.failure === 'transcription' ? '' : line.text[spokenLang],
    translatedText: line.failure ? '' : line.text[targetLang],
  };
}

/** Text outside the script is returned with the code of `targetLang` before it. */
export function translateText(script: ScriptLine[], text: string, targetLang: Lang): string {
  const line = script.find((candidate) => Object.values(candidate.text).includes(text));
  return line ? line.text[targetLang] : `(${targetLang}) ${text}`;
}

export function createSummary(lang: Lang, segmentIndexes: number[]): SummaryResponse {
  return {
    topics: SCRIPT_TOPICS.map((topic) => ({
      title: topic.title[lang],
      points: topic.points.map((point) => point[lang]),
      segmentIndex: segmentIndexes[topic.lineIndex] ?? null,
    })),
    actionItems: SCRIPT_ACTIONS.map((action) => ({
      text: action.text[lang],
      owner: action.owner?.[lang] ?? null,
      dueDate: action.dueDate?.[lang] ?? null,
      segmentIndex: segmentIndexes[action.lineIndex] ?? null,
    })),
    model: 'fake-server',
  };
}

/** The scripted summary in `lang`, with the segment references of `summary`. */
export function translateSummary(
  summary: components['schemas']['SummaryContent'],
  lang: Lang,
): SummaryResponse {
  const translated = createSummary(lang, []);
  return {
    ...translated,
    topics: summary.topics.map((topic, index) => ({
      ...(translated.topics[index] ?? topic),
      segmentIndex: topic.segmentIndex,
    })),
    actionItems: summary.actionItems.map((item, index) => ({
      ...(translated.actionItems[index] ?? item),
      segmentIndex: item.segmentIndex,
    })),
  };
}
