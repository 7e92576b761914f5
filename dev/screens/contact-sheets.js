import fs from 'node:fs';
import path from 'node:path';

const COLUMNS = 5;
const TALLEST = 1700;
// Large text makes long pictures, so one row fills a sheet.
const PICTURES_ON_A_SHEET = { light: 2 * COLUMNS, dark: 2 * COLUMNS, large: COLUMNS };
const STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMNS}, auto); gap: 12px;
    margin: 0; padding: 12px; background: #59616e; color: #fff; font: 600 16px system-ui }
  figure { margin: 0; width: min-content; max-height: ${TALLEST}px; overflow: hidden }
  img { display: block; margin-top: 4px; border-radius: 12px }`;

const figureOf = ({ name, file, width }) =>
  `<figure>${name}<img width="${width}" src="data:image/png;base64,${fs.readFileSync(file, 'base64')}"></figure>`;

/** Lays pictures side by side, so that many states can be judged at a glance. Gives the files. */
export async function saveContactSheets(browser, folder, pictures) {
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  const sheets = [];
  for (const [look, size] of Object.entries(PICTURES_ON_A_SHEET)) {
    const waiting = pictures.filter((picture) => picture.look === look);
    for (let number = 1; waiting.length > 0; number += 1) {
      const file = path.join(folder, `_sheet-${look}-${number}.png`);
      await page.setContent(
        `<!doctype html><style>${STYLE}</style>${waiting.splice(0, size).map(figureOf).join('')}`,
      );
      await page.locator('body').screenshot({ path: file });
      sheets.push(file);
    }
  }
  await page.close();
  return sheets;
}
