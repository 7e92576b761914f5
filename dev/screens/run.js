import fs from 'node:fs';
import path from 'node:path';
import { Argument, Command, Option } from 'commander';
import { inRepository } from '#dev/paths';
import { requireChromium } from '#test/browser/support/chromium';
import { LOOKS, unroll } from '#test/browser/support/display';
import { openStage } from '#test/browser/support/stage';
import { saveContactSheets } from './contact-sheets.js';
import { loadScenes, playScene, sceneAreas } from './scenes.js';
import { stateFaults } from './state-faults.js';

function fail(...report) {
  console.error(...report);
  process.exitCode = 1;
}

async function picture(folder, { phone: { page }, name, look }) {
  const onScreen = path.join(folder, `${name}-${look}.png`);
  const whole = path.join(folder, `${name}-${look}-full.png`);
  await page.screenshot({ path: onScreen });
  const scrolls = look !== 'dark' && (await unroll(page));
  if (scrolls) await page.screenshot({ path: whole });
  const file = scrolls && look === 'large' ? whole : onScreen;
  return { name, look, file, width: LOOKS[look].width };
}

async function pictureArea(stage, area, words, { look: looks, pixelRatio, check }) {
  const folder = inRepository('screens', area);
  if (!words) fs.rmSync(folder, { recursive: true, force: true });
  const scenes = (await loadScenes(area)).filter(({ title }) => title.includes(words));
  if (scenes.length === 0) fail(`No scene of ${area} has "${words}" in its title.`);

  const pictures = [];
  async function onState(state) {
    if (check) {
      (await stateFaults(state)).forEach((fault) => fail(`  ${fault}`));
      await state.phone.setLook(LOOKS[state.look]);
    }
    pictures.push(await picture(folder, state));
  }

  for (const scene of scenes) {
    console.log(`${area}: ${scene.title}`);
    const lastSight = path.join(folder, `_failed-${scene.title.replace(/\W+/g, '-')}.png`);
    fs.rmSync(lastSight, { force: true });
    const onFailure = ({ page }) => page.screenshot({ path: lastSight });
    await playScene(stage, scene, { looks, pixelRatio, onState, onFailure }).catch(fail);
  }
  for (const sheet of await saveContactSheets(stage.browser, folder, pictures)) console.log(sheet);
}

await new Command('npm run screens --')
  .description('save a picture of each screen in each state under screens/')
  .addArgument(new Argument('[area]', 'only this area').choices(sceneAreas()))
  .argument('[words]', 'only the scenes whose title holds these words', '')
  .addOption(new Option('--look <looks...>', 'only these looks').choices(Object.keys(LOOKS)))
  .option('--pixel-ratio <ratio>', 'pixels to a point', Number, 1)
  .option('--check', 'also report what the browser test would fail on')
  .action(async (only, words, options) => {
    requireChromium();
    const stage = await openStage();
    try {
      for (const area of only ? [only] : sceneAreas())
        await pictureArea(stage, area, words, options);
    } finally {
      await stage.close();
    }
  })
  .parseAsync();
