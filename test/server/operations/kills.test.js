import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDatabase } from '#server/backup/layout';
import { dataFolderPaths } from '#server/data-folder';
import { serveFilled } from '#test/support/served-lodge';
import { addRepliers, assertNoneLost, keepReplying } from '../support/repliers.js';

const KILLS = Number(process.env.CABLETOW_KILLS ?? 4);

test(`killed ${KILLS} times under write load, the server loses no acknowledged reply`, async (t) => {
  const { cabletow, repliers, serving: first } = await serveFilled(addRepliers);
  t.after(cabletow.remove);

  let serving = first;
  let acknowledged = 0;
  for (let kill = 0; kill < KILLS; kill += 1) {
    const load = keepReplying(repliers);
    await load.reach(40 + ((kill * 37) % 160));
    await serving.stop('SIGKILL');
    acknowledged += await load.stop();

    serving = await cabletow.serve();
    await assertNoneLost(repliers);
  }

  await serving.stop('SIGKILL');
  const { databaseFile } = dataFolderPaths(cabletow.dataFolder);
  const check = readDatabase(databaseFile, (connection) => connection.pragma('integrity_check'));
  assert.deepEqual(check, [{ integrity_check: 'ok' }]);
  t.diagnostic(`${acknowledged} replies were acknowledged`);
});
