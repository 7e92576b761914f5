const MARKERS = ['#', '```', '~~~', '===', '---'];
const FENCE = /^(`{3,}(?=[^`]*$)|~{3,})/;
const HEADING = /^(#{1,6})[ \t]+(\S.*)/;
const UNDERLINE = /^(=+|-+)[ \t]*$/;
const NOT_A_TITLE = /^(\s|$|[#>|]|[-*+] |\d+[.)] |```|~~~|---|===)/;
const LONGEST_TITLE = 200;

// Only the lines that can matter are looked at. The engine's own search finds them far faster
// than a parser or a pattern could walk a whole book.
function markedLineStarts(text) {
  const starts = [];
  for (const marker of MARKERS) {
    for (let at = text.indexOf(marker); at !== -1; at = text.indexOf(marker, at + marker.length)) {
      if (at === 0 || text[at - 1] === '\n') starts.push(at);
    }
  }
  return starts.sort((a, b) => a - b);
}

function lineAt(text, start) {
  const end = text.indexOf('\n', start);
  return text.slice(start, end === -1 ? undefined : end).slice(0, LONGEST_TITLE);
}

function headingAt(text, start, line) {
  const [, hashes, title] = HEADING.exec(line) ?? [];
  if (title) return { start, level: hashes.length, title };
  if (start < 2 || !UNDERLINE.test(line)) return null;
  const above = text.lastIndexOf('\n', start - 2) + 1;
  const underlined = lineAt(text, above);
  if (NOT_A_TITLE.test(underlined)) return null;
  return { start: above, level: line[0] === '=' ? 1 : 2, title: underlined };
}

/** Where a Markdown text's headings and fenced blocks are, each in order. */
export function outlineOf(text) {
  const headings = [];
  const fences = [];
  let open = null;
  for (const start of markedLineStarts(text)) {
    const line = lineAt(text, start);
    const marker = FENCE.exec(line)?.[0];
    if (open) {
      if (marker?.startsWith(open.marker) && line.trimEnd() === marker) {
        open.end = start + line.length;
        open = null;
      }
    } else if (marker) {
      open = { marker, start, end: text.length };
      fences.push(open);
    } else {
      const heading = headingAt(text, start, line);
      if (heading) headings.push(heading);
    }
  }
  return { headings, fences };
}
