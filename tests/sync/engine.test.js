import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteRecord, saveEntry, writeUndoably } from '../../src/services/store/changes.js';
import { deleteChild } from '../../src/services/store/erase.js';
import { frontOfQueue } from '../../src/services/store/queue.js';
import { dismissRefused, refusedChanges, retryRefused } from '../../src/services/sync/refused.js';
import { addChild } from '../support/memoryStore.js';
import { newPhone, sharedFamily, syncInTurn } from '../support/phones.js';

const SEALED = new Uint8Array([9, 8, 7, 0, 255]);
const on = (route, fault) => (request) => request.url.startsWith(route) && fault;
const at = (time) => `2027-05-04T${time}:00.000Z`;

test('until sharing is on, there is nothing to sync', async () => {
  const phone = await newPhone();
  await phone.log({ childId: (await addChild(phone.store)).id });
  assert.deepEqual(await phone.sync.syncNow(), { state: 'off', server: null, waiting: 0, refused: 0 });
  assert.equal(await phone.sync.sealedPhoto('any'), null);
});

test('a bottle logged offline reaches a second member within one sync', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const other = await add('parent');
  await host.stop();
  const bottle = await owner.log({ childId: mia.id });
  assert.equal(await owner.syncNow(), 'offline');
  assert.equal(owner.sync.getStatus().waiting, 1);
  assert.equal((await owner.store.read(frontOfQueue))[0].attempts, 1);
  await host.start();
  assert.equal(await owner.syncNow(), 'upToDate');
  await other.syncNow();
  assert.deepEqual(await other.find('entry', bottle.id), bottle);
});

test('once started, a change is sent without being asked', async (t) => {
  const { owner, mia } = await sharedFamily(t);
  t.after(owner.sync.start());
  await owner.syncNow();
  const states = [];
  const done = new Promise((resolve) =>
    owner.sync.subscribe(({ state }) => states.push(state) && state === 'upToDate' && resolve()),
  );
  await owner.log({ childId: mia.id });
  await done;
  assert.deepEqual(states, ['syncing', 'upToDate']);
});

test('field case 19: a nap ended on two phones is one nap, with the later end', async (t) => {
  const { owner, mia, add } = await sharedFamily(t);
  const sitter = await add('caregiver');
  owner.clock = () => Date.parse(at('10:00'));
  const nap = await owner.log({ childId: mia.id, type: 'sleep', data: {} });
  await syncInTurn(owner, sitter);
  for (const [phone, endAt] of [
    [owner, at('10:40')],
    [sitter, at('10:43')],
  ]) {
    phone.clock = () => Date.parse(endAt);
    await phone.save('entry', { ...nap, endAt });
  }
  await syncInTurn(owner, sitter, owner);
  for (const phone of [owner, sitter])
    assert.deepEqual(
      phone.records('entry').map(({ endAt }) => endAt),
      [at('10:43')],
    );
});

test('field case 20: a push whose reply is lost makes one entry', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  await owner.log({ childId: mia.id });
  host.failure = on('/sync/push', 'lostReply');
  assert.equal(await owner.syncNow(), 'failed');
  host.failure = () => {};
  assert.equal(await owner.syncNow(), 'upToDate');
  assert.equal((await add('parent')).records('entry').length, 1);
});

test('an edit made during a push is sent too', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const bottle = await owner.log({ childId: mia.id });
  host.failure = async ({ url }) => {
    if (url !== '/sync/push') return;
    host.failure = () => {};
    await owner.save('entry', { ...bottle, data: { amountMl: 60 } });
  };
  await owner.syncNow();
  assert.equal((await (await add('parent')).find('entry', bottle.id)).data.amountMl, 60);
});

test('a 401 asks to sign in and a bare 403 is a failure; both keep everything', async (t) => {
  const { host, owner, mia } = await sharedFamily(t);
  await owner.log({ childId: mia.id });
  const { token } = JSON.parse(owner.keys.get('account'));
  host.failure = () => 403;
  assert.equal(await owner.syncNow(), 'failed');
  host.failure = ({ headers }) => headers.authorization?.endsWith(token) && 401;
  assert.equal(await owner.syncNow(), 'signIn');
  assert.deepEqual([owner.sync.getStatus().waiting, owner.records('entry').length], [1, 1]);
  await owner.sync.signInAgain();
  assert.equal(await owner.syncNow(), 'upToDate');
});

test('a refused change blocks nothing, is kept with its reason, and can be retried or dismissed', async (t) => {
  const { owner, mia, add } = await sharedFamily(t);
  const bottle = await owner.log({ childId: mia.id });
  await owner.syncNow();
  const other = await add('parent');
  const { id: memberId } = await other.member();
  await other.save('entry', { ...bottle, data: { amountMl: 60 } });
  await other.log({ childId: mia.id });
  const note = await other.log({ childId: mia.id, type: 'note', data: { text: 'Hello' } });
  await owner.sync.changeAccess(memberId, { role: 'relative' });
  await syncInTurn(other, owner);
  assert.ok(await owner.find('entry', note.id));
  assert.deepEqual(await other.find('entry', bottle.id), bottle);

  const [edit, addition] = await other.store.read(refusedChanges);
  assert.match(edit.reason, /only what you logged/);
  assert.match(addition.reason, /cannot log bottles/);
  await assert.rejects(
    other.store.write((view) => retryRefused(view, edit)),
    /only what you logged/,
  );
  await other.store.write((view) => dismissRefused(view, addition));
  await owner.sync.changeAccess(memberId, { role: 'parent' });
  await other.syncNow();
  await other.store.write((view) => retryRefused(view, edit));
  await syncInTurn(other, owner);
  assert.equal(other.sync.getStatus().refused, 0);
  assert.equal((await owner.find('entry', bottle.id)).data.amountMl, 60);
});

test('a refused deletion of a child brings the child’s record back', async (t) => {
  const { owner, mia, add } = await sharedFamily(t);
  await owner.log({ childId: mia.id });
  await owner.syncNow();
  const other = await add('parent');
  await deleteChild(other.store, other.photoFiles, mia.id);
  await owner.sync.changeAccess((await other.member()).id, { role: 'caregiver' });
  assert.equal(await other.syncNow(), 'upToDate');
  for (const entity of ['child', 'entry']) assert.deepEqual(other.records(entity), owner.records(entity));
});

test('a photo stays queued until its bytes are in, downloads once, and survives Undo', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const gran = await add('relative');
  const photo = await gran.addPhoto(mia.id, new Uint8Array([1, ...SEALED]).subarray(1));
  host.failure = ({ method }) => method === 'PUT' && 500;
  await syncInTurn(gran, owner);
  assert.equal(gran.sync.getStatus().waiting, 1);
  assert.equal(await owner.sync.sealedPhoto(photo.id), null);
  host.failure = () => {};
  await gran.syncNow();
  assert.deepEqual(await owner.sync.sealedPhoto(photo.id), SEALED);
  assert.ok(owner.files.has(photo.id));

  const { undo } = await writeUndoably(gran.store, (view) => deleteRecord(view, 'photo', photo.id));
  await syncInTurn(gran, owner);
  assert.equal(owner.files.size, 0);
  await undo();
  await syncInTurn(gran, owner);
  assert.deepEqual(await owner.sync.sealedPhoto(photo.id), SEALED);
});

test('a reply that arrives after “Delete all data” brings nothing back', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const other = await add('parent');
  await owner.log({ childId: mia.id });
  await owner.syncNow();
  host.failure = other.wipe;
  assert.equal(await other.syncNow(), 'off');
  assert.ok(!other.dump().includes(mia.id));
});

test('a long record moves in small writes, and an idle sync writes nothing', async (t) => {
  const { owner, mia, add } = await sharedFamily(t);
  const bottle = (hour) => ({
    childId: mia.id,
    type: 'bottle',
    startAt: new Date(hour * 3_600_000).toISOString(),
    data: { amountMl: 90 },
  });
  await owner.store.write((view) => Array.from({ length: 1500 }, (_, hour) => saveEntry(view, bottle(hour))));
  const other = await add('parent');
  const writes = [];
  for (const { storage } of [owner, other]) {
    storage.before = (name, pairs) => name === 'setMany' && writes.push(Object.keys(pairs).length);
  }
  await syncInTurn(owner, other);
  assert.equal(other.records('entry').length, 1500);
  assert.ok(Math.max(...writes) <= 500);
  writes.length = 0;
  await syncInTurn(owner, other);
  assert.deepEqual(writes, []);
});
