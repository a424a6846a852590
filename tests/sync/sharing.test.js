import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteRecord } from '../../src/services/store/changes.js';
import { deleteChild, finishErasing, markForErasing } from '../../src/services/store/erase.js';
import { draftKey } from '../../src/services/store/layout.js';
import { isOwner } from '../../src/services/sync/link.js';
import { addChild } from '../support/memoryStore.js';
import { newHost, newPhone, sharedFamily, syncInTurn } from '../support/phones.js';
import { sample } from '../support/protocol.js';

const SEALED = new Uint8Array([1, 2, 3]);

/** Gives a child one of everything, and gives the ids. */
const fill = async (phone, childId) => {
  const records = [
    await phone.log({ childId }),
    await phone.log({ childId }),
    await phone.addPhoto(childId, SEALED),
  ];
  for (const entity of ['story', 'milestone', 'goal', 'scanImport', 'visit']) {
    records.push(await phone.save(entity, sample(entity, { childId })));
  }
  records.push(await phone.save('visitPack', sample('visitPack', { visitId: records.at(-1).id })));
  await phone.store.write((view) => {
    deleteRecord(view, 'entry', records[0].id);
    view.set(draftKey(childId, '2027-05-04', 'today'), { text: 'A private draft' });
  });
  return records.map(({ id }) => id);
};

const traces = (phone, ids) => ids.filter((id) => phone.dump().includes(id) || phone.files.has(id));

const assertPurged = (phone, ids) => {
  assert.deepEqual(traces(phone, ids), []);
  assert.deepEqual([phone.keys.size, phone.files.size, phone.sync.getStatus().server], [0, 0, null]);
};

test('members share the photo key, which the server never sees; nor does it see drafts', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  await fill(owner, mia.id);
  await owner.syncNow();
  const sitter = await add('caregiver', [mia.id]);
  const photoKey = owner.keys.get('photoKey');
  assert.match(photoKey, /^[0-9a-f]{64}$/);
  assert.equal(sitter.keys.get('photoKey'), photoKey);
  const heard = JSON.stringify(host.requests.map(({ url, headers, body }) => [url, headers, body]));
  assert.ok(!heard.includes(photoKey) && !heard.includes('A private draft'));
  assert.deepEqual([await owner.store.read(isOwner), await sitter.store.read(isOwner)], [true, false]);
  await assert.rejects(sitter.save('story', sample('story', { childId: mia.id })), /Only a parent/);
});

test('a removed member’s phone holds no record, photo or key after its next sync', async (t) => {
  const { owner, mia, add } = await sharedFamily(t);
  const ids = await fill(owner, mia.id);
  await owner.syncNow();
  const sitter = await add('caregiver');
  await sitter.sync.sealedPhoto(ids[2]);
  const { id } = await sitter.member();
  assert.ok((await owner.sync.lastSynced())[id]);
  await owner.sync.removeMember(id);
  assert.equal(await sitter.syncNow(), 'removed');
  assertPurged(sitter, [mia.id, ...ids]);
});

test('leaving and erasing the family wipe a phone only once the server has agreed', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const [gran, sitter] = [await add('relative'), await add('caregiver')];
  host.failure = () => 'lostReply';
  await assert.rejects(gran.sync.leave());
  assert.ok(await gran.find('child', mia.id));
  host.failure = () => {};
  await gran.sync.leave();
  await assert.rejects(sitter.sync.eraseFamily(), /Only the owner/);
  await owner.sync.eraseFamily();
  await sitter.syncNow();
  for (const phone of [gran, owner, sitter]) assertPurged(phone, [mia.id]);
});

test('narrowed access drops what may not be seen, and widened access brings it back', async (t) => {
  const { owner, mia, leo, add } = await sharedFamily(t);
  const [hers, his] = [await fill(owner, mia.id), await fill(owner, leo.id)];
  await owner.syncNow();
  const other = await add('parent');
  await other.sync.sealedPhoto(his[2]);
  const { id } = await other.member();
  await assert.rejects(
    owner.sync.changeAccess(id, { role: 'caregiver', childIds: [] }),
    /at least one child/,
  );
  await owner.sync.changeAccess(id, { role: 'caregiver', childIds: [mia.id] });
  await other.syncNow();
  assert.deepEqual(traces(other, [leo.id, ...hers, ...his]), hers.slice(0, 4));
  await owner.sync.changeAccess(id, { role: 'parent' });
  await syncInTurn(other, owner);
  assert.deepEqual(other.records(''), owner.records(''));
});

test('deleting a child erases it on every phone, and spares the other child', async (t) => {
  const { owner, mia, leo, add } = await sharedFamily(t);
  const [hers, his] = [await fill(owner, mia.id), await fill(owner, leo.id)];
  await owner.syncNow();
  const other = await add('parent');
  await other.sync.sealedPhoto(hers[2]);
  hers.push((await other.log({ childId: mia.id })).id);
  await other.save('child', { ...mia, name: 'Mia Rose' });
  await deleteChild(owner.store, owner.photoFiles, mia.id);
  await syncInTurn(owner, other, owner);
  for (const phone of [owner, other]) {
    assert.deepEqual(traces(phone, ['Mia', ...hers, ...his]), his);
    assert.deepEqual(
      [...phone.storage.values.keys()].filter((key) => key.includes(mia.id)),
      [`id/child/${mia.id}`],
    );
    assert.deepEqual([phone.sync.getStatus().state, phone.sync.getStatus().refused], ['upToDate', 0]);
  }
});

test('an erase cut off at any write finishes at the next launch', async () => {
  for (let writes = 1, cutOff = true; cutOff; writes += 1) {
    const phone = await newPhone();
    const child = await addChild(phone.store);
    const ids = await fill(phone, child.id);
    let left = writes;
    phone.storage.before = (name) => assert.ok(name !== 'setMany' || left-- > 0);
    await phone.store.write((view) => markForErasing(view, child.id));
    cutOff = await finishErasing(phone.store, phone.photoFiles).then(
      () => false,
      () => true,
    );
    const calls = [];
    phone.storage.before = (name) => calls.push(name);
    await phone.restart();
    await finishErasing(phone.store, phone.photoFiles);
    assert.deepEqual(traces(phone, [child.id, ...ids]), []);
    assert.equal(calls.includes('getAllKeys'), cutOff);
  }
});

test('joining never merges or drops a record that is on the phone, and keeps the invite good', async (t) => {
  const { host, owner } = await sharedFamily(t);
  const { appLink } = await owner.sync.invite({ displayName: 'Sam', role: 'parent' });
  const phone = await newPhone();
  await addChild(phone.store);
  const before = phone.dump();
  await assert.rejects(phone.sync.join(appLink), ({ details }) => details.hasRecord);
  await assert.rejects(
    phone.sync.restore(await owner.sync.recoveryCode()),
    ({ details }) => details.hasRecord,
  );
  assert.equal(phone.dump(), before);

  await phone.wipe();
  host.failure = ({ url }) => url.endsWith('/accept') && 'lostReply';
  await assert.rejects(phone.sync.join(appLink));
  host.failure = () => {};
  await phone.sync.join(`Join us: ${appLink}.`);
  await syncInTurn(phone, owner);
  assert.deepEqual(phone.records(''), owner.records(''));
  await assert.rejects((await newPhone()).sync.join(appLink), /wrong, used or expired/);
});

test('a recovery code restores the account and the key on a new phone', async (t) => {
  const { owner } = await sharedFamily(t);
  const [phone, code] = [await newPhone(), await owner.sync.recoveryCode()];
  await assert.rejects(phone.sync.restore(code.replace(/^\w+/, '0'.repeat(32))), /does not know/);
  await phone.sync.restore(code);
  await phone.syncNow();
  assert.deepEqual(phone.records(''), owner.records(''));
  assert.equal(phone.keys.get('photoKey'), owner.keys.get('photoKey'));
  assert.ok(await phone.store.read(isOwner));
});

test('a credential that one server has heard is never sent to another', async (t) => {
  const [first, second, phone] = [await newHost(t), await newHost(t), await newPhone()];
  first.failure = ({ url }) => url === '/families' && 500;
  await assert.rejects(phone.sync.turnOn({ server: first.address, displayName: 'Ana' }));
  await phone.sync.turnOn({ server: second.address, displayName: 'Ana' });
  assert.notEqual(second.requests[0].body.credential, first.requests[0].body.credential);
});
