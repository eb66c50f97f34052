import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { isSegment, type TranscriptItem } from '../../utils/transcriptItems';
import { TranscriptList, type TranscriptListRef } from '../transcript/TranscriptList';

interface FocusingListProps {
  items: TranscriptItem[];
  query: string;
  focusedSegmentIndex: number | undefined;
  focusRequestCount: number;
  onOpenActions: (segmentIndex: number) => void;
}

/** Leaves the end of the previous line in view, and keeps the focused one above the keyboard. */
const FOCUS_OFFSET = -40;

/** A transcript that opens at the focused line and scrolls to each later one. */
export function FocusingList({ focusRequestCount, ...listProps }: FocusingListProps): ReactNode {
  const { items, focusedSegmentIndex } = listProps;
  const listRef = useRef<TranscriptListRef>(null);
  const focusedPosition = items.findIndex(
    (item) => isSegment(item) && item.index === focusedSegmentIndex,
  );
  const [initialPosition] = useState(focusedPosition);
  const lastRequest = useRef({ focusedPosition, focusRequestCount });

  useEffect(() => {
    const isNewRequest =
      lastRequest.current.focusedPosition !== focusedPosition ||
      lastRequest.current.focusRequestCount !== focusRequestCount;
    lastRequest.current = { focusedPosition, focusRequestCount };
    if (!isNewRequest || focusedPosition === -1) return;
    void listRef.current?.scrollToIndex({
      index: focusedPosition,
      viewOffset: FOCUS_OFFSET,
      animated: false,
    });
  }, [focusedPosition, focusRequestCount]);

  return (
    <TranscriptList
      {...listProps}
      ref={listRef}
      onScrollBeginDrag={Keyboard.dismiss}
      initialScrollIndex={initialPosition > 0 ? initialPosition : undefined}
      initialScrollIndexParams={{ viewOffset: FOCUS_OFFSET }}
    />
  );
}
