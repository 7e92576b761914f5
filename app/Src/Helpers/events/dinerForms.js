import { object } from 'yup';
import { dietaryNeedsFault, guestNameFault } from '#protocol/guests';
import { judgedBy } from '../judgedBy';

export const dietaryForm = object({ dietaryNeeds: judgedBy(dietaryNeedsFault) });

export function guestForm(otherGuests) {
  const otherNames = otherGuests.map(({ name }) => name);
  return dietaryForm.shape({ name: judgedBy((name) => guestNameFault(name, otherNames)) });
}
