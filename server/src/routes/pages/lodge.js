import { buffer } from 'node:stream/consumers';
import { fileField } from '#server/pages/fields';
import { addForm } from '#server/pages/forms';
import { CREST_TYPES, MAX_CREST_BYTES } from '#server/plugins/app/lodges/crests';
import { lodgeChanges } from '#server/plugins/app/lodges/schemas';

const back = { href: '/admin/lodge', label: 'Lodge' };

const zonesWith = (ownZone) =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), ownZone])].map((zone) => [
    zone,
    zone.replaceAll('_', ' '),
  ]);

const lodgeFields = ({ timeZone }) => [
  { name: 'name', label: 'Name of the lodge', half: true },
  { name: 'timeZone', label: 'Time zone', options: zonesWith(timeZone), half: true },
  { name: 'primaryColor', label: 'Main colour', type: 'color', half: true },
  { name: 'accentColor', label: 'Accent colour', type: 'color', half: true },
  { heading: 'Whom members ask for help' },
  {
    name: 'secretaryName',
    label: 'Secretary’s name',
    optional: true,
    hint: 'Anyone who knows the lodge number can see this name, address and number.',
  },
  { name: 'secretaryEmail', label: 'E-mail', type: 'email', optional: true, half: true },
  { name: 'secretaryPhone', label: 'Telephone', type: 'tel', optional: true, half: true },
];

export default async function lodgePages(app) {
  addForm(app, back.href, {
    summary: 'Change the lodge’s name, colours and contact',
    template: 'lodge',
    schema: lodgeChanges,
    describe({ actor }) {
      const lodge = app.lodges.get(actor);
      const { name: secretaryName, email: secretaryEmail, phone: secretaryPhone } = lodge.secretary;
      return {
        fields: lodgeFields(lodge),
        values: { ...lodge, secretaryName, secretaryEmail, secretaryPhone },
        button: 'Save',
      };
    },
    async submit(input, { actor }) {
      await app.lodges.update(actor, input);
      return { to: back.href, outcome: 'The lodge’s details are saved.' };
    },
  });

  addForm(app, '/admin/lodge/crest', {
    summary: 'Change the crest',
    uploadLimit: MAX_CREST_BYTES,
    describe() {
      const hint = 'A square PNG, JPEG or WebP picture, up to 1 MB.';
      const fields = [{ ...fileField('Crest', CREST_TYPES.join(), hint), name: 'crest' }];
      return { title: 'Choose the crest', back, fields, button: 'Save the crest' };
    },
    async submit(input, request) {
      await app.lodges.setCrest(request.actor, await buffer(request.upload));
      return { outcome: 'The crest is saved.' };
    },
  });

  addForm(app, '/admin/lodge/crest/remove', {
    summary: 'Remove the crest',
    describe: () => ({
      title: 'Remove the crest?',
      back,
      explanation: 'The app shows the lodge’s initials in its place.',
      button: 'Remove the crest',
      danger: true,
    }),
    async submit(input, { actor }) {
      await app.lodges.setCrest(actor, null);
      return { outcome: 'The crest is removed.' };
    },
  });
}
