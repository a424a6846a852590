import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import {
  addChild,
  button,
  chooseFile,
  field,
  log,
  onboard,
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
  shownPhoto,
  storedRecords,
} from '../support/family.js';

const openPhone = setUpPhones();

const phoneWithRecord = async () => {
  const page = await onboard(await openPhone(), { also: ['Photo'] });
  await log(page, 'bottle', { Amount: '120' });
  await addPhoto(page);
  return page;
};

const exportZip = async (page) => {
  await tab(page, 'Settings').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  assert.equal(download.suggestedFilename(), 'child-care-2027-05-04.zip');
  return readFileSync(await download.path());
};

const chooseZip = (page, buffer) =>
  chooseFile(page, 'Choose an export', { name: 'export.zip', mimeType: 'application/zip', buffer });

/** The database is deleted from a page on which the app does not run. */
const restartWithout = async (page, database) => {
  const home = page.url();
  await page.goto(`${home}favicon.ico`);
  await page.evaluate(
    (name) => new Promise((resolve) => (indexedDB.deleteDatabase(name).onsuccess = () => resolve())),
    database,
  );
  await page.goto(home);
};

const openChild = async (page, name) => {
  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
};

const deleteChild = async (page, name) => {
  await openChild(page, name);
  await button(page, 'Delete child').click();
  await sees(page, `All of ${name}’s entries, photos`);
  await button(page, `Delete ${name}`).click();
  await sees(page, `${name}’s record is deleted`);
};

test('acceptance 12: Delete all data returns to onboarding with no records', async () => {
  const page = await phoneWithRecord();
  await tab(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  await sees(page, 'the whole record of Mia');
  await assertAccessibleDayAndNight(page);
  await button(page, 'Cancel').click();
  assert.equal((await storedRecords(page, 'entry')).length, 2);
  await deleteAll(page);
  await assertWiped(page, ['Mia']);
  await page.reload();
  await onboard(page, { name: 'Leo' });
  await tab(page, 'Timeline').click();
  assert.deepEqual(await storedRecords(page, 'entry'), []);
});

test('export, delete all and restore give back the same record and photos', async () => {
  const page = await phoneWithRecord();
  const contents = async () => ({
    photo: await shownPhoto(page),
    entries: (await storedRecords(page, 'entry')).sort((a, b) => a.type.localeCompare(b.type)),
    photos: await storedRecords(page, 'photo'),
  });
  const [before, oldKeys] = [await contents(), await storedIn(page, 'care-keys')];
  const zip = await exportZip(page);
  const jpeg = unzipSync(zip)[`photos/${before.photos[0].id}.jpg`];
  assert.equal(`data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`, before.photo);

  await deleteAll(page);
  await button(page, 'Restore').click();
  await chooseZip(page, zip.subarray(0, zip.length - 40));
  await sees(page, 'This file is damaged');
  await assertAccessibleDayAndNight(page);
  assert.deepEqual(await storedRecords(page, 'entry'), []);

  await chooseZip(page, zip);
  await sees(snapshot(page), '120 ml');
  assert.deepEqual(await contents(), before);
  const [sealed] = Object.values(await storedIn(page, 'care-photos'));
  assert.equal(Object.keys(sealed).length, jpeg.length + 29);
  assert.notDeepEqual(await storedIn(page, 'care-keys'), oldKeys);
});

test('an export says so when a photo could not be included', async () => {
  const page = await phoneWithRecord();
  await restartWithout(page, 'care-photos');
  await exportZip(page);
  await sees(page, 'without 1 photo');
});

test('keys and photos that outlive the record do not pass into a new one', async () => {
  const page = await phoneWithRecord();
  await restartWithout(page, 'care-record');
  await assertWiped(page, ['Mia']);
});

test('with every child archived, the tabs still lead to export and back to the child', async () => {
  const page = await phoneWithRecord();
  await openChild(page, 'Mia');
  await button(page, 'Archive').click();
  await button(page, 'Unarchive').waitFor();
  await assertAccessibleDayAndNight(page);
  await page.reload();
  for (const name of ['Timeline', 'Growth', 'Today']) {
    await tab(page, name).click();
    await sees(page, 'Every child is archived');
  }
  await exportZip(page);
  await openChild(page, 'Mia');
  await button(page, 'Unarchive').click();
  await button(page, 'Back').click();
  await tab(page, 'Today').click();
  await sees(snapshot(page), '120 ml');
});

test('deleting a child erases their records and photos, and nobody else’s', async () => {
  const page = await phoneWithRecord();
  await addChild(page, 'Leo');
  await log(page, 'bottle', { Amount: '90' });
  await deleteChild(page, 'Mia');
  assert.ok(!JSON.stringify(await storedIn(page, 'care-record')).includes('Mia'));
  assert.deepEqual(
    (await storedRecords(page, 'entry')).map(({ data }) => data.amountMl),
    [90],
  );
  assert.deepEqual(await storedIn(page, 'care-photos'), {});

  await deleteChild(page, 'Leo');
  await page.reload();
  await sees(page, 'Add a child to start logging');
  await addChild(page, 'Ada');
  await snapshot(page).waitFor();
});

test('screens that are open in another tab outlast their child and the whole record', async () => {
  const page = await phoneWithRecord();
  await addChild(page, 'Leo');
  const other = await page.context().newPage();
  await other.goto(page.url());
  await button(other, 'Log bottle').click();
  await field(other, 'Amount').fill('60');
  await deleteChild(page, 'Leo');
  await sees(other, 'A child is no longer here');
  await button(other, 'Back').click();
  await button(other, 'Story').click();
  await deleteAll(page);
  await assertWiped(other, ['Mia', 'Leo']);
});
