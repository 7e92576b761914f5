import { createContext, forwardRef, useContext } from 'react';
import WebText from 'react-native-web/dist/exports/Text';
import useScaledFont, { DEFAULT_FONT } from './useScaledFont';

const InheritedFont = createContext(DEFAULT_FONT);

// Reanimated accepts a forwardRef, as the original is, where it refuses a plain function.
export default forwardRef(function Text(props, ref) {
  const { font, style } = useScaledFont(props, useContext(InheritedFont));
  return (
    <InheritedFont value={font}>
      <WebText {...props} ref={ref} style={style} />
    </InheritedFont>
  );
});
