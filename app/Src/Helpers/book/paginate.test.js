import fc from 'fast-check';
import { paginate } from './paginate';

const PARAGRAPH = `${'A steady hand makes a straight wall. '.repeat(8).trim()}\n\n`;
const BOOK = `# The Guide\n\n## Arriving\n\n${PARAGRAPH.repeat(9)}### Coats\n\n${PARAGRAPH}## Dining\n\n${PARAGRAPH}`;

const titlesOf = (text) => paginate(text).contents.map(({ title }) => title);

test('chapters open pages, and the contents give each heading’s page', () => {
  const { pages, contents } = paginate(BOOK);
  expect(contents).toEqual([
    { title: 'The Guide', level: 1, page: 1 },
    { title: 'Arriving', level: 2, page: 1 },
    { title: 'Coats', level: 3, page: 2 },
    { title: 'Dining', level: 2, page: 3 },
  ]);
  expect(pages[2]).toMatch(/^## Dining/);
});

test.each([
  ['a byte order mark', `\uFEFF${BOOK}`],
  ['Windows line ends', BOOK.replaceAll('\n', '\r\n')],
  ['old Mac line ends', BOOK.replaceAll('\n', '\r')],
  ['no-break spaces after its hashes', BOOK.replaceAll('# ', '#\u00A0')],
  ['empty lines round it', `\n\n${BOOK}\n\n`],
  ['front matter', `---\ntitle: The Guide\ntags:\n- lodge\n---\n${BOOK}`],
])('a book saved with %s reads the same', (saved, text) => {
  expect(paginate(text)).toEqual(paginate(BOOK));
});

test('titles lose their markup, and underlined ones count', () => {
  const text =
    '# **1\\. Dues** ##\n\n## [Rule_7](x) {#r7}\n\nGuests\n======\n\ntext\n\n---\n\n#7 seat';
  expect(titlesOf(text)).toEqual(['1. Dues', 'Rule_7', 'Guests']);
});

test('a fenced block holds no headings, and is not split', () => {
  const fenced = `\`\`\`\n# not a heading\n\n${PARAGRAPH.repeat(4)}\`\`\``;
  const { pages, contents } = paginate(`${PARAGRAPH.repeat(4)}${fenced}\n\n${BOOK}`);
  expect(pages[0]).toContain(fenced);
  expect(contents[0]).toEqual({ title: 'The Guide', level: 1, page: 2 });
});

test('an embedded picture takes up no pages', () => {
  const { pages } = paginate(`![Crest](data:image/png;base64,${'QUJD'.repeat(9000)})`);
  expect(pages).toEqual(['![Crest](picture)']);
});

test('a link or a picture whose address is at the end of the book is still one', () => {
  const text = `![][Image1] [Province][p], notes [1][2]\n\n${BOOK}[image1]: a.png\n[p]: b.html`;
  expect(paginate(text).pages[0]).toMatch('![]() [Province](), notes [1][2]');
});

test('every page of a long table has its head, and the page after it has none', () => {
  const head = '| Year | Master |\n| --- | :-- |\n';
  const { pages } = paginate(`${head}${'| 1901 | W. Bro. John Smith |\n'.repeat(400)}\n${BOOK}`);
  expect(pages.filter((page) => page.startsWith(head)).length).toBeGreaterThan(2);
  for (const page of pages) expect(page.startsWith(head)).toBe(page.includes('1901'));
});

test('clauses that are all typed as 1 keep counting from page to page', () => {
  const { pages } = paginate(`By-laws\n\n${`1. ${PARAGRAPH}   - and so on\n\n`.repeat(15)}`);
  expect(pages.map((page) => page.split(/\s/)[0])).toEqual(['By-laws', '6.', '11.']);
  expect(pages[2]).toContain('\n    - and so on');
});

test('a list that its author numbered ends where he starts again', () => {
  const clauses = [1, 2, 3, 4, 5, 6, 1, 2].map((number) => `${number}. ${PARAGRAPH}`);
  expect(paginate(clauses.join('')).pages[1]).toMatch(/^1\. /);
});

test('whatever the text, its pages hold all of it, and none is too long or ends mid-character', () => {
  const parts = ['# A\n', '### B\n', '```\n', '---\n', '\n', 'word ', 'x', '🙂', PARAGRAPH];
  const run = fc.tuple(fc.constantFrom(...parts), fc.constantFrom(1, 1, 7, 5000));
  const holdsAll = (runs) => {
    const text = runs.map(([part, times]) => part.repeat(times).slice(0, 10_000)).join('');
    const { pages } = paginate(text);
    const isSound = (page) => page.length <= 8000 && !/[\uD800-\uDBFF]/.test(page.at(-1));
    return pages.join('') === text.trim() && pages.every(isSound);
  };
  fc.assert(fc.property(fc.array(run), holdsAll), { seed: 6, numRuns: 200 });
});
