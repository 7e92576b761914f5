import { useLayoutEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useInsets from './useInsets';

export function NativeSafeAreaProvider({ children, style, onInsetsChange }) {
  const { width, height } = useWindowDimensions();
  const insets = useInsets();

  useLayoutEffect(() => {
    onInsetsChange({ nativeEvent: { insets, frame: { x: 0, y: 0, width, height } } });
  }, [onInsetsChange, insets, width, height]);

  return <View style={style}>{children}</View>;
}
