import { useFormik } from 'formik';
import { useCallback, useState } from 'react';
import { object, string } from 'yup';
import { numberInLink } from '#protocol/activation-link';
import { isLodgeNumber, LODGE_NUMBER_RULE } from '#protocol/lodge-number';
import { notify } from '../../Components';
import { pasteText } from '../../Device/clipboard';
import { membershipOf } from '../../Services/memberships';
import { lookUpLodge } from '../../Services/session/activation';
import { beginSignIn } from '../../Services/session/signIn';
import { removeLodge } from '../../Services/session/wipe';
import { tellIfFails } from '../tellIfFails';
import { useAction } from '../useAction';

const numberIn = (typed = '') => numberInLink(typed) ?? typed;

const schema = object({
  number: string().test('lodge-number', LODGE_NUMBER_RULE, (typed) =>
    isLodgeNumber(numberIn(typed)),
  ),
});

async function startOn(lodge) {
  if (membershipOf(lodge.lodgeId)?.status === 'revoked') await removeLodge(lodge.lodgeId);
  beginSignIn(lodge);
}

export function useActivation() {
  const [found, setFound] = useState(null);
  const lookup = useAction(async (typed) => setFound(await lookUpLodge(numberIn(typed))));
  const form = useFormik({
    initialValues: { number: '' },
    validationSchema: schema,
    onSubmit: ({ number }) => lookup.run(number),
  });

  const { resetForm } = form;
  const { run } = lookup;
  const lookUpLinked = useCallback(
    (number) => {
      setFound(null);
      resetForm({ values: { number } });
      run(number);
    },
    [resetForm, run],
  );

  return {
    form,
    lookup,
    found,
    lookUpLinked,
    async paste() {
      const number = numberIn(await pasteText()).trim();
      if (!number) return notify({ tone: 'warning', title: 'There is nothing to paste' });
      lookup.clearFailure();
      return form.setFieldValue('number', number);
    },
    accept: () => tellIfFails(startOn(found), 'Not added'),
    reject() {
      setFound(null);
      form.resetForm({ values: { number: '' } });
    },
  };
}
