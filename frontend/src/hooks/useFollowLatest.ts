import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Within this many points of the end, the reader counts as being at the latest line. */
const END_THRESHOLD = 48;
/** For this long after a resize, the list corrects its own offset, which can move it up. */
const LAYOUT_SETTLE_MS = 500;

export type ScrollHandlers = Pick<
  ScrollViewProps,
  'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag' | 'onContentSizeChange' | 'onLayout'
>;

interface FollowLatest {
  isFollowing: boolean;
  jumpToLatest: () => void;
  scrollHandlers: ScrollHandlers;
}

/**
 * Keeps a growing list at its end until the reader scrolls up.
 *
 * FlashList's `autoscrollToBottomThreshold` compares distances only, so it stops following when
 * several lines arrive at once, as they do after an outage.
 */
export function useFollowLatest<Item>(listRef: RefObject<FlashListRef<Item> | null>): FollowLatest {
  const [isFollowing, setIsFollowing] = useState(true);
  const isReducedMotion = useReducedMotion();
  const isDragging = useRef(false);
  const previousOffset = useRef(0);
  const layoutSettlesAt = useRef(0);

  return useMemo(() => {
    function scrollToEnd(): void {
      listRef.current?.scrollToEnd({ animated: !isReducedMotion });
    }

    function handleResize(): void {
      layoutSettlesAt.current = Date.now() + LAYOUT_SETTLE_MS;
      if (isFollowing) scrollToEnd();
    }

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const isAtEnd =
        contentSize.height - contentOffset.y - layoutMeasurement.height <= END_THRESHOLD;
      const isMovingUp = contentOffset.y < previousOffset.current;
      previousOffset.current = contentOffset.y;

      if (isAtEnd) return setIsFollowing(true);
      if (!isMovingUp || !isFollowing) return;
      // A screen reader or a keyboard scrolls without a drag.
      const isMovedByReader = isDragging.current || Date.now() >= layoutSettlesAt.current;
      if (isMovedByReader) setIsFollowing(false);
      else scrollToEnd();
    }

    return {
      isFollowing,
      jumpToLatest: () => {
        layoutSettlesAt.current = Date.now() + LAYOUT_SETTLE_MS;
        setIsFollowing(true);
        scrollToEnd();
      },
      scrollHandlers: {
        onScroll: handleScroll,
        onScrollBeginDrag: () => {
          isDragging.current = true;
        },
        onScrollEndDrag: () => {
          isDragging.current = false;
          // The momentum that follows is the reader's too.
          layoutSettlesAt.current = 0;
        },
        onContentSizeChange: handleResize,
        onLayout: handleResize,
      },
    };
  }, [isFollowing, isReducedMotion, listRef]);
}
