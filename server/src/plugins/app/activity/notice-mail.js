import { DateTime } from 'luxon';
import { ACTIVITY_SUMMARIES } from './kinds.js';

export function noticeMail({ member, lodge, kind, deviceName }) {
  const summary = ACTIVITY_SUMMARIES[kind];
  const now = DateTime.now().setZone(lodge.timeZone).setLocale('en-GB');
  const contact = Object.values(lodge.secretary).filter(Boolean).join(', ');
  const lines = [
    `Dear ${member.displayName},`,
    '',
    `This has just happened on your account with ${lodge.name}:`,
    '',
    summary,
    `When: ${now.toLocaleString(DateTime.DATETIME_FULL)}`,
    ...(deviceName ? [`Device: ${deviceName}`] : []),
    '',
    'If you expected it, you need do nothing.',
    `If not, please tell your Secretary at once${contact && ` (${contact})`}.`,
  ];
  return { to: member.email, subject: `Cabletow: ${summary}`, text: `${lines.join('\n')}\n` };
}
