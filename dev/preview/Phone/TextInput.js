import { forwardRef } from 'react';
import WebTextInput from 'react-native-web/dist/exports/TextInput';
import useScaledFont from './useScaledFont';

const TextInput = forwardRef(function TextInput(props, ref) {
  const { style } = useScaledFont(props);
  return <WebTextInput {...props} ref={ref} style={style} />;
});
TextInput.State = WebTextInput.State;

export default TextInput;
