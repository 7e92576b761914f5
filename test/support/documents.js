import { typeset } from '#dev/samples/typeset';

export const pdfTitled = (title, pageCount = 1) =>
  typeset({ issuer: 'A lodge', title, pages: Array(pageCount).fill(['A page.']) });

export const lineOfChapter = (number) => `The lamp is lit in room ${number}.`;

/** A Markdown book with one page for each chapter. */
export function bookOf(chapterCount, edition = 'First') {
  const filler = `${edition} edition. ${'A steady hand makes a straight wall. '.repeat(25)}`;
  const chapters = Array.from(
    { length: chapterCount },
    (_, index) => `## Chapter ${index + 1}\n\n${lineOfChapter(index + 1)}\n\n${filler}\n\n`,
  );
  return Buffer.from(chapters.join(''));
}

/** A lodge's admin, as far as books, files and notices go. */
export function publisherOf(server, lodge) {
  const admin = (method, path, body) => server.admin(lodge, method, `/admin/api/${path}`, body);
  const upload = (collection, details, bytes) =>
    admin('POST', `${collection}?${new URLSearchParams(details)}`, bytes);
  return {
    admin,
    book: (details, bytes = bookOf(3)) =>
      upload('books', { title: 'The Guide', ...details }, bytes),
    file: async ({ title = 'Summons', category = 'circular', ...rest } = {}, bytes) =>
      upload('files', { title, category, ...rest }, bytes ?? (await pdfTitled(title))),
    notice: (details) =>
      admin('POST', 'notices', { title: 'Parking', body: 'The yard is closed.', ...details }),
    setDegree: (member, degree) => admin('PATCH', `members/${member.id}`, { degree }),
  };
}
