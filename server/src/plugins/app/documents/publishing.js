import { Problem } from '#protocol/problem';
import { newId } from '#server/random';
import { withTidyText } from '#server/typed/prose';
import { checkedUpload } from './upload.js';

/** What a lodge's admins do with one kind of document. */
export function publishing(app, kind, queries) {
  const { itemType, collection } = kind;

  function get({ lodgeId }, id) {
    const item = queries.find(lodgeId, id);
    if (!item) throw new Problem('not-found');
    return item;
  }

  function noteChange(actor, verb, item) {
    app.sync.touch(collection, actor.lodgeId);
    app.audit.record(actor, `${verb} the ${itemType} “${item.title}”`);
    return item;
  }

  function announce(actor, verb, id) {
    const item = get(actor, id);
    app.announcements.add({ ...item, itemType, itemId: id });
    return noteChange(actor, verb, item);
  }

  function storeThenWrite(stream, change) {
    const upload = checkedUpload(stream, kind);
    return app.blobs.store(upload.chunks, (blob) =>
      app.write(() => change({ ...blob, mimeType: upload.mimeType })),
    );
  }

  return {
    get,
    list: ({ lodgeId }) => queries.visibleTo({ lodgeId, degree: Infinity }),

    async publish(actor, details, stream) {
      const item = { minDegree: 1, ...withTidyText(details), id: newId(), lodgeId: actor.lodgeId };
      return storeThenWrite(stream, (blob) => {
        queries.insert({ ...item, ...blob });
        return announce(actor, 'Published', item.id);
      });
    },

    async replace(actor, id, stream) {
      get(actor, id);
      const { before, after } = await storeThenWrite(stream, (blob) => {
        const before = get(actor, id);
        queries.updateBlob(id, blob);
        return { before, after: announce(actor, 'Replaced', id) };
      });
      await app.blobs.remove(before.objectKey);
      return after;
    },

    update: (actor, id, changes) =>
      app.write(() => {
        const item = { ...get(actor, id), ...withTidyText(changes) };
        queries.updateDetails(item);
        app.announcements.setDegree(id, item.minDegree);
        return noteChange(actor, 'Edited', item);
      }),

    async withdraw(actor, id) {
      const { objectKey } = await app.write(() => {
        const item = get(actor, id);
        queries.remove(id);
        app.announcements.remove(id);
        return noteChange(actor, 'Withdrew', item);
      });
      await app.blobs.remove(objectKey);
    },
  };
}
