import { useFormikContext } from 'formik';
import { useEffect, useImperativeHandle, useRef } from 'react';

/**
 * When a form is refused, its first faulty field takes the focus and so scrolls into sight: with
 * large text it may be far above the button. Returns the ref for the input.
 */
export default function useFocusOnFault(name, outerRef) {
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const input = useRef(null);
  const answered = useRef(submitCount);
  useImperativeHandle(outerRef, () => input.current);

  useEffect(() => {
    if (isSubmitting || answered.current === submitCount) return;
    answered.current = submitCount;
    if (Object.keys(errors)[0] === name) input.current.focus();
  }, [name, errors, submitCount, isSubmitting]);

  return input;
}
