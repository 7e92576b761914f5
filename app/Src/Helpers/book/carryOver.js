export const BETWEEN_BLOCKS = /\n[ \t]*\n(?=\S)/;

const TABLE_RULE = /^(?=.*\|)(?=.*-)[-|: \t]+$/;
const NUMBERED = /^\d+[.)] /;

function tableHeadLeftOpen(page) {
  if (!page.includes('|') || !page.endsWith('\n')) return '';
  const lines = page.slice(0, -1).split('\n');
  const rule = lines.findLastIndex((line) => TABLE_RULE.test(line));
  const isOpen = rule > 0 && lines.slice(rule).every((line) => line.includes('|'));
  return isOpen ? `${lines[rule - 1]}\n${lines[rule]}\n` : '';
}

function numberAfter(page) {
  const blocks = page.split(BETWEEN_BLOCKS);
  const opening = blocks.findLastIndex((block) => !NUMBERED.test(block));
  const items = blocks
    .slice(Math.max(0, opening))
    .flatMap((block) => block.split('\n'))
    .filter((line) => NUMBERED.test(line));
  // An author who counts his own items means a new list when he writes 1 again.
  const countsItself = items.length > 0 && items.slice(1).every((item) => parseInt(item) === 1);
  return countsItself ? parseInt(items[0]) + items.length : 1;
}

/** Gives a page the head of a table, or the count of a list, that began on the page before. */
export function carryOver(before, page) {
  if (!/^1[.)] /.test(page)) return tableHeadLeftOpen(before) + page;
  const number = numberAfter(before);
  // What is nested under an item must be indented past its number.
  return number + (number < 10 ? page : page.replaceAll('\n   ', '\n    ')).slice(1);
}
