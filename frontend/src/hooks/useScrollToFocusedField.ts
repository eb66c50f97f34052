import { useEffect, useEffectEvent, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for a line of error text beneath the field. */
const FIELD_MARGIN = 32;

/**
 * Scrolls the focused field into view once the keyboard has shortened the scroll view. iOS does so
 * only when the field takes the focus, which is before that.
 */
export function useScrollToFocusedField(
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>,
  viewportHeight: number,
): void {
  const scrollToField = useEffectEvent(() => {
    const scrollView = scrollViewRef.current;
    const contentView = scrollView?.getInnerViewRef();
    if (!scrollView || !contentView) return;

    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_x, y, _width, height) => {
      const offset = Math.min(y, y + height + FIELD_MARGIN - viewportHeight);
      if (offset > 0) scrollView.scrollTo({ y: offset });
    });
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToField());
    return () => subscription.remove();
  }, []);
}
