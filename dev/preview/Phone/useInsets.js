import { useWindowDimensions } from 'react-native';

const NARROWEST_WITH_HOME_BAR = 360;
const WITH_HOME_BAR = { top: 47, right: 0, bottom: 34, left: 0 };
const WITH_HOME_BUTTON = { top: 20, right: 0, bottom: 0, left: 0 };

export default function useInsets() {
  const { width } = useWindowDimensions();
  return width >= NARROWEST_WITH_HOME_BAR ? WITH_HOME_BAR : WITH_HOME_BUTTON;
}
