import fastifyPlugin from 'fastify-plugin';
import { listOf } from '#server/schemas';
import { delivery } from './delivery.js';
import { DOCUMENT_KINDS } from './kinds.js';
import { publishing } from './publishing.js';
import { documentQueries } from './queries.js';

/** Decorates `app.books` and `app.files`. */
async function documents(app) {
  for (const kind of DOCUMENT_KINDS) {
    const queries = documentQueries(app.database, kind.itemType);
    app.sync.addCollection({
      name: kind.collection,
      owner: 'lodge',
      schema: listOf(kind.schemas.item),
      load: queries.visibleTo,
    });
    app.decorate(kind.collection, {
      ...publishing(app, kind, queries),
      deliver: delivery(app, queries),
    });
  }
}

export default fastifyPlugin(documents, { name: 'documents', dependencies: ['sync'] });
