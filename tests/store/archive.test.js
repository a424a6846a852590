import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fflate from 'fflate';
import { DAY, toIso } from '../../src/rules/days.js';
import { ENTITIES } from '../../src/rules/records.js';
import { restoreArchive } from '../../src/services/archive/restoreArchive.js';
import { writeArchive } from '../../src/services/archive/writeArchive.js';
import { zipReader, zipWriter } from '../../src/services/archive/zip.js';
import { saveEntry, saveSettings } from '../../src/services/store/changes.js';
import { abandonRestore, finishErasing } from '../../src/services/store/erase.js';
import { KEYS, draftKey, entryShelf } from '../../src/services/store/layout.js';
import { latestEntry, settingsOf } from '../../src/services/store/queries.js';
import { addChild } from '../support/memoryStore.js';
import { newHost, newPhone, sharedFamily, syncInTurn } from '../support/phones.js';

const AT = '2027-05-04T10:00:00.000Z';
const KEPT = ENTITIES.filter((entity) => entity !== 'family' && entity !== 'member');
// A photo may hold, by chance, the bytes that begin and end a file in a zip.
const JPEG = new Uint8Array([0xff, 0xd8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 5, 6, 0xff, 0xd9]);

const exportOf = async ({ store, files }, options) => {
  const chunks = [];
  const openPhoto = async (id) => files.get(id) ?? null;
  await writeArchive({ store, fflate, openPhoto, write: (bytes) => chunks.push(bytes), ...options });
  return new Uint8Array(Buffer.concat(chunks));
};
const sourceOf = (zip) => ({ size: zip.length, read: async (at, length) => zip.slice(at, at + length) });
const restore = ({ store, photoFiles }, zip, options) =>
  restoreArchive({
    store,
    fflate,
    source: sourceOf(zip),
    photoFiles,
    keepPhoto: photoFiles.write,
    ...options,
  });

const contentsOf = (phone) => ({
  records: KEPT.map((entity) => phone.records(entity).map(({ familyId, ...record }) => record)),
  photos: [...phone.files].sort(),
});
const jsonIn = (zip, name) => JSON.parse(fflate.strFromU8(fflate.unzipSync(zip)[name]));
const rewritten = (zip, name, change) =>
  fflate.zipSync({
    ...fflate.unzipSync(zip),
    [name]: fflate.strToU8(JSON.stringify(change(jsonIn(zip, name)))),
  });

/** A phone with one record of every kind. */
const fullPhone = async () => {
  const phone = await newPhone();
  const { id: childId } = await addChild(phone.store, { name: 'Zoë 👶' });
  await addChild(phone.store, { name: 'Leo', archived: true });
  const entry = await phone.log({ childId, startAt: AT });
  await phone.addPhoto(childId, JPEG);
  const approval = { status: 'approved', approvedBy: entry.authorId, approvedAt: AT };
  const story = { childId, kind: 'today', date: '2027-05-04', text: 'Probably an ear infection.' };
  await phone.save('story', { ...story, ...approval });
  await phone.save('milestone', { childId, templateKey: 'smiles', ageBandMonths: 2 });
  await phone.save('goal', { childId, title: 'Sit', status: 'active', evidenceIds: [entry.id] });
  const visit = await phone.save('visit', { childId, kind: 'therapy', at: AT });
  await phone.save('visitPack', { visitId: visit.id, observationEntryIds: [], questions: [] });
  await phone.save('scanImport', {
    childId,
    sourceKind: 'photo',
    rawText: '',
    candidates: [],
    importedAt: AT,
  });
  await phone.store.write((view) => {
    saveSettings(view, { units: 'imperial' });
    view.set(draftKey(childId, '2027-05-04', 'evening'), { status: 'draft', text: 'A private draft' });
  });
  return { phone, childId, entry };
};

test('an export restores to the same records, photos, units and author', async () => {
  const [{ phone, childId, entry }, fresh] = [await fullPhone(), await newPhone()];
  await restore(fresh, await exportOf(phone));
  await fresh.restart();
  assert.deepEqual(contentsOf(fresh), contentsOf(phone));
  assert.deepEqual(await fresh.store.read((view) => latestEntry(view, childId, 'bottle')), entry);
  assert.equal((await fresh.store.read(settingsOf)).units, 'imperial');
  assert.equal((await fresh.member()).id, entry.authorId);
});

test('an export is a plain zip with no draft in it, and can be restored after being zipped anew', async () => {
  const [{ phone }, fresh] = [await fullPhone(), await newPhone()];
  const files = fflate.unzipSync(await exportOf(phone));
  assert.deepEqual(files[`photos/${[...phone.files.keys()][0]}.jpg`], JPEG);
  assert.ok(!Buffer.concat(Object.values(files)).includes('A private draft'));
  await restore(fresh, fflate.zipSync(files));
  assert.deepEqual(contentsOf(fresh), contentsOf(phone));
});

test('the export of the first release opens whole', async () => {
  const [zip, phone] = [new Uint8Array(readFileSync('tests/fixtures/export-1.zip')), await newPhone()];
  const manifest = await restore(phone, zip);
  assert.deepEqual(
    manifest.records.map(({ entity }) => entity),
    ENTITIES,
  );
  for (const { entity, file } of manifest.records.filter((part) => KEPT.includes(part.entity))) {
    for (const record of jsonIn(zip, file)) {
      assert.deepEqual({ ...(await phone.find(entity, record.id)), familyId: 0 }, { ...record, familyId: 0 });
    }
  }
  assert.equal(phone.files.size, 1);
});

test('a shared record restores with its authors’ names, and can be shared anew', async (t) => {
  const { owner, mia, add } = await sharedFamily(t);
  const sitter = await add('caregiver', [mia.id]);
  const entry = await sitter.log({ childId: mia.id });
  await owner.addPhoto(mia.id, JPEG);
  await syncInTurn(sitter, owner);
  await assert.rejects(exportOf(sitter), /Only a parent/);
  const zip = await exportOf(owner);
  const text = Buffer.concat(Object.values(fflate.unzipSync(zip))).toString();
  const { credential, token } = JSON.parse(owner.keys.get('account'));
  for (const secret of [credential, token, owner.keys.get('photoKey')]) assert.ok(!text.includes(secret));

  const [fresh, partner] = [await newPhone(), await newPhone()];
  await restore(fresh, zip);
  assert.equal((await fresh.member()).role, 'parent');
  assert.equal((await fresh.find('member', entry.authorId)).displayName, 'caregiver');
  await fresh.sync.turnOn({ server: (await newHost(t)).address, displayName: 'Ana' });
  await partner.sync.join((await fresh.sync.invite({ displayName: 'Ben', role: 'parent' })).link);
  await syncInTurn(fresh, partner);
  assert.deepEqual(contentsOf(partner).records, contentsOf(owner).records);
  assert.deepEqual(await partner.sync.sealedPhoto([...owner.files.keys()][0]), JPEG);
});

test('a zip cut short anywhere is refused, and changes nothing', async () => {
  const [zip, fresh] = [await exportOf((await fullPhone()).phone), await newPhone()];
  const before = fresh.dump();
  for (let length = 0; length < zip.length; length += 7) {
    await assert.rejects(restore(fresh, zip.slice(0, length)), /damaged/);
  }
  assert.equal(fresh.dump(), before);
});

test('a changed byte is refused, unless it touches no contents', async () => {
  const { phone } = await fullPhone();
  const zip = await exportOf(phone);
  for (let at = 0; at < zip.length; at += 3) {
    const [fresh, changed] = [await newPhone(), zip.with(at, zip[at] ^ 0x55)];
    const before = fresh.dump();
    await restore(fresh, changed).then(
      () => assert.deepEqual(contentsOf(fresh), contentsOf(phone)),
      (error) => assert.deepEqual([error.name, fresh.dump(), fresh.files.size], ['Refusal', before, 0]),
    );
  }
});

test('a sound zip with wrong contents is refused', async () => {
  const [{ phone }, fresh] = [await fullPhone(), await newPhone()];
  const [zip, before] = [await exportOf(phone), fresh.dump()];
  const withEntry = (changes) =>
    rewritten(zip, 'records/entry-0001.json', ([one]) => [{ ...one, ...changes }]);
  const withManifest = (changes) => rewritten(zip, 'manifest.json', (old) => ({ ...old, ...changes }));
  await assert.rejects(restore(fresh, withEntry({ data: { amountMl: 900 } })), /damaged/);
  await assert.rejects(restore(fresh, withEntry({ childId: 'nobody' })), /damaged/);
  await assert.rejects(restore(fresh, withManifest({ photos: ['../elsewhere'] })), /damaged/);
  await assert.rejects(restore(fresh, withManifest({ version: 2 })), /newer version/);
  await assert.rejects(restore(fresh, fflate.zipSync({ 'other.txt': JPEG })), /not an export/);
  await assert.rejects(restore(phone, zip), /already holds a record/);
  assert.equal(fresh.dump(), before);
});

test('a restore cut off at any write shows nothing, is erased at launch, and can be repeated', async () => {
  const { phone } = await fullPhone();
  const zip = await exportOf(phone);
  for (let allowed = 0, finished = false; !finished; allowed += 1) {
    const fresh = await newPhone();
    const empty = contentsOf(fresh);
    let writes = 0;
    fresh.storage.before = (call) => call === 'setMany' && writes++ >= allowed && assert.fail('Power lost');
    finished = await restore(fresh, zip).catch(() => false);
    fresh.storage.before = () => {};
    await fresh.restart();
    if (!finished) {
      assert.deepEqual(fresh.records('child'), []);
      await fresh.store.write(abandonRestore);
      await finishErasing(fresh.store, fresh.photoFiles);
      assert.deepEqual(contentsOf(fresh), empty);
      assert.equal(await fresh.store.read((view) => view.get(KEYS.queue)?.size ?? 0), 0);
      await restore(fresh, zip);
    }
    assert.deepEqual(contentsOf(fresh), contentsOf(phone));
  }
});

test('missing photos and unreadable values are named, and the rest still restores', async () => {
  const [{ phone, childId, entry }, fresh] = [await fullPhone(), await newPhone()];
  const photoIds = [...phone.files.keys()];
  phone.files.clear();
  phone.storage.values.set(entryShelf(childId, '2027-05-01'), '[{"cut');
  const odd = '{"id":"odd","type":"note","startAt":"2027-05-02T10:00:00Z","data":{}}';
  phone.storage.values.set(entryShelf(childId, '2027-05-02'), `[${odd}]`);
  const zip = await exportOf(phone);
  const { missingPhotos, damaged } = await restore(fresh, zip);
  assert.deepEqual(missingPhotos, photoIds);
  assert.deepEqual(damaged.map((name) => jsonIn(zip, name).raw).sort(), ['[{"cut', odd]);
  assert.deepEqual(fresh.records('entry'), [entry]);
});

test('a long record moves in small pieces, and an entry moved meanwhile is not lost', async () => {
  const [phone, fresh] = [await newPhone(), await newPhone()];
  const { id: childId } = await addChild(phone.store);
  for (let day = 0; day < 200; day += 1) {
    const entry = { childId, type: 'note', startAt: toIso(Date.parse(AT) - day * DAY) };
    await phone.store.write((view) => {
      for (let i = 0; i < 25; i += 1) saveEntry(view, { ...entry, data: { text: `${day} ${i}` } });
    });
  }
  for (let i = 0; i < 20; i += 1) await phone.addPhoto(childId, new Uint8Array(randomBytes(100_000)));
  let moving = await phone.store.read((view) => latestEntry(view, childId, 'note'));
  const onProgress = async () => {
    if (moving) await phone.log({ ...moving, startAt: '2020-01-01T00:00:00Z' });
    moving = null;
  };
  const zip = await exportOf(phone, { onProgress });
  const source = sourceOf(zip);
  const read = (at, length) => (assert.ok(length <= 100_000), source.read(at, length));
  await restore(fresh, zip, { source: { ...source, read } });
  assert.deepEqual(contentsOf(fresh), contentsOf(phone));
});

test('a zip with more files than the old zip format can count is read', async () => {
  const chunks = [];
  const zip = zipWriter(fflate, (bytes) => chunks.push(bytes));
  const last = randomUUID();
  for (let i = 0; i < 66_000; i += 1) await zip.add(`${i}`, JPEG, { compress: false });
  await zip.add(last, JPEG, { compress: true });
  await zip.end();
  const read = await zipReader(fflate, sourceOf(new Uint8Array(Buffer.concat(chunks))));
  assert.deepEqual(await read(last), JPEG);
});
