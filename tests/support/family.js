// Steps that the browser tests of export and sharing have in common.
import assert from 'node:assert/strict';
import {
  assertAccessible,
  button,
  checkbox,
  chooseFile,
  field,
  radio,
  sees,
  snapshot,
  storedIn,
  tab,
} from './browser.js';

export const addPhoto = async (page) => {
  await button(page, 'Log photo').click();
  await chooseFile(page, 'Photo library', 'assets/app-icon.png');
  await page.getByRole('img', { name: 'Photo' }).first().waitFor();
  await button(page, 'Save').click();
  await snapshot(page).waitFor();
};

/** The first photo in the Timeline, as the address of its bytes. */
export const shownPhoto = async (page) => {
  await tab(page, 'Timeline').click();
  return page.locator('img[src^="data:image/jpeg"]').first().getAttribute('src');
};

export const storedRecords = async (page, entity) =>
  Object.entries(await storedIn(page, 'care-record'))
    .filter(([key]) => key.startsWith(`shelf/${entity}`))
    .flatMap(([, value]) => JSON.parse(value) ?? []);

/** Nothing is left but a new family with its one parent. */
export const assertWiped = async (page, names) => {
  await button(page, 'Join a family').waitFor();
  const record = await storedIn(page, 'care-record');
  const rest = Object.keys(record).filter((key) => !/^(shelf|id)\/(family|member)/.test(key));
  assert.deepEqual(rest, ['format', 'revision', 'self']);
  for (const name of names) assert.ok(!JSON.stringify(record).includes(name), name);
  assert.deepEqual(await storedIn(page, 'care-photos'), {});
  assert.deepEqual(await storedIn(page, 'care-keys'), {});
};

export const assertAccessibleDayAndNight = async (page) => {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
    await assertAccessible(page);
  }
};

export const deleteAll = async (page) => {
  await tab(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
};

/** Gives the recovery code. */
export const turnOnSharing = async (page) => {
  await tab(page, 'Family').click();
  await button(page, 'Turn on sharing').click();
  await field(page, 'Your name').fill('Ana');
  await button(page, 'Turn on').click();
  const code = await page.getByText(/^[0-9a-f]{32}\|/).textContent();
  await button(page, 'Done').click();
  await sees(page, 'Up to date');
  return code;
};

/** Gives the invite link. */
export const invite = async (page, name, role, child) => {
  await tab(page, 'Family').click();
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill(name);
  await radio(page, role).click();
  if (child) {
    await radio(page, 'Only some').click();
    await checkbox(page, child).click();
  }
  await button(page, 'Make invite link').click();
  const link = await page.getByText(/\/join\?/).textContent();
  await button(page, 'Done').click();
  return link;
};

/** Has a phone sync as it does when its network comes back. */
export const reconnect = (page) => page.evaluate(() => globalThis.dispatchEvent(new Event('online')));

export const untilSent = async (page) => {
  await tab(page, 'Family').click();
  await sees(page, /^Up to date$/);
};
