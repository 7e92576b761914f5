import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLodgeServer } from '#test/support/lodge-server';

test('every route has a schema, and the OpenAPI document describes each API route', async (t) => {
  const server = await startLodgeServer();
  t.after(server.stop);
  const { body: document } = await server.request('GET', '/openapi.json');

  for (const { method, url, schema, config } of server.app.routeList) {
    assert.ok(schema, `${method} ${url} has no schema`);
    if (schema.hide) {
      assert.match(url, /^\/admin(?!\/api)|^\/$/, 'only the Secretary’s pages are left out');
      continue;
    }
    const operation = document.paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.ok(operation.summary, `${method} ${url} has no summary`);
    assert.ok(
      Object.keys(operation.responses).some((status) => status.startsWith('2')),
      url,
    );
    assert.equal(operation.security.length, config.access === 'public' ? 0 : 1, url);
  }
});
