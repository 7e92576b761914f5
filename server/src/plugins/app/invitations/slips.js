import { degreeName } from '#protocol/degrees';
import { timesIn } from '#server/wording';

const STEPS = [
  'Install the Cabletow app on your phone.',
  'Point your phone’s camera at the square code. Or open the app, choose “Add lodge” and type ' +
    'the lodge number.',
  'Sign in with the username and temporary password above. The app then helps you to choose a ' +
    'password of your own.',
];

/** The words of one invitation, whether printed or mailed. */
export function slipOf(lodge, { member, temporaryPassword }) {
  const expiresAt = member.temporaryPasswordExpiresAt;
  const contact = Object.values(lodge.secretary).filter(Boolean).join(', ');
  return {
    memberId: member.id,
    lodgeName: lodge.name,
    lodgeNumber: lodge.lodgeNumber,
    displayName: member.displayName,
    // Namesakes may have nothing else to tell their slips apart.
    addressee: [degreeName(member.degree), member.email, member.mobile].filter(Boolean).join(' · '),
    username: member.username,
    temporaryPassword,
    expiresAt,
    steps: STEPS,
    footnote:
      `Keep this private, and use it by ${timesIn(lodge.timeZone).dateTime(expiresAt)}. ` +
      `For help, ask the Secretary${contact && `: ${contact}`}.`,
  };
}

export const slipAsText = (slip) =>
  [
    `${slip.lodgeName} invites ${slip.displayName}`,
    '',
    `Lodge number: ${slip.lodgeNumber}`,
    `Username: ${slip.username}`,
    `Temporary password: ${slip.temporaryPassword}`,
    '',
    ...slip.steps.map((step, index) => `${index + 1}. ${step}`),
    '',
    slip.footnote,
    '',
  ].join('\n');
