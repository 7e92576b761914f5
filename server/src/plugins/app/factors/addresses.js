/** The member's field that each kind of sent code goes to. */
export const ADDRESS_FIELDS = { sms: 'mobile', email: 'email' };

export const addressFor = (member, method) => member[ADDRESS_FIELDS[method]] ?? null;

/** Enough for its owner to recognise, and no more. */
export function maskedAddressFor(member, method) {
  const address = addressFor(member, method);
  if (!address) return null;
  return method === 'sms' ? `•••• ${address.slice(-3)}` : address.replace(/(?<=^.).*(?=@)/u, '•••');
}
