import { useField } from 'formik';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useLook } from '../../Theme';
import FieldError from '../FieldError/FieldError';
import Text from '../Text/Text';
import autofillHints from './autofillHints';
import useStyles from './TextFieldStyles';
import useFocusOnFault from './useFocusOnFault';

function Counter({ text, limit }) {
  const { length } = [...text];
  return (
    <Text
      variant="caption"
      align="right"
      tone={length > limit ? 'error' : 'secondary'}
    >{`${length} of ${limit}`}</Text>
  );
}

export default function TextField({
  name,
  label,
  hint,
  large,
  limit,
  autofill,
  accessory,
  onChangeText,
  ref,
  ...input
}) {
  const { dark, colors, tones, growth } = useLook();
  const styles = useStyles();
  const [{ value = '' }, { touched, error }, { setValue, setTouched }] = useField(name);
  const [focused, setFocused] = useState(false);
  const inputRef = useFocusOnFault(name, ref);
  const fault = touched ? error : undefined;

  const change = (text) => {
    setValue(text);
    onChangeText?.(text);
  };
  // Passing through an empty field is no mistake until he sends the form.
  const leave = () => {
    setFocused(false);
    if (value && !touched) setTouched(true);
  };

  return (
    <View style={styles.field}>
      <Text bold variant="caption" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          fault && styles.faulty,
          input.readOnly && styles.readOnly,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(fault)}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={tones.primary.text}
          maxFontSizeMultiplier={large || input.readOnly ? growth.headline : growth.body}
          style={[styles.input, large && styles.large, input.multiline && styles.multiline]}
          {...autofillHints[autofill]}
          {...input}
        />
        {accessory}
      </View>
      <FieldError message={fault} />
      {hint && !fault ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
      {limit ? <Counter text={value} limit={limit} /> : null}
    </View>
  );
}
