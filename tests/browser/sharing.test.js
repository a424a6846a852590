import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChild,
  button,
  counts,
  entryRows,
  field,
  log,
  onboard,
  radio,
  sees,
  setUpPhones,
  snapshot,
  storedIn,
  tab,
} from '../support/browser.js';
import {
  addPhoto,
  assertAccessibleDayAndNight,
  assertWiped,
  deleteAll,
  invite,
  reconnect,
  shownPhoto,
  storedRecords,
  turnOnSharing,
  untilSent,
} from '../support/family.js';

const openPhone = setUpPhones();

const newOwner = async () => onboard(await openPhone(), { also: ['Photo'] });

const joinedBy = async (link) => {
  const page = await openPhone({ path: link });
  await button(page, 'Join').click();
  await snapshot(page).waitFor();
  return page;
};

/** An owner with a photo of Mia, and Sam on a second phone. */
const twoPhones = async (role) => {
  const owner = await newOwner();
  await addPhoto(owner);
  await turnOnSharing(owner);
  return [owner, await joinedBy(await invite(owner, 'Sam', role))];
};

const openSam = async (owner) => {
  await reconnect(owner);
  await tab(owner, 'Family').click();
  await owner.getByRole('button', { name: /^Sam, (?!Invited)/ }).click();
};

test('until sharing is on, nothing is sent, and one card says so until it is dismissed', async () => {
  const calls = [];
  const prepare = (context) =>
    context.on(
      'request',
      (request) => /\/(auth|sync|families)/.test(request.url()) && calls.push(request.url()),
    );
  const page = await onboard(await openPhone({ prepare }));
  await log(page, 'bottle', { Amount: '120' });
  await sees(page, 'on this phone only');
  await button(page, 'Not now').click();
  await counts(button(page, 'Not now'), 0);
  await page.reload();
  await snapshot(page).waitFor();
  await counts(button(page, 'Not now'), 0);
  await tab(page, 'Family').click();
  await assertAccessibleDayAndNight(page);
  assert.deepEqual(calls, []);
});

test('acceptance 3: a bottle logged offline shows at once, and on a second phone within one sync', async () => {
  const [owner, partner] = await twoPhones('Parent');
  await tab(owner, 'Today').click();
  const places = () =>
    Promise.all(
      [snapshot(owner), button(owner, 'Story')].map((one) => one.boundingBox().then(({ x, y }) => [x, y])),
    );
  const before = await places();
  await owner.context().setOffline(true);
  await log(owner, 'bottle', { Amount: '120' });
  await sees(snapshot(owner), '120 ml');
  await sees(owner, '1 waiting');
  assert.deepEqual(await places(), before);
  await owner.context().setOffline(false);
  await untilSent(owner);
  await tab(partner, 'Family').click();
  await button(partner, 'Sync now').click();
  await tab(partner, 'Today').click();
  await sees(snapshot(partner), '120 ml');
});

test('acceptance 7: the Evening Story mentions the repeat, and cannot be approved as a caregiver', async () => {
  const [owner, sitter] = await twoPhones('Caregiver');
  await tab(owner, 'Today').click();
  for (const day of ['02', '03', '04'])
    await log(owner, 'food', { Food: 'pasta', Time: `2027-05-${day}T12:00` });
  await untilSent(owner);
  await reconnect(sitter);
  await button(sitter, 'Story').click();
  await tab(sitter, 'Evening Story').click();
  await sees(sitter, /pasta.*(three|3) times|(three|3) times.*pasta/i);
  await counts(sitter.getByRole('button', { name: 'Approve', exact: true, disabled: false }), 0);
  await button(sitter, 'Back').click();
  await tab(sitter, 'Settings').click();
  await button(sitter, 'Delete all data').waitFor();
  await counts(button(sitter, 'Export'), 0);
  await tab(sitter, 'Family').click();
  await sees(sitter, 'Sam (you)');
  await counts(button(sitter, 'Invite someone'), 0);
});

test('acceptance 11: a removed babysitter’s phone holds no record, photo or key after its next sync', async () => {
  const [owner, sitter] = await twoPhones('Caregiver');
  assert.equal(await shownPhoto(sitter), await shownPhoto(owner));
  await entryRows(sitter).first().click();
  await openSam(owner);
  await assertAccessibleDayAndNight(owner);
  await button(owner, 'Remove from family').click();
  await sees(owner, 'Sam’s phone last synced');
  await button(owner, 'Remove').click();
  await sees(owner, 'Sam removed');
  await reconnect(sitter);
  await sees(sitter, 'The family’s record has left this phone');
  await assertWiped(sitter, ['Mia', 'Ana', 'Sam']);
});

test('an invite names the server, leaves the address bar, and is good once', async () => {
  const owner = await newOwner();
  await turnOnSharing(owner);
  const link = await invite(owner, 'Sam', 'Relative');
  await assertAccessibleDayAndNight(owner);
  const first = await openPhone({ path: link });
  await sees(first, `Its record is kept on ${new URL(link).origin}`);
  assert.equal(first.url(), `${new URL(link).origin}/`);
  await assertAccessibleDayAndNight(first);
  await button(first, 'Join').click();
  await snapshot(first).waitFor();

  const second = await openPhone();
  await button(second, 'Join a family').click();
  await field(second, 'Invite link').fill(link.slice(0, -5));
  await button(second, 'Join').click();
  await sees(second, 'not a whole invite link');
  await field(second, 'Invite link').fill(`Here you are: ${link}`);
  await button(second, 'Join').click();
  await sees(second, 'wrong, used or expired');
});

test('joining never merges or drops a record that is on the phone', async () => {
  const [owner, other] = [await newOwner(), await onboard(await openPhone(), { name: 'Leo' })];
  await turnOnSharing(owner);
  await other.goto(await invite(owner, 'Sam', 'Parent'));
  await button(other, 'Join').click();
  await sees(other, 'already holds a record');
  await button(other, 'Export').waitFor();
  await button(other, 'Delete all data').waitFor();
  assert.deepEqual(
    (await storedRecords(other, 'child')).map(({ name }) => name),
    ['Leo'],
  );
});

test('a caregiver has only their children, and keeps the tabs when the last one is deleted', async () => {
  const owner = await newOwner();
  await addChild(owner, 'Leo');
  await turnOnSharing(owner);
  const sitter = await joinedBy(await invite(owner, 'Sam', 'Caregiver', 'Leo'));
  assert.ok(!JSON.stringify(await storedIn(sitter, 'care-record')).includes('Mia'));
  await button(sitter, 'Log bottle').click();
  await tab(owner, 'Settings').click();
  await owner.getByRole('button', { name: /^Leo, / }).click();
  await button(owner, 'Delete child').click();
  await button(owner, 'Delete Leo').click();
  await sees(owner, 'Leo’s record is deleted');
  await untilSent(owner);
  await reconnect(sitter);
  await sees(sitter, 'A child is no longer here');
  await button(sitter, 'Back').click();
  await sees(sitter, 'Ask a parent to share a child with you');
  await tab(sitter, 'Family').click();
  await button(sitter, 'Leave the family').click();
  await button(sitter, 'Leave').click();
  await assertWiped(sitter, ['Leo', 'Ana']);
});

test('a change that a new role forbids is kept on the phone, with the reason', async () => {
  const [owner, sitter] = await twoPhones('Caregiver');
  await sitter.context().setOffline(true);
  await log(sitter, 'bottle', { Amount: '120' });
  await openSam(owner);
  await radio(owner, 'Relative').click();
  await button(owner, 'Save').click();
  await button(owner, 'Change').click();
  await sees(owner, 'Relative · All children');
  await sitter.context().setOffline(false);
  await sees(sitter, 'See Family tab');
  await tab(sitter, 'Family').click();
  await sees(sitter, 'A relative cannot log bottles');
  await assertAccessibleDayAndNight(sitter);
  await sitter.getByRole('button', { name: /^Dismiss, Mia/ }).click();
  await counts(sitter.getByText('Not shared'), 0);
});

test('an expired sign-in is renewed without losing what waits', async () => {
  const owner = await newOwner();
  await turnOnSharing(owner);
  await owner.route('**/sync/**', (route) => route.fulfill({ status: 401, json: {} }));
  await tab(owner, 'Today').click();
  await log(owner, 'bottle', { Amount: '120' });
  await tab(owner, 'Family').click();
  await sees(owner, 'Signed out · 1 change waiting');
  await owner.route('**/auth/session', (route) => owner.unroute('**/sync/**').then(() => route.continue()));
  await button(owner, 'Sign in again').click();
  await sees(owner, /^Up to date$/);
});

test('Delete all data leaves the shared record, and the recovery code brings it back', async () => {
  const owner = await newOwner();
  await addPhoto(owner);
  const [photo, code] = [await shownPhoto(owner), await turnOnSharing(owner)];
  await tab(owner, 'Settings').click();
  await button(owner, 'Recovery code').click();
  await sees(owner, code);
  await assertAccessibleDayAndNight(owner);
  await button(owner, 'Done').click();
  await deleteAll(owner);
  await assertWiped(owner, ['Mia', 'Ana']);
  await button(owner, 'Restore').click();
  await field(owner, 'Recovery code').fill(code);
  await button(owner, 'Use recovery code').click();
  await snapshot(owner).waitFor();
  assert.equal(await shownPhoto(owner), photo);
});

test('the owner can erase the family for everyone', async () => {
  const [owner, partner] = await twoPhones('Parent');
  await tab(owner, 'Settings').click();
  await button(owner, 'Delete all data').click();
  await button(owner, 'Erase for everyone').click();
  await button(owner, 'Erase the family').click();
  await assertWiped(owner, ['Mia']);
  await partner.reload();
  await assertWiped(partner, ['Mia']);
});
