import { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import fastifyPlugin from 'fastify-plugin';
import { MAX_BODY_BYTES } from '#server/problem-replies';

/** Puts a form's fields in `request.body`, and leaves its file unread in `request.upload`. */
async function uploads(app) {
  await app.register(multipart, { limits: { files: 1, fields: 20, fieldSize: MAX_BODY_BYTES } });
  app.decorateRequest('upload', null);

  app.addHook('preValidation', async (request) => {
    const { uploadLimit } = request.routeOptions.config;
    if (!uploadLimit) return;
    request.upload = Readable.from([]);
    if (!request.isMultipart()) return;

    request.body = {};
    // One byte more than the limit lets the area that reads the file see that it is too large.
    const options = { limits: { fileSize: uploadLimit + 1 }, throwFileSizeLimit: false };
    for await (const part of request.parts(options)) {
      if (part.file) {
        request.upload = part.file;
        return;
      }
      request.body[part.fieldname] = part.value;
    }
  });

  // A browser shows no answer until it has sent the whole file, even one that is refused.
  app.addHook('onSend', async (request) => {
    request.upload?.resume();
  });
}

export default fastifyPlugin(uploads);
