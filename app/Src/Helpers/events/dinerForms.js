import { object, string } from 'yup';
import { dietaryNeedsFault, guestNameFault } from '#protocol/guests';

const judgedBy = (faultOf) =>
  string().test((text = '', { createError }) => {
    const fault = faultOf(text);
    // A function, or yup would read "${...}" in a guest's name as its own template.
    return !fault || createError({ message: () => fault });
  });

export const dietaryForm = object({ dietaryNeeds: judgedBy(dietaryNeedsFault) });

export function guestForm(otherGuests) {
  const otherNames = otherGuests.map(({ name }) => name);
  return dietaryForm.shape({ name: judgedBy((name) => guestNameFault(name, otherNames)) });
}
