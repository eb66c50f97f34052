import { useMemo } from 'react';

import { selectPartials } from '../store/live/selectors';
import { selectSegments } from '../store/transcripts/selectors';
import type { Segment } from '../types/meeting';
import { useAppSelector } from './useAppStore';

/** The live meeting's finals, followed by its partials. */
export function useLiveSegments(meetingId: string): Segment[] {
  const finals = useAppSelector((state) => selectSegments(state, meetingId));
  const partials = useAppSelector(selectPartials);
  return useMemo(() => finals.concat(partials), [finals, partials]);
}
