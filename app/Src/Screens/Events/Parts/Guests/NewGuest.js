import { FormikProvider, useFormik } from 'formik';
import { Banner, Button, Card, DiscardGuard } from '../../../../Components';
import { guestForm } from '../../../../Helpers/events/dinerForms';
import EarlierGuests from './EarlierGuests';
import GuestFields from './GuestFields';

const NOBODY_YET = { name: '', dining: true, dietaryNeeds: '' };

/** `obstacle` says why no guest can be added. It may arise while he is typing one. */
export default function NewGuest({ event, guests, obstacle, onAdd }) {
  const form = useFormik({
    initialValues: NOBODY_YET,
    validationSchema: guestForm(guests),
    async onSubmit(guest, { resetForm }) {
      if (await onAdd(guest)) resetForm();
    },
  });
  const typed = form.values.name.trim();

  const addButton = (
    <Button
      compact
      title="Add guest"
      icon="person-add-outline"
      disabled={Boolean(obstacle)}
      busy={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  if (obstacle) {
    return (
      <>
        {typed !== '' && (
          <Banner
            tone="warning"
            title={`${typed} was not added`}
            message={obstacle}
            onDismiss={form.resetForm}
          />
        )}
        {addButton}
      </>
    );
  }

  return (
    <FormikProvider value={form}>
      <Card>
        <GuestFields
          nameLabel="Guest’s name"
          nameHint={typed && 'Not booked until you tap Add guest.'}
          hasMeal={event.hasMeal}
        />
        {addButton}
        {!form.dirty && <EarlierGuests lodgeId={event.lodgeId} party={guests} onPick={onAdd} />}
      </Card>
      <DiscardGuard
        when={typed !== ''}
        title="Leave without your guest?"
        message={`${typed} is not booked until you tap Add guest.`}
        confirmTitle="Leave"
        cancelTitle="Stay here"
      />
    </FormikProvider>
  );
}
