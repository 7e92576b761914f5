import { initialsOf } from './initials';

test.each([
  ['Arthur James Pemberton', 'AP'],
  ['W.Bro. Émile O’Neill', 'ÉO'],
  ['The Lodge of Harmony No. 255', 'H'],
  ['Lodge 12', 'L'],
  ['Иван Петров', 'ИП'],
  ['1717', ''],
])('%s stands as "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
