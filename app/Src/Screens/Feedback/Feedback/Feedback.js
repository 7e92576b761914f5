import { FormikProvider } from 'formik';
import { FEEDBACK_CATEGORIES, FEEDBACK_LIMITS } from '#protocol/feedback';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  FirstFew,
  Page,
  Section,
  Segmented,
  Text,
  TextField,
} from '../../../Components';
import { useFeedbackForm } from '../../../Hooks/content/useFeedbackForm';
import { useFeedbackHistory } from '../../../Hooks/content/useFeedbackHistory';
import FeedbackCard from '../Parts/FeedbackCard/FeedbackCard';
import ItemLink from '../Parts/ItemLink/ItemLink';

const CATEGORIES = Object.entries(FEEDBACK_CATEGORIES).map(([value, label]) => ({ value, label }));

function FeedbackForm({ filledIn }) {
  const { form, failure } = useFeedbackForm(filledIn);
  const change = (changes) => form.setValues({ ...form.values, ...changes });
  return (
    <FormikProvider value={form}>
      <Segmented
        label="Category"
        options={CATEGORIES}
        value={form.values.category}
        onChange={(category) => change({ category })}
      />
      <Card>
        <TextField name="subject" label="Subject" limit={FEEDBACK_LIMITS.subject} />
        <TextField multiline name="body" label="Message" limit={FEEDBACK_LIMITS.body} />
        <ItemLink refType={form.values.refType} refId={form.values.refId} onChange={change} />
        {failure && <Banner tone="error" title="Not saved" message={failure.message} />}
        <Button title="Send to the lodge" busy={form.isSubmitting} onPress={form.submitForm} />
      </Card>
      <DiscardGuard when={form.dirty} />
    </FormikProvider>
  );
}

export default function Feedback({ navigation, route }) {
  const { history, listState } = useFeedbackHistory();
  const { onRefresh, refreshing } = listState;
  return (
    <Page title="Feedback" onBack={navigation.goBack} onRefresh={onRefresh} refreshing={refreshing}>
      <FeedbackForm filledIn={route.params} />
      <Section title="My messages">
        <FirstFew of={history}>
          {(shown) => shown.map((each) => <FeedbackCard key={each.id} feedback={each} />)}
        </FirstFew>
        {history.length === 0 && (
          <Text tone="secondary">What you send will appear here, with the lodge’s reply.</Text>
        )}
      </Section>
    </Page>
  );
}
