import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteRecord } from '../../src/services/store/changes.js';
import { deleteChild } from '../../src/services/store/erase.js';
import { addChild } from '../support/memoryStore.js';
import { sharedFamily, syncInTurn } from '../support/phones.js';
import { sample } from '../support/protocol.js';

const SEALED = new Uint8Array([4, 5, 6]);

test('restoring yesterday’s database loses nothing that a phone still has', async (t) => {
  const { host, owner, mia, leo, add } = await sharedFamily(t);
  const [sitter, gran] = [await add('caregiver'), await add('relative')];
  const [edited, deleted] = [await owner.log({ childId: mia.id }), await owner.log({ childId: mia.id })];
  await owner.syncNow();
  const yesterday = await host.backUp();

  const baby = await addChild(owner.store, { name: 'Zoe' });
  await owner.save('entry', { ...edited, data: { amountMl: 60 } });
  await owner.store.write((view) => deleteRecord(view, 'entry', deleted.id));
  const visit = await owner.save('visit', sample('visit', { childId: baby.id }));
  await owner.save('visitPack', sample('visitPack', { visitId: visit.id }));
  const photo = await owner.addPhoto(mia.id, SEALED);
  await deleteChild(owner.store, owner.photoFiles, leo.id);
  await owner.sync.removeMember((await gran.member()).id);
  await syncInTurn(owner, sitter);
  await sitter.log({ childId: baby.id });
  await sitter.syncNow();
  const entries = sitter.records('entry');

  await host.restore(yesterday);
  await sitter.syncNow();
  assert.deepEqual(sitter.records('entry'), entries);
  await syncInTurn(owner, sitter, owner);
  const fresh = await add('parent');
  assert.deepEqual(fresh.records('entry'), entries);
  for (const entity of ['child', 'visit']) assert.deepEqual(fresh.records(entity), owner.records(entity));
  assert.deepEqual([fresh.records('child').length, fresh.records('visit').length], [2, 2]);
  assert.deepEqual(await fresh.sync.sealedPhoto(photo.id), SEALED);
  assert.equal(await gran.syncNow(), 'removed');
  assert.equal(owner.sync.getStatus().refused + sitter.sync.getStatus().refused, 0);
});

test('a push that was acknowledged, but lost before the next pull, is sent again', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const backup = await host.backUp();
  const bottle = await owner.log({ childId: mia.id });
  host.failure = ({ query }) => query.receipt && 500;
  assert.equal((await owner.sync.syncNow()).waiting, 0);
  host.failure = () => {};
  await host.restore(backup);
  await owner.syncNow();
  assert.ok(await (await add('parent')).find('entry', bottle.id));
});

test('after the whole database is lost, the owner founds the family again and others rejoin', async (t) => {
  const { host, owner, mia, add } = await sharedFamily(t);
  const sitter = await add('caregiver');
  await owner.log({ childId: mia.id });
  await sitter.log({ childId: mia.id });
  await syncInTurn(owner, sitter);
  await host.restore();
  for (const [phone, state] of [
    [sitter, 'notMember'],
    [owner, 'upToDate'],
  ]) {
    assert.equal(await phone.syncNow(), 'signIn');
    await phone.sync.signInAgain();
    assert.equal(await phone.syncNow(), state);
  }
  await sitter.sync.join((await owner.sync.invite({ displayName: 'Sam', role: 'caregiver' })).link);
  await syncInTurn(sitter, owner);
  assert.equal(owner.records('entry').length, 2);
  assert.deepEqual(sitter.records('entry'), owner.records('entry'));
});
