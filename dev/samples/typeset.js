import { PDFDocument, PageSizes, StandardFonts, layoutMultilineText, rgb } from 'pdf-lib';

const MARGIN = 44;
const INK = rgb(0.1, 0.11, 0.14);
const GOLD = rgb(0.72, 0.58, 0.2);

/** An A5 PDF. Each of `pages` is a list of paragraphs, and one that starts with # is a heading. */
export async function typeset({ issuer, title, pages }) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  const roman = await pdf.embedFont(StandardFonts.TimesRoman);
  const bold = await pdf.embedFont(StandardFonts.TimesRomanBold);

  for (const [index, paragraphs] of pages.entries()) {
    const page = pdf.addPage(PageSizes.A5);
    const bounds = { x: 0, y: 0, width: page.getWidth() - 2 * MARGIN, height: page.getHeight() };
    let y = page.getHeight() - MARGIN;

    const write = (paragraph, font, size) => {
      const { lines } = layoutMultilineText(paragraph, { font, fontSize: size, bounds });
      for (const { text } of lines) {
        y -= size * 1.35;
        page.drawText(text, { x: MARGIN, y, font, size, color: INK });
      }
      y -= 10;
    };

    write(issuer.toUpperCase(), bold, 11);
    page.drawLine({ start: { x: MARGIN, y }, end: { x: MARGIN + bounds.width, y }, color: GOLD });
    y -= 12;
    if (index === 0) write(title, bold, 22);
    for (const paragraph of paragraphs) {
      if (paragraph.startsWith('# ')) write(paragraph.slice(2), bold, 15);
      else write(paragraph, roman, 13);
    }
  }
  return Buffer.from(await pdf.save());
}
