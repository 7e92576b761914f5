import { SAMPLE_LODGES } from '#dev/samples/lodges';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD, SECRETARY_USERNAME } from '#dev/samples/logins';

function table(...rows) {
  const widthOf = (column) => Math.max(...rows.map((row) => row[column].length));
  const lineOf = (row) => row.map((cell, column) => cell.padEnd(widthOf(column))).join('   ');
  return rows.map((row) => `  ${lineOf(row)}`.trimEnd()).join('\n');
}

export function welcome(previewUrl, { url, samples: { madeAt, temporaryPasswords } }) {
  const numbersOf = (lodges) => lodges.map((index) => SAMPLE_LODGES[index].number).join(', ');
  const madeOn = new Date(madeAt).toLocaleDateString('en-GB', { dateStyle: 'long' });
  return [
    '\nCabletow is running.',
    table(['The app', previewUrl], ['The Secretary’s pages', `${url}/admin`]),
    table(
      ['Lodge number', 'Lodge'],
      ...SAMPLE_LODGES.map(({ number, details }) => [number, details.name]),
    ),
    table(
      ['Username', 'Password', 'Lodges', 'Who'],
      ...SAMPLE_LOGINS.map(({ member: { username }, lodges, about }) => [
        username,
        temporaryPasswords[username] ?? SAMPLE_PASSWORD,
        numbersOf(lodges),
        about,
      ]),
      [
        SECRETARY_USERNAME,
        SAMPLE_PASSWORD,
        numbersOf([...SAMPLE_LODGES.keys()]),
        'the Secretary, for his pages',
      ],
    ),
    `The samples date from ${madeOn}, and what you change is kept.\nTo start again: npm run demo -- --fresh`,
    'Sign-in codes appear here as they are sent. Ctrl+C stops the demo.\n',
  ].join('\n\n');
}

export function describeMessage({ channel, to, subject, text, code }) {
  const route = `by ${channel === 'sms' ? 'text' : 'e-mail'} to ${to}`;
  if (code) return `Code ${code}, sent ${route}`;
  return `"${subject}", sent ${route}:\n${text.trim().replace(/^/gm, '  ')}\n`;
}
