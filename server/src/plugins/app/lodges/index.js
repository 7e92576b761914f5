import fastifyPlugin from 'fastify-plugin';
import { tidyLodgeNumber } from '#protocol/lodge-number';
import { Problem } from '#protocol/problem';
import { newId } from '#server/random';
import { crestStore, readCrest } from './crests.js';
import { LODGE_DEFAULTS, readLodgeDetails } from './details.js';
import { lodgeDirectory } from './directory.js';
import { lodgeKeys } from './keys.js';
import { lodgeEntry } from './schemas.js';
import { lodgeSuspension } from './suspension.js';
import { lodgeTable } from './table.js';

async function lodges(app) {
  const table = lodgeTable(app);
  const keys = lodgeKeys(app);
  const crests = crestStore(app, table);
  const { assertFree, ...directory } = lodgeDirectory(app, table);

  const byId = (lodgeId) => table.toEntry(table.get(lodgeId));
  const toDetails = (row) => ({ ...table.toEntry(row), suspended: row.suspendedBy !== null });
  const get = (actor) => toDetails(table.get(actor.lodgeId));

  const amend = (actor, summary, change) =>
    app.write(() => {
      change();
      app.audit.record(actor, summary);
      return get(actor);
    });

  app.decorate('lodges', {
    ...directory,
    ...lodgeSuspension(table, amend),
    byId,
    get,
    sign: keys.sign,
    crest: crests.get,
    hosted: () => table.all().map(toDetails),

    byNumber(typed) {
      const number = tidyLodgeNumber(typed);
      const row = table.findByNumber(number);
      if (row) return table.toEntry(row);
      throw new Problem('unknown-lodge', { detail: `No lodge here has the number ${number}.` });
    },

    async add(input, crestImage) {
      const id = newId();
      const row = { ...LODGE_DEFAULTS, ...readLodgeDetails(input), ...(await keys.generate(id)) };
      const crest = crestImage && (await readCrest(crestImage));
      return app.write(() => {
        assertFree(row.number);
        table.insert({ ...row, id });
        if (crest) crests.replace(id, crest);
        return byId(id);
      });
    },

    async update(actor, input, crestImage) {
      const changes = readLodgeDetails(input);
      const crest = crestImage && (await readCrest(crestImage));
      return amend(actor, 'Changed the lodge’s details', () => {
        table.change(actor.lodgeId, changes);
        if (crest) crests.replace(actor.lodgeId, crest);
      });
    },

    /** A null image removes the crest. */
    async setCrest(actor, image) {
      const crest = image && (await readCrest(image));
      const summary = `${crest ? 'Changed' : 'Removed'} the crest`;
      return amend(actor, summary, () => crests.replace(actor.lodgeId, crest));
    },
  });

  app.sync.addCollection({
    name: 'lodge',
    owner: 'lodge',
    schema: lodgeEntry,
    load: ({ lodgeId }) => byId(lodgeId),
  });
}

export default fastifyPlugin(lodges, { name: 'lodges', dependencies: ['sync'] });
