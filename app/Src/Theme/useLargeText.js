import { useWindowDimensions } from 'react-native';

const NARROWEST_FOR_ROWS = 270;

/** Whether text is so large, for this screen's width, that things side by side should stack. */
export default function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_ROWS;
}
