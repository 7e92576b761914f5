import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import OtpBoxes from 'react-native-otp-textinput';
import Animated from 'react-native-reanimated';
import { CODE_DIGITS } from '#protocol/sign-in';
import { feelRefusal } from '../../Device/haptics';
import { useLook } from '../../Theme';
import FieldError from '../FieldError/FieldError';
import { codeAfter } from './codeAfter';
import useStyles from './CodeFieldStyles';
import useShake from './useShake';

// `setValue` puts the caret in the last character's box and draws no line break, so a closing one
// moves the caret on to the first empty box.
const draw = (boxes, code) => boxes?.setValue(`${code}\n`, code.length === CODE_DIGITS);

/**
 * Six boxes that act as one field. The library's own key handling keeps only the first digit of a
 * pasted or autofilled code, so the code is kept here and the library draws it.
 */
export default function CodeField({ onComplete, error, autoFocus, ref }) {
  const { dark, colors, tones, growth } = useLook();
  const styles = useStyles();
  const [shaking, shake] = useShake();
  const boxes = useRef(null);
  const code = useRef('');

  const change = (next) => {
    if (next === code.current) return;
    code.current = next;
    draw(boxes.current, next);
    if (next.length === CODE_DIGITS) onComplete?.(next);
  };

  useImperativeHandle(ref, () => ({
    reject() {
      feelRefusal();
      shake();
      change('');
    },
  }));

  useEffect(() => {
    if (autoFocus) draw(boxes.current, code.current);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      <Animated.View style={shaking}>
        <OtpBoxes
          ref={boxes}
          inputCount={CODE_DIGITS}
          aria-label="Code"
          autoComplete="one-time-code"
          keyboardType="number-pad"
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxLength={undefined}
          maxFontSizeMultiplier={growth.title}
          onFocus={() => draw(boxes.current, code.current)}
          onChangeText={(text) => change(codeAfter(code.current, text))}
          onKeyPress={({ nativeEvent }) => {
            if (nativeEvent.key === 'Backspace') change(code.current.slice(0, -1));
          }}
          tintColor={tones.primary.text}
          offTintColor={error ? tones.error.text : colors.outline}
          containerStyle={styles.boxes}
          textInputStyle={styles.box}
        />
      </Animated.View>
      <FieldError message={error} />
    </View>
  );
}
