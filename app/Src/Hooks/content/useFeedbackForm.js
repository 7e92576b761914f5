import { useFormik } from 'formik';
import { object } from 'yup';
import { feedbackChecks } from '#protocol/feedback';
import { notify } from '../../Components';
import { judgedBy } from '../../Helpers/judgedBy';
import { queueFeedback } from '../../Services/content/feedback';
import { useAction } from '../useAction';
import { useCurrentLodge } from '../useCurrentLodge';
import { useOnline } from '../useOnline';
import { useFeedbackDraft } from './useFeedbackDraft';

const BLANK = { category: 'question', subject: '', body: '', refType: 'none', refId: null };

const validationSchema = object({
  subject: judgedBy(feedbackChecks.subject),
  body: judgedBy(feedbackChecks.body),
});

export function useFeedbackForm(filledIn) {
  const { lodgeId } = useCurrentLodge();
  const online = useOnline();

  const { run, failure } = useAction(async (values, { resetForm }) => {
    await queueFeedback(lodgeId, values);
    resetForm({ values: BLANK });
    notify({
      title: 'Thank you',
      message: online
        ? 'Your message is on its way to the lodge.'
        : 'Your message will go when you are back online.',
    });
  });

  const form = useFormik({
    initialValues: { ...BLANK, ...filledIn },
    validationSchema,
    onSubmit: run,
  });
  useFeedbackDraft(lodgeId, form);
  return { form, failure };
}
