import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import writeWorkbook from 'write-excel-file/node';
import { startMailServer } from '#dev/senders/mail';
import { slipsIn } from '#test/server/support/page-visitor';
import { commandIn } from '#test/support/command';
import { pdfTitled } from '#test/support/documents';
import { installServer } from '#test/support/installed-server';
import { openDesk } from './support/desk.js';
import { activate, chooseOwnPassword, declineOffers, enterCredentials } from './support/entry.js';
import { openStage } from './support/stage.js';

const NUMBER = 'ASHLAR42';
const OWN_PASSWORD = 'walnut lantern harbour';
const FORENAMES = ['Alan', 'Brian', 'Colin', 'Dafydd', 'Émile', 'Frank'];
const SURNAMES = ['Ames', 'Bell', 'Cole', 'Dunn', 'Eyre', 'Ford', 'Gale', 'Hart', 'Innes', 'Judd'];

const names = FORENAMES.flatMap((forename) => SURNAMES.map((surname) => [surname, forename]));
const ROLL = [
  ['Ashlar Lodge: roll of members'],
  ['Surname', 'Forename', 'E-mail', 'Mobile', 'Degree'],
  ...names.map((name, at) => [
    ...name,
    `brother${at}@lodge.example`,
    7700900100 + at,
    ['MM', 'FC', 'EA'][at % 3],
  ]),
];

const mails = [];
const smtp = await startMailServer();
smtp.inbox.on('message', (mail) => mails.push(mail));
const installed = await installServer();
const cabletow = commandIn(installed.command, smtp.env);
after(() => cabletow.remove().then(installed.remove).then(smtp.stop));

async function foundLodge() {
  const printed = async (...words) => JSON.parse(await cabletow.ok(...words, '--json'));
  await cabletow.ok('init');
  const lodge = await printed(
    'lodge',
    'add',
    `--number=${NUMBER}`,
    '--name=Ashlar Lodge',
    '--zone=Europe/London',
  );
  const { member, temporaryPassword } = await printed(
    'member',
    'add',
    `--lodge=${NUMBER}`,
    '--name=Hugh Trevelyan',
    '--admin',
  );
  return { lodge, secretary: { username: member.username, password: temporaryPassword } };
}

async function inviteTheRoll({ page, press, submit, see }) {
  await press('Import the roll');
  await submit(
    { Roll: { name: 'roll.xlsx', buffer: await writeWorkbook(ROLL).toBuffer() } },
    'Preview',
  );
  await press('Import');
  await see('60 members added');
  await press('Invite them');
  return slipsIn(await page.content());
}

async function publishMeeting({ press, submit }) {
  await press('Files');
  await press('Publish a file');
  await submit(
    { Title: 'March summons', File: { name: 'summons.pdf', buffer: await pdfTitled('Summons') } },
    'Publish',
  );
  await press('Events');
  await press('Publish an event');
  const details = { Start: '2099-03-24T18:30', Guests: '1', Summons: { label: 'March summons' } };
  await submit({ Title: 'Regular meeting', ...details }, 'Publish');
}

async function joinFromSlip(phone, slip) {
  await activate(phone, slip);
  await enterCredentials(phone, slip);
  await chooseOwnPassword(phone, OWN_PASSWORD);
  await phone.press(/E-mail/);
  await phone.see('6-digit code');
  await phone.type('Code', /Your code is (\d+)/.exec(mails.at(-1).text)[1]);
  await phone.press('I have saved them');
  await declineOffers(phone);
}

test('an empty installed server becomes a lodge whose member joins, attends and is revoked', async (t) => {
  const { lodge, secretary } = await foundLodge();
  const { url } = await cabletow.serve();
  const stage = await openStage({ server: { url } });
  t.after(() => stage.close());

  const desk = await openDesk(stage.browser, url);
  await desk.enterPassword(lodge, secretary);
  await desk.submit(
    { 'New password': OWN_PASSWORD, 'New password again': OWN_PASSWORD },
    'Continue',
  );
  await desk.press('Continue');
  await desk.scanAuthenticator();
  await desk.press('I have kept them');
  const slips = await inviteTheRoll(desk);
  assert.equal(slips.length, 60);
  await publishMeeting(desk);

  const phone = await stage.openPhone();
  await joinFromSlip(phone, slips[0]);
  await phone.press(/Files/);
  await phone.see('March summons');
  await phone.press(/Events/);
  await phone.press('Attend: Regular meeting');
  await phone.tap(phone.page.getByText('Regular meeting', { exact: true }));
  await phone.type('Guest’s name', 'Zoë Marsh');
  await phone.press('Add guest');
  await phone.see('Attending with 1 guest');
  await phone.see('Saved. The lodge has your reply');

  await desk.page.reload();
  const attending = await desk.page.getByRole('table').first().innerText();
  assert.match(attending, /Alan Ames.*Zoë Marsh\s+Guest of Alan Ames/s);
  const downloading = desk.page.waitForEvent('download');
  await desk.page.getByRole('link', { name: 'Download for Excel' }).click();
  assert.match(
    await fs.readFile(await (await downloading).path(), 'utf8'),
    /Zoë Marsh,Alan Ames,Attending/,
  );

  await desk.press('Devices');
  await desk.press(/^Revoke:/);
  await desk.press('Revoke the device');
  await desk.see('Waiting for the phone to wipe');
  const confirmed = phone.page.waitForResponse('**/licence/wiped');
  await phone.relaunch();
  await phone.see('This device has been removed by your lodge');
  await confirmed;
  await desk.page.reload();
  await desk.check('wipe-confirmed', 'Wipe confirmed');
});
