import { useFormikContext } from 'formik';
import { TextField } from '../../../../Components';
import { DietaryField, DiningChoice } from '../Meal/MealFields';

/** The meal is asked about only once there is a name, which keeps the empty form short. */
export default function GuestFields({ nameLabel, nameHint, hasMeal }) {
  const { values, setFieldValue, submitForm } = useFormikContext();
  const asksMeal = hasMeal && values.name !== '';
  return (
    <>
      <TextField
        name="name"
        label={nameLabel}
        hint={nameHint}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={hasMeal ? undefined : submitForm}
      />
      {asksMeal && (
        <DiningChoice
          label="Guest’s meal"
          value={values.dining}
          onChange={(dining) => setFieldValue('dining', dining)}
        />
      )}
      {asksMeal && values.dining && (
        <DietaryField label="Guest’s dietary needs" onSubmitEditing={submitForm} />
      )}
    </>
  );
}
