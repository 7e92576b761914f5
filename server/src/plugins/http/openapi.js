import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { LICENCE_HEADER } from '#protocol/headers';
import { manifest } from '#server/manifest';
import { anyText, count, fields, listOf } from '#server/schemas';

const inHeader = (name, description) => ({ type: 'apiKey', in: 'header', name, description });
const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const securitySchemes = {
  licence: inHeader(LICENCE_HEADER, 'The device’s licence, a JWS signed by the lodge'),
  signature: inHeader('signature', 'An RFC 9421 signature by the licensed device key'),
  session: bearer('The session token from POST /licence'),
  admin: bearer('The token from the last step after POST /admin/api/login'),
};

const SECURITY_BY_ACCESS = {
  device: [{ licence: [], signature: [] }],
  member: [{ licence: [], signature: [], session: [] }],
  admin: [{ admin: [] }],
};

const refusal = {
  description: 'A refusal (RFC 9457)',
  content: {
    'application/problem+json': {
      schema: {
        ...fields(
          { type: anyText, title: anyText, status: count, detail: anyText },
          { errors: listOf(fields({ field: anyText, message: anyText })), retryAfter: count },
        ),
        additionalProperties: true,
      },
    },
  },
};

async function openapi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cabletow', description: manifest.description, version: manifest.version },
      components: { securitySchemes },
    },
    transform: ({ url, schema, route }) => ({
      url,
      schema: {
        ...schema,
        tags: [route.config?.access],
        security: SECURITY_BY_ACCESS[route.config?.access] ?? [],
        response: { ...schema?.response, default: refusal },
      },
    }),
  });
}

export default fastifyPlugin(openapi, { name: 'openapi' });
