import { useFormikContext } from 'formik';
import { Keyboard } from 'react-native';
import { Button } from '../../../../Components';
import { remedyFor } from '../../../../Helpers/setbacks';
import Setback from '../Setback/Setback';

/** A form's main button, under whatever went wrong with its `action`. It doubles as Retry. */
export default function SendButton({ title, kind = 'accent', action: { busy, failure } }) {
  const { submitForm } = useFormikContext();
  const mayPass = remedyFor(failure) === 'retry';

  // The keyboard would hide the answer on a small phone.
  function send() {
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <>
      <Setback failure={failure} />
      <Button kind={kind} title={mayPass ? 'Retry' : title} busy={busy} onPress={send} />
    </>
  );
}
