import { FormikProvider, useFormik } from 'formik';
import { Button, Card, DiscardGuard } from '../../../../Components';
import { guestForm } from '../../../../Helpers/events/dinerForms';
import EarlierGuests from './EarlierGuests';
import GuestFields from './GuestFields';

const NOBODY_YET = { name: '', dining: true, dietaryNeeds: '' };

export default function NewGuest({ event, guests, disabled, onAdd }) {
  const form = useFormik({
    initialValues: NOBODY_YET,
    validationSchema: guestForm(guests),
    async onSubmit(guest, { resetForm }) {
      if (await onAdd(guest)) resetForm();
    },
  });

  const addButton = (
    <Button
      compact
      title="Add guest"
      icon="person-add-outline"
      disabled={disabled}
      busy={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  if (disabled) return addButton;

  return (
    <FormikProvider value={form}>
      <Card>
        <GuestFields nameLabel="Guest’s name" hasMeal={event.hasMeal} />
        {addButton}
        {!form.dirty && <EarlierGuests lodgeId={event.lodgeId} party={guests} onPick={onAdd} />}
      </Card>
      <DiscardGuard when={form.values.name.trim() !== ''} />
    </FormikProvider>
  );
}
