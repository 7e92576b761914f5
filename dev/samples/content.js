import fs from 'node:fs';
import { SAMPLE_LODGES } from './lodges.js';
import { FILES, HISTORY, NOTICES } from './papers.js';
import { typeset } from './typeset.js';

const BOOKS = {
  firstYear: { title: 'Your First Year', source: 'first-year.md' },
  stewards: { title: 'Notes for Stewards', source: 'stewards-notes.md', minDegree: 2 },
  office: { title: 'Taking Office', source: 'taking-office.md', minDegree: 3 },
  history: HISTORY,
};

async function inTurn(plans, publish) {
  const published = {};
  for (const [key, plan] of Object.entries(plans)) published[key] = await publish(plan);
  return published;
}

/** Publishes a sample lodge's books, files and notices. Gives each by its key. */
export async function addSampleContent(admin, sampleIndex) {
  const issuer = SAMPLE_LODGES[sampleIndex].details.name;

  async function upload(collection, { source, pages, ...details }) {
    const bytes = source
      ? fs.readFileSync(new URL(`books/${source}`, import.meta.url))
      : await typeset({ issuer, title: details.title, pages });
    return admin('POST', `/admin/api/${collection}?${new URLSearchParams(details)}`, bytes);
  }

  const books = await inTurn(BOOKS, (book) => upload('books', book));
  const files = await inTurn(FILES, (file) => upload('files', file));
  const notices = await inTurn(NOTICES, (notice) => admin('POST', '/admin/api/notices', notice));
  return { books, files, notices, summonsFileId: files.summons.id };
}
