/** Returns a function that words an instant in the lodge's zone. */
export function lodgeTimes(app, actor) {
  const { timeZone } = app.lodges.byId(actor.lodgeId);
  const style = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (instant) => style.format(new Date(instant));
}
