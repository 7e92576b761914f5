import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { credentialsSchema } from '../../Helpers/credentials';
import { onAppState } from '../../Device/appState';
import { beginSignIn } from '../../Services/session/signIn';
import { unlockWithBiometrics, unlockWithPassword } from '../../Services/session/unlock';
import { useAction } from '../useAction';
import { useBiometricKind } from '../useBiometricKind';

const schema = credentialsSchema.pick(['password']);

/** Prompts unasked only once, and only in the foreground, where a prompt can be shown. */
function useFirstPrompt(wanted, prompt) {
  const prompted = useRef(false);

  useEffect(() => {
    function promptIf(inForeground) {
      if (!wanted || !inForeground || prompted.current) return;
      prompted.current = true;
      prompt();
    }
    promptIf(AppState.currentState !== 'background');
    return onAppState(promptIf);
  }, [wanted, prompt]);
}

export function useUnlock(lodge, inView) {
  const kind = useBiometricKind();
  const biometrics = lodge.biometrics ? kind : null;
  const [choseTyping, setChoseTyping] = useState(false);
  const startTyping = () => setChoseTyping(true);

  const byBiometrics = useAction(async () => {
    if ((await unlockWithBiometrics()) === 'cancelled') startTyping();
  });
  const byPassword = useAction((password) => unlockWithPassword(lodge.lodgeId, password));
  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: schema,
    onSubmit: ({ password }) => byPassword.run(password),
  });

  useFirstPrompt(inView && lodge.biometrics, byBiometrics.run);

  return {
    biometrics,
    typing: choseTyping || biometrics === null,
    startTyping,
    form,
    byBiometrics,
    byPassword,
    signInAfresh: () => beginSignIn(lodge),
  };
}
