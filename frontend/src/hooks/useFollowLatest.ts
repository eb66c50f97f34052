import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Within this many points of the end, the reader counts as being at the latest line. */
const END_THRESHOLD = 48;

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
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });

  return useMemo(() => {
    function scrollToEnd(): void {
      listRef.current?.scrollToEnd({ animated: !isReducedMotion });
    }

    function handleResize(): void {
      if (isFollowing && !isDragging.current) scrollToEnd();
    }

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
      const offset = nativeEvent.contentOffset.y;
      const contentHeight = nativeEvent.contentSize.height;
      const distanceToEnd = contentHeight - offset - nativeEvent.layoutMeasurement.height;
      // The list also moves up when it corrects estimated row heights, which resizes the content.
      const isMovedByReader =
        isDragging.current || contentHeight === previousScroll.current.contentHeight;
      const isScrollingUp = isMovedByReader && offset < previousScroll.current.offset;
      previousScroll.current = { offset, contentHeight };

      if (distanceToEnd <= END_THRESHOLD) setIsFollowing(true);
      else if (isScrollingUp) setIsFollowing(false);
    }

    return {
      isFollowing,
      jumpToLatest: () => {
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
        },
        onContentSizeChange: handleResize,
        onLayout: handleResize,
      },
    };
  }, [isFollowing, isReducedMotion, listRef]);
}
