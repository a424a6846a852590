import assert from 'node:assert/strict';
import { createDecipheriv } from 'node:crypto';
import { test } from 'node:test';
import {
  button,
  chooseFile,
  entryRows,
  field,
  onboard,
  sees,
  setUpPhones,
  snapshot,
  storedIn,
  tab,
} from '../support/browser.js';
import { drawJpeg } from '../support/pictures.js';

const openPhone = setUpPhones();

const openForm = async () => {
  const page = await onboard(await openPhone(), { also: ['Photo'] });
  await button(page, 'Log photo').click();
  return page;
};

const addPhoto = async () => {
  const page = await openForm();
  await chooseFile(page, 'Photo library', await drawJpeg(page));
  await page.getByRole('img', { name: 'Photo' }).first().waitFor();
  await field(page, 'Caption').fill('At the park');
  await button(page, 'Save').click();
  await snapshot(page).waitFor();
  return page;
};

const storedPhotos = async (page) =>
  Object.values(await storedIn(page, 'care-photos')).map((bytes) => Buffer.from(bytes));

test('acceptance 10: a stored photo is not a readable image', async () => {
  const page = await addPhoto();
  const [sealed, ...others] = await storedPhotos(page);
  assert.deepEqual(others, []);
  assert.equal(sealed.includes('JFIF'), false);
  await assert.rejects(
    page.evaluate((bytes) => createImageBitmap(new Blob([Uint8Array.from(bytes)])), [...sealed]),
  );
  assert.doesNotMatch(JSON.stringify(await storedIn(page, 'care-record')), /data:image|blob:|\/9j\//);

  const key = Buffer.from((await storedIn(page, 'care-keys')).photoKey, 'hex');
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(1, 13)).setAuthTag(
    sealed.subarray(-16),
  );
  const jpeg = Buffer.concat([decipher.update(sealed.subarray(13, -16)), decipher.final()]);
  assert.deepEqual([jpeg.includes('JFIF'), jpeg.includes('GPS 51')], [true, false]);

  await page.reload();
  await button(page, 'Story').click();
  await button(page, 'Approve').click();
  await button(page, 'Memories').click();
  const shown = page.locator('img[alt="At the park"]');
  assert.equal(await shown.evaluate((image) => image.decode().then(() => image.naturalWidth)), 1600);
});

test('deleting a photo erases its file, and Undo brings it back', async () => {
  const page = await addPhoto();
  await tab(page, 'Timeline').click();
  await entryRows(page).click();
  await button(page, 'Delete').click();
  await sees(page, 'photo deleted');
  assert.deepEqual(await storedPhotos(page), []);
  await button(page, 'Undo').click();
  await entryRows(page).locator('img').waitFor({ state: 'attached' });
  assert.equal((await storedPhotos(page)).length, 1);
});

test('a file that is no picture gets a message, and nothing is saved without one', async () => {
  const page = await openForm();
  await button(page, 'Save').click();
  await sees(page, 'Take or choose a photo.');
  await chooseFile(page, 'Photo library', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('hello'),
  });
  await sees(page, 'not a picture');
});
