import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 540;

/** True when large text on a short screen would let the bars crowd out the content. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
