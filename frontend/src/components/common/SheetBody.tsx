import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedField } from '../../hooks/useScrollToFocusedField';
import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';

/** A footer that takes more of the window than this scrolls with the content. */
const MAX_PINNED_FOOTER_RATIO = 0.45;

export interface SheetBodyProps {
  children: ReactNode;
  /** It remounts when it is pinned or unpinned, so it must hold no state. */
  footer?: ReactNode;
}

/** A sheet's scrolling content, above a footer that stays in view as long as it leaves room. */
export function SheetBody({ children, footer }: SheetBodyProps): ReactNode {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  const maxPinnedHeight = useWindowDimensions().height * MAX_PINNED_FOOTER_RATIO;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isFooterInViewRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isPinned = !!footer && footerHeight <= maxPinnedHeight;
  const isScrollable = contentHeight > viewportHeight + 1;
  useScrollToFocusedField(scrollViewRef, viewportHeight);

  const handleFooterLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height <= maxPinnedHeight) isFooterInViewRef.current = true;
    setFooterHeight(layout.height);
  };

  const handleContentSizeChange = (_width: number, height: number): void => {
    setContentHeight(height);
    // A message that appears in the footer must not push its button out of view.
    if (!isPinned && isFooterInViewRef.current) scrollViewRef.current?.scrollToEnd();
  };

  const footerView = footer && (
    <View
      onLayout={handleFooterLayout}
      style={[styles.footer, bottomPadding, isPinned && isScrollable && styles.dividedFooter]}
    >
      {footer}
    </View>
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={handleContentSizeChange}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          if (isPinned) return;
          isFooterInViewRef.current =
            contentOffset.y + viewportHeight > contentHeight - footerHeight;
        }}
      >
        <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
        {!isPinned && footerView}
      </ScrollView>
      {isPinned && footerView}
    </>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      gap: spacing.lg,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: 'transparent',
    },
    dividedFooter: { borderTopColor: colors.border },
  });
