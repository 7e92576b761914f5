import fs from 'node:fs';
import { LOOKS, rememberScrolling } from '#test/browser/support/display';

const FOLDER = new URL('scenes/', import.meta.url);

// events.js and events-offline.js both belong to the area "events".
const areaOf = (file) => file.split(/[-.]/)[0];
const sceneFiles = () => fs.readdirSync(FOLDER).filter((name) => name.endsWith('.js'));

export const sceneAreas = () => [...new Set(sceneFiles().map(areaOf))];

export async function loadScenes(area) {
  const files = sceneFiles().filter((file) => areaOf(file) === area);
  const modules = await Promise.all(files.map((file) => import(new URL(file, FOLDER))));
  return modules.flatMap((module) =>
    Object.entries(module.default).map(([title, play]) => ({ title, play })),
  );
}

/**
 * Plays a scene on phones of its own. Each state that it marks is put in each look, in place, and
 * handed to `onState({ phone, name, look })`. `onFailure(phone)` sees the phone before it closes.
 */
export async function playScene(
  stage,
  scene,
  { looks = Object.keys(LOOKS), pixelRatio, onState, onFailure },
) {
  const phones = [];
  async function openPhone(options) {
    const phone = await stage.openPhone({ pixelRatio, ...options });
    phones.push(phone);
    return phone;
  }

  async function shot(name, { phone = phones[0], looks: wanted = looks } = {}) {
    const ownLook = phone.look();
    const restoreScrolling = await rememberScrolling(phone.page);
    for (const look of looks.filter((each) => wanted.includes(each))) {
      await phone.setLook(LOOKS[look]);
      await restoreScrolling();
      await onState({ phone, name, look });
    }
    await phone.setLook(ownLook);
    await restoreScrolling();
  }

  const phone = await openPhone();
  try {
    const { server, addSampleLodge } = stage;
    await scene.play({ server, addSampleLodge, phone, page: phone.page, openPhone, shot });
  } catch (error) {
    await onFailure?.(phone);
    const errors = phones.flatMap((each) => each.takeErrors());
    throw errors.length > 0 ? new Error(errors.join('\n'), { cause: error }) : error;
  } finally {
    await Promise.all(phones.map((each) => each.close()));
  }
}
