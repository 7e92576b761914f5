import { buffer } from 'node:stream/consumers';
import { counted } from '#protocol/counted';
import { Problem } from '#protocol/problem';
import { fileField } from '#server/pages/fields';
import { addForm } from '#server/pages/forms';
import { heldForAnHour } from '#server/pages/held';
import { MAX_ROLL_BYTES, MAX_ROLL_MEGABYTES, MAX_ROLL_ROWS } from '#server/plugins/app/roll/limits';

const IMPORT = '/admin/members/import';
const LIMITS = `Excel (.xlsx) or CSV, up to ${MAX_ROLL_ROWS} rows and ${MAX_ROLL_MEGABYTES} MB.`;

export default async function rollPages(app) {
  const rolls = heldForAnHour(app);

  function rollOf({ actor, params }) {
    const roll = rolls.get(actor, params.id);
    if (roll) return roll;
    throw new Problem('not-found', { detail: 'This preview has expired. Choose the file again.' });
  }

  addForm(app, IMPORT, {
    summary: 'Choose a roll to import',
    uploadLimit: MAX_ROLL_BYTES,
    describe: () => ({
      title: 'Import the roll',
      intro:
        'Use the roll as you keep it. Its columns Name (or First name and Surname), Email, Mobile ' +
        'and Degree are read, and Username if it has one. You see the result before anything is saved.',
      back: { href: '/admin/members', label: 'Members' },
      fields: [fileField('Roll', '.xlsx,.csv,.tsv,.txt', LIMITS)],
      button: 'Preview',
    }),
    async submit(input, request) {
      const roll = await app.roll.read(await buffer(request.upload));
      return { to: `${IMPORT}/${rolls.put(request.actor, roll)}` };
    },
  });

  addForm(app, `${IMPORT}/:id`, {
    summary: 'Preview a roll and import it',
    template: 'roll-preview',
    describe: (request) => ({
      plan: app.roll.preview(request.actor, rollOf(request)),
      address: `${IMPORT}/${request.params.id}`,
      back: { href: IMPORT, label: 'Choose another file' },
    }),
    async submit(input, request) {
      const { additions, updates } = await app.roll.import(request.actor, rollOf(request));
      return {
        to: additions.length > 0 ? '/admin/invitations' : '/admin/members',
        outcome: `${counted(additions.length, 'member')} added, ${updates.length} changed.`,
      };
    },
  });
}
