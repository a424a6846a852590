// Phones with the real store and sync engine, and a real server on loopback for them to talk to.
import { randomBytes } from 'node:crypto';
import { buildServer } from '../../server/buildServer.js';
import { saveEntry, saveRecord } from '../../src/services/store/changes.js';
import { openRecord } from '../../src/services/store/openRecord.js';
import { currentMember } from '../../src/services/store/queries.js';
import { findRecord } from '../../src/services/store/shelves.js';
import { createSync } from '../../src/services/sync/createSync.js';
import { newDatabase } from './databases.js';
import { addChild, memoryStorage, openStore } from './memoryStore.js';

/** `restart()` launches the app again on the same storage. Set `clock` to change the phone's time. */
export const newPhone = async () => {
  const [storage, keys, files] = [memoryStorage(), new Map(), new Map()];
  const phone = { storage, keys, files, clock: Date.now };
  const secrets = {
    get: async (name) => keys.get(name) ?? null,
    set: async (name, text) => keys.set(name, text),
    remove: async (name) => keys.delete(name),
  };
  phone.photoFiles = {
    read: async (id) => files.get(id) ?? null,
    write: async (id, bytes) => files.set(id, bytes),
    remove: async (id) => files.delete(id),
    clear: async () => files.clear(),
  };
  phone.wipe = async () => {
    await phone.store.clear();
    [keys, files].forEach((map) => map.clear());
    await openRecord(phone.store);
  };
  phone.restart = async () => {
    phone.store = await openStore(storage, { clock: () => phone.clock() });
    phone.sync = createSync({ ...phone, secrets, randomHex: (size) => randomBytes(size).toString('hex') });
  };
  phone.syncNow = async () => (await phone.sync.syncNow()).state;
  phone.member = () => phone.store.read(currentMember);
  phone.find = (entity, id) => phone.store.read((view) => findRecord(view, entity, id));
  phone.save = (entity, record) => phone.store.write((view) => saveRecord(view, entity, record));
  phone.log = (entry) =>
    phone.store.write((view) =>
      saveEntry(view, { type: 'bottle', startAt: view.now, data: { amountMl: 120 }, ...entry }),
    );
  phone.addPhoto = async (childId, bytes) => {
    const id = randomBytes(8).toString('hex');
    files.set(id, bytes);
    const authorId = (await phone.member()).id;
    return phone.save('photo', { id, childId, remoteKey: id, takenAt: new Date().toISOString(), authorId });
  };
  phone.records = (entity) =>
    [...storage.values]
      .filter(([key]) => key.startsWith(`shelf/${entity}`))
      .flatMap(([, value]) => JSON.parse(value) ?? [])
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  phone.dump = () => JSON.stringify([...storage.values]);
  await phone.restart();
  return phone;
};

/** Set `failure` to make requests fail. `restore()` with no backup starts from an empty database. */
export const newHost = async (t) => {
  const host = { failure: () => {}, requests: [] };
  let [server, database, port] = [null, await newDatabase(), 0];
  const failure = (request) => {
    host.requests.push(request);
    return host.failure(request);
  };
  host.start = async () => {
    server = await buildServer({ database, failure });
    // A connection kept open would fail the first request after each restart.
    server.server.maxRequestsPerSocket = 1;
    host.address = await server.listen({ host: '127.0.0.1', port });
    port = server.server.address().port;
  };
  host.stop = () => server.close();
  host.backUp = async () => {
    await host.stop();
    const backup = await newDatabase(database);
    await host.start();
    return backup;
  };
  host.restore = async (backup) => {
    await host.stop();
    database = await newDatabase(backup);
    await host.start();
  };
  await host.start();
  t.after(host.stop);
  return host;
};

/** An owner who shares two children. `add(role, childIds)` gives a new phone that has joined and synced. */
export const sharedFamily = async (t) => {
  const [host, owner] = [await newHost(t), await newPhone()];
  const [mia, leo] = [await addChild(owner.store), await addChild(owner.store, { name: 'Leo' })];
  await owner.sync.turnOn({ server: host.address, displayName: 'Ana' });
  await owner.syncNow();
  const add = async (role, childIds) => {
    const phone = await newPhone();
    await phone.sync.join((await owner.sync.invite({ displayName: role, role, childIds })).link);
    await phone.syncNow();
    return phone;
  };
  return { host, owner, mia, leo, add };
};

export const syncInTurn = async (...phones) => {
  for (const phone of phones) await phone.syncNow();
};
