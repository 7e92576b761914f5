import { Segmented, TextField } from '../../../../Components';

const CHOICES = [
  { value: true, label: 'Dining' },
  { value: false, label: 'Meeting only' },
];

export const DiningChoice = (props) => <Segmented options={CHOICES} {...props} />;

export const DietaryField = (props) => (
  <TextField
    name="dietaryNeeds"
    hint="For example, vegetarian or no nuts. Leave it empty if none."
    returnKeyType="done"
    {...props}
  />
);
