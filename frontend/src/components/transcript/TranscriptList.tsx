import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import type { ScrollHandlers } from '../../hooks/useFollowLatest';
import { useIsTranscriptStacked } from '../../hooks/useIsTranscriptStacked';
import { selectReaderLang, selectTextSize } from '../../store/profile/selectors';
import { getItemKey, isSegment, type TranscriptItem } from '../../utils/transcriptItems';
import { GapRow } from './GapRow';
import { SegmentRow } from './SegmentRow';

export type TranscriptListRef = FlashListRef<TranscriptItem>;

interface TranscriptListProps
  extends
    ScrollHandlers,
    Pick<FlashListProps<TranscriptItem>, 'initialScrollIndex' | 'initialScrollIndexParams'> {
  ref: Ref<TranscriptListRef>;
  items: TranscriptItem[];
  query?: string;
  focusedSegmentIndex?: number;
  /** Must keep its identity between renders, or every row renders again. */
  onOpenActions: (segmentIndex: number) => void;
}

export function TranscriptList({
  items,
  query = '',
  focusedSegmentIndex,
  onOpenActions,
  ...listProps
}: TranscriptListProps): ReactNode {
  const readerLang = useAppSelector(selectReaderLang);
  const textSize = useAppSelector(selectTextSize);
  const isStacked = useIsTranscriptStacked();

  const renderItem = useCallback(
    ({ item }: { item: TranscriptItem }) =>
      isSegment(item) ? (
        <SegmentRow
          segment={item}
          readerLang={readerLang}
          textSize={textSize}
          isStacked={isStacked}
          query={query}
          isFocused={item.index === focusedSegmentIndex}
          onOpenActions={onOpenActions}
        />
      ) : (
        <GapRow gap={item} />
      ),
    [focusedSegmentIndex, isStacked, onOpenActions, query, readerLang, textSize],
  );

  return (
    <FlashList
      {...listProps}
      testID="transcript"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

// The last row's divider coincides with the border of the bar beneath the list.
const styles = StyleSheet.create({ list: { marginBottom: -1 } });
