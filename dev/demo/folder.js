import fs from 'node:fs';
import path from 'node:path';

/**
 * The demo's data folder. `samples` is what was noted once they were all in, or null. A folder
 * whose samples were left half made is emptied, but never one that the demo did not make.
 */
export function openDemoFolder(folder, { fresh }) {
  const notes = path.join(folder, 'demo.json');
  const note = (samples) => fs.writeFileSync(notes, JSON.stringify(samples));
  const isOurs = fs.existsSync(notes);
  if (!isOurs && fs.existsSync(folder) && fs.readdirSync(folder).length > 0) {
    throw new Error(`${folder} holds files that the demo did not make. Name an empty folder.`);
  }

  const samples = isOurs && !fresh ? JSON.parse(fs.readFileSync(notes)) : null;
  if (!samples) {
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder, { recursive: true });
    note(null);
  }
  return { samples, note };
}
