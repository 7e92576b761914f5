import { useState } from 'react';
import IconButton from '../IconButton/IconButton';
import TextField from '../TextField/TextField';

export default function PasswordField({ autofill = 'current', ...field }) {
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={`${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
      tone="secondary"
      onPress={() => setShown(!shown)}
    />
  );
  return <TextField {...field} autofill={autofill} secureTextEntry={!shown} accessory={eye} />;
}
