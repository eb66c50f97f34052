import type { AudioGap } from '../../types/meeting';

/** Sorts `gaps` and joins those that touch or overlap. */
export function mergeGaps(gaps: readonly AudioGap[]): AudioGap[] {
  const merged: AudioGap[] = [];
  for (const gap of [...gaps].sort((a, b) => a.startMs - b.startMs)) {
    const previous = merged[merged.length - 1];
    if (previous && gap.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, gap.endMs);
    } else {
      merged.push({ ...gap });
    }
  }
  return merged;
}

export function sumGapDurationMs(gaps: readonly AudioGap[]): number {
  return gaps.reduce((total, gap) => total + gap.endMs - gap.startMs, 0);
}
