import { useFormik } from 'formik';
import { useRef } from 'react';
import { fieldErrorsOf } from '../Helpers/failures';
import { useAction } from './useAction';

/**
 * A form that sends a password. `fields` maps the lodge's field names to the form's: a refusal of
 * one stays under it until he changes it, and anything else is the form's `failure`.
 */
export function usePasswordForm({ initialValues, validate, fields, send }) {
  const refusals = useRef([]);

  const errorsOf = (values) => ({
    ...Object.fromEntries(
      refusals.current
        .filter(({ name, value }) => values[name] === value)
        .map(({ name, message }) => [name, message]),
    ),
    ...validate(values),
  });

  const { run, busy, failure } = useAction(async (values, { setErrors }) => {
    try {
      await send(values);
    } catch (error) {
      refusals.current = Object.entries(fieldErrorsOf(error))
        .filter(([field]) => field in fields)
        .map(([field, message]) => ({
          name: fields[field],
          value: values[fields[field]],
          message,
        }));
      if (refusals.current.length === 0) throw error;
      setErrors(errorsOf(values));
    }
  });

  const form = useFormik({ initialValues, validate: errorsOf, onSubmit: run });
  return { form, busy, failure };
}
