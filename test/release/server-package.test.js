import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { messageOf, send } from '#dev/http-client';
import { PROJECT_ROOT } from '#dev/setup/run-program';
import { commandIn } from '#test/support/command';
import { installServer } from '#test/support/installed-server';

const SOURCES = { 'its tarball': undefined, 'a git URL': `git+${pathToFileURL(PROJECT_ROOT)}` };

for (const [name, source] of Object.entries(SOURCES)) {
  test(`the server installs from ${name} with no Expo and no tooling, and serves a lodge`, async (t) => {
    const installed = await installServer(source);
    const cabletow = commandIn(installed.command);
    t.after(() => cabletow.remove().then(installed.remove));

    const packages = path.join(installed.folder, 'node_modules');
    const strays = (await fs.readdir(packages)).filter((each) => /expo|react|jest|smtp/.test(each));
    assert.deepEqual(strays, []);
    const shipped = await fs.readdir(path.join(packages, 'cabletow'), { recursive: true });
    const ours = shipped.filter((file) => !file.startsWith('node_modules'));
    const product = /^(server|protocol|README\.md|CHANGELOG\.md|package\.json)(?!.*\.test\.js)/;
    assert.deepEqual(
      ours.filter((file) => !product.test(file)),
      [],
    );

    await cabletow.ok('init');
    await cabletow.ok(
      'lodge',
      'add',
      '--number',
      'HOPE54',
      '--name',
      'Lodge of Hope',
      '--zone',
      'Europe/London',
    );
    const { url } = await cabletow.serve();
    const lookup = await send(url, messageOf('GET', '/lodges/lookup?number=hope54'));
    assert.equal(lookup.body.name, 'Lodge of Hope');
    assert.match((await send(url, messageOf('GET', '/admin'))).body.toString(), /Sign in/);
  });
}
