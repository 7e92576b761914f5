import { tidyLodgeNumber } from '#protocol/lodge-number';
import { Problem } from '#protocol/problem';
import { fetchEntry } from './remote-entry.js';

/** Maps each number to one lodge, hosted here or linked from another server. */
export function lodgeDirectory(app, table) {
  const { database } = app;
  const selectLink = database.prepare('SELECT entry FROM linked_lodges WHERE number = ?').pluck();
  const selectLinks = database.prepare('SELECT entry FROM linked_lodges ORDER BY number').pluck();
  const replaceLink = database.prepare('REPLACE INTO linked_lodges VALUES (?, ?)');
  const deleteLink = database.prepare('DELETE FROM linked_lodges WHERE number = ?');

  const findLink = (number) => JSON.parse(selectLink.get(number) ?? 'null');

  function refuseIfHeld(number, holder) {
    if (!holder) return;
    const message = `The number ${number} already belongs to ${holder.name}.`;
    throw Problem.invalid([{ field: 'number', message }]);
  }

  return {
    assertFree: (number) => refuseIfHeld(number, table.findByNumber(number) ?? findLink(number)),

    lookUp(typed) {
      const number = tidyLodgeNumber(typed);
      const hosted = table.findByNumber(number);
      if (hosted?.suspendedBy) throw new Problem('lodge-suspended');
      const entry = hosted ? table.toEntry(hosted) : findLink(number);
      if (!entry) throw new Problem('unknown-lodge');
      return entry;
    },

    links: () => selectLinks.all().map((entry) => JSON.parse(entry)),

    /** Linking the same lodge again refreshes its entry. */
    async link(typed, url) {
      const number = tidyLodgeNumber(typed);
      const entry = await fetchEntry(app, number, url);
      return app.write(() => {
        const linked = findLink(number);
        refuseIfHeld(number, table.findByNumber(number));
        if (linked?.lodgeId !== entry.lodgeId) refuseIfHeld(number, linked);
        replaceLink.run(number, JSON.stringify(entry));
        return entry;
      });
    },

    unlink: (typed) =>
      app.write(() => {
        const number = tidyLodgeNumber(typed);
        const entry = findLink(number);
        if (!entry)
          throw new Problem('unknown-lodge', {
            detail: `No linked lodge has the number ${number}.`,
          });
        deleteLink.run(number);
        return entry;
      }),
  };
}
