import fs from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { addSampleContent } from './content.js';
import { addSampleEvents } from './events.js';
import { SAMPLE_LODGES } from './lodges.js';

const CREST_OPTIONS = { fitTo: { mode: 'width', value: 400 }, font: { loadSystemFonts: false } };

function drawCrest(name) {
  const drawing = fs.readFileSync(new URL(`crests/${name}`, import.meta.url));
  return new Resvg(drawing, CREST_OPTIONS).render().asPng();
}

async function addRoll(admin, rollByDegree) {
  const adding = Object.entries(rollByDegree).flatMap(([degree, names]) =>
    names.map((displayName) =>
      admin('POST', '/admin/api/members', { displayName, degree: Number(degree) }),
    ),
  );
  return (await Promise.all(adding)).map(({ member }) => member);
}

/**
 * Gives a lodge a sample's crest, and whichever of its `roll`, `content` and `events` are wanted.
 * `admin(method, path, body)` is that lodge's admin API.
 */
export async function furnishLodge(admin, sampleIndex, wanted) {
  const sample = SAMPLE_LODGES[sampleIndex];
  await admin('PUT', '/admin/api/lodge/crest', drawCrest(sample.crest));
  const roll = wanted.roll ? await addRoll(admin, sample.rollByDegree) : [];
  const content = wanted.content ? await addSampleContent(admin, sampleIndex) : {};
  const { summonsFileId } = content;
  const events = wanted.events ? await addSampleEvents(admin, sample, { roll, summonsFileId }) : {};
  return { roll, content, events };
}
