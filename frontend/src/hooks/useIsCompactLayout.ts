import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True when a short screen or large text would let the bars crowd out the content. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
