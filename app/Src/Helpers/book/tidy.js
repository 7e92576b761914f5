const FRONT_MATTER = /^---\n(?:[\w-]+:.*\n(?:[ -] .*\n)*)+---\n/;
const EMBEDDED_PICTURE = /data:image\/[\w+]+;base64,[\w+/=]*/g;
const DEFINITION = /^\[([^\]^\n]{1,99})\]: /gm;
const REFERENCE = /\]\[([^\]\n]{1,99})\]/g;

// Each page is parsed alone, and would not know the addresses listed at the end of the book.
function withInlineLinks(text) {
  const labels = new Set(Array.from(text.matchAll(DEFINITION), ([, label]) => label.toLowerCase()));
  return text.replace(REFERENCE, (whole, label) =>
    labels.has(label.toLowerCase()) ? ']()' : whole,
  );
}

/** Evens out the ways in which editors save a Markdown book. */
export function tidy(source) {
  let text = source.startsWith('\uFEFF') ? source.slice(1) : source;
  if (text.includes('\r')) text = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  // A British Mac types # with the Option key, which also makes the next space a no-break one.
  text = text.replaceAll('#\u00A0', '# ');
  if (text.includes(';base64,')) text = text.replace(EMBEDDED_PICTURE, 'picture');
  if (text.includes('][')) text = withInlineLinks(text);
  return (text.startsWith('---') ? text.replace(FRONT_MATTER, '') : text).trim();
}
