import StyleSheet from 'react-native-web/dist/exports/StyleSheet';
import useWindowDimensions from 'react-native-web/dist/exports/useWindowDimensions';

export const DEFAULT_FONT = { fontSize: 14, allowFontScaling: true };

/** React Native's rule for the phone's text size. `font` is what nested text inherits. */
export default function useScaledFont(props, inherited = DEFAULT_FONT) {
  const { fontScale } = useWindowDimensions();
  const style = StyleSheet.flatten(props.style);
  const font = {
    fontSize: style.fontSize ?? inherited.fontSize,
    lineHeight: style.lineHeight ?? inherited.lineHeight,
    allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
    maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
  };
  const limit = font.maxFontSizeMultiplier >= 1 ? font.maxFontSizeMultiplier : Infinity;
  const scale = font.allowFontScaling ? Math.min(fontScale, limit) : 1;
  const scaled = fontScale !== 1 && {
    fontSize: font.fontSize * scale,
    lineHeight: font.lineHeight && font.lineHeight * scale,
  };
  return { font, style: [props.style, scaled] };
}
