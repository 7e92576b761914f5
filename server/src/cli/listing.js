/** Prints a list as JSON, or as a table whose `columns` map each heading to its cell. */
export function printListing(items, { json, empty, columns }) {
  if (json) return console.log(JSON.stringify(items, null, 2));
  if (items.length === 0) return console.log(empty);

  const cellsOf = (item) => Object.values(columns).map((cell) => String(cell(item)));
  const rows = [Object.keys(columns), ...items.map(cellsOf)];
  const widths = rows[0].map((heading, at) =>
    rows.reduce((most, row) => Math.max(most, row[at].length), 0),
  );
  const lineOf = (row) => row.map((cell, at) => cell.padEnd(widths[at])).join('  ');
  console.log(rows.map((row) => lineOf(row).trimEnd()).join('\n'));
}
