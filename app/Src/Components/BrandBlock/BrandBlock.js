import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../Theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

function paddingAbove(style) {
  const { paddingTop, paddingVertical, padding } = StyleSheet.flatten(style) ?? {};
  return paddingTop ?? paddingVertical ?? padding ?? 0;
}

/** A block in the lodge's colour. With `top` it reaches up behind the status bar. */
export default function BrandBlock({ top, style, children }) {
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[style, top && { paddingTop: insets.top + paddingAbove(style) }]}
    >
      {top && <StatusBar style={colors.onPrimary === colors.paper ? 'light' : 'dark'} />}
      {children}
    </LinearGradient>
  );
}
