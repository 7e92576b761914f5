import { BETWEEN_BLOCKS, carryOver } from './carryOver';
import { outlineOf } from './outline';
import { tidy } from './tidy';

// In characters, so that a page number means the same at every text size.
const SHORTEST_PAGE = 200;
const USUAL_PAGE = 1500;
const LONGEST_PAGE = 8000;

const CHAPTER_LEVEL = 2;
const DEEPEST_IN_CONTENTS = 3;

// Best first: between blocks, between a list's items, between lines, between words.
const BREAKS = [BETWEEN_BLOCKS, /\n(?=\S)/, /\n/, / /];

const TITLE_MARKUP = /\\(.)|\]\([^)]*\)|!?\[|[*`\]]|\b_+|_+\b|\s(?:#+|\{#.*\})\s*$/g;

/** Where the page that begins at `start` would end if no heading came first. */
function naturalEnd(text, start, fence) {
  const limit = start + LONGEST_PAGE;
  let from = start + USUAL_PAGE;
  if (fence?.start < from && fence.end < limit) from = fence.end;
  if (from + SHORTEST_PAGE >= text.length) return text.length;

  const rest = text.slice(from, limit);
  for (const pattern of BREAKS) {
    const found = pattern.exec(rest);
    if (found) return from + found.index + found[0].length;
    if (limit >= text.length) return text.length;
  }
  return text.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit;
}

/** Splits a Markdown book into pages without parsing it. Pages count from 1. */
export function paginate(source) {
  const text = tidy(source);
  const { headings, fences } = outlineOf(text);
  const pages = [];
  const contents = [];
  let [start, nextHeading, nextFence] = [0, 0, 0];

  do {
    while (fences[nextFence]?.end <= start + USUAL_PAGE) nextFence += 1;
    let end = naturalEnd(text, start, fences[nextFence]);

    for (; headings[nextHeading]?.start < end; nextHeading += 1) {
      const { start: at, level, title } = headings[nextHeading];
      // A chapter opens a page, and no heading is left at the foot of one.
      if (at - start > (level <= CHAPTER_LEVEL ? SHORTEST_PAGE : USUAL_PAGE - SHORTEST_PAGE)) {
        end = at;
        break;
      }
      if (level <= DEEPEST_IN_CONTENTS) {
        const plainTitle = title.replace(TITLE_MARKUP, '$1').trim();
        contents.push({ title: plainTitle, level, page: pages.length + 1 });
      }
    }
    pages.push(carryOver(pages.at(-1) ?? '', text.slice(start, end)));
    start = end;
  } while (start < text.length);

  return { pages, contents };
}
