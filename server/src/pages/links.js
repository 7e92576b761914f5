export const linkToEvent = ({ id, title }) => ({ href: `/admin/events/${id}`, label: title });

export const linkToMember = ({ id, displayName }) => ({
  href: `/admin/members/${id}`,
  label: displayName,
});
