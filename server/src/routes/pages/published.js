import { MAX_DOCUMENT_BYTES } from '#protocol/content';
import { addForm, addPage } from '#server/pages/forms';
import { PUBLISHED_KINDS } from '#server/pages/published-kinds';

function addKind(app, area, kind) {
  const { path, noun, plural, schemas, fields, upload } = kind;
  const back = { href: path, label: plural };
  const uploadLimit = upload && MAX_DOCUMENT_BYTES;
  const itemOf = ({ actor, params }) => area.get(actor, params.id);

  addPage(app, path, { summary: `List the ${noun}s` }, ({ actor }, reply) =>
    reply.page('published', { kind, items: area.list(actor) }),
  );

  addForm(app, `${path}/new`, {
    summary: `Publish a ${noun}`,
    schema: schemas.details,
    uploadLimit,
    describe: () => ({
      title: `Publish a ${noun}`,
      back,
      fields: upload ? [...fields, upload] : fields,
      values: { minDegree: 1 },
      button: 'Publish',
    }),
    async submit(input, request) {
      await area.publish(request.actor, input, request.upload);
      return { outcome: `The ${noun} is published.` };
    },
  });

  addForm(app, `${path}/:id/edit`, {
    summary: `Edit a ${noun}`,
    schema: schemas.changes,
    describe: (request) => ({
      title: `Edit the ${noun}`,
      back,
      fields,
      values: itemOf(request),
      button: 'Save',
    }),
    async submit(input, { actor, params }) {
      await area.update(actor, params.id, input);
      return { outcome: `The ${noun} is saved.` };
    },
  });

  addForm(app, `${path}/:id/withdraw`, {
    summary: `Withdraw a ${noun}`,
    describe: (request) => ({
      title: `Withdraw “${itemOf(request).title}”?`,
      back,
      explanation: 'It is deleted here, and from each phone when it next connects.',
      button: 'Withdraw',
      danger: true,
    }),
    async submit(input, { actor, params }) {
      await area.withdraw(actor, params.id);
      return { outcome: `The ${noun} is withdrawn.` };
    },
  });

  if (!upload) return;
  addForm(app, `${path}/:id/replace`, {
    summary: `Replace a ${noun} with a new version`,
    uploadLimit,
    describe: (request) => ({
      title: `Replace “${itemOf(request).title}”`,
      intro: 'The present version is deleted here, and members are offered the new one.',
      back,
      fields: [upload],
      button: 'Replace',
    }),
    async submit(input, request) {
      await area.replace(request.actor, request.params.id, request.upload);
      return { outcome: `The ${noun} is replaced.` };
    },
  });
}

export default async function publishedPages(app) {
  for (const [name, kind] of Object.entries(PUBLISHED_KINDS)) {
    addKind(app, app[name], { ...kind, path: `/admin/${name}` });
  }
}
