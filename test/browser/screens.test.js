import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { loadScenes, playScene, sceneAreas } from '#dev/screens/scenes';
import { stateFaults } from '#dev/screens/state-faults';
import { openStage } from './support/stage.js';

const areas = await Promise.all(sceneAreas().map(async (area) => [area, await loadScenes(area)]));
const stage = await openStage();
after(() => stage.close());

describe('every state passes axe, with no error and no text cut off', { concurrency: 2 }, () => {
  for (const [area, scenes] of areas) {
    for (const scene of scenes) {
      test(`${area}: ${scene.title}`, async () => {
        const states = [];
        await playScene(stage, scene, {
          onState: async (state) => states.push(await stateFaults(state)),
        });
        assert.notEqual(states.length, 0, 'The scene marks no state');
        assert.deepEqual(states.flat(), []);
      });
    }
  }
});
