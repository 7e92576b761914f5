import fs from 'node:fs';

export const manifest = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url)));
