import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nat, noBias, sample } from 'fast-check';
import { DAY } from '../../src/rules/days.js';
import { mayEdit } from '../../src/rules/roles.js';
import { deleteRecord } from '../../src/services/store/changes.js';
import { findStored } from '../../src/services/store/shelves.js';
import { sharedFamily, syncInTurn } from '../support/phones.js';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 8);
const FAULTS = [null, null, null, null, null, null, 'lostReply', 401, 403, 500];
const ACTIONS = [
  'log',
  'log',
  'edit',
  'edit',
  'edit',
  'delete',
  'sync',
  'sync',
  'sync',
  'syncInBackground',
  'restart',
];
const SERVER_ACTIONS = { 40: 'backUp', 70: 'restore', 100: 'restore' };

for (let seed = 1; seed <= SEEDS; seed += 1) {
  test(`three phones converge through faults, restarts and clocks a day apart (seed ${seed})`, async (t) => {
    const numbers = sample(noBias(nat()), { seed, numRuns: 3000 });
    const pick = (list) => list[numbers.pop() % list.length];
    const { host, owner, mia, leo, add } = await sharedFamily(t);
    const phones = [owner, await add('parent'), await add('caregiver')];
    let now = Date.parse('2027-05-04');
    phones.forEach((phone, index) => (phone.clock = () => now + (index - 1) * DAY));

    // Every version that a phone accepted. The latest of each record must be the one that all end with.
    const versions = new Map();
    const note = async (phone, id) => {
      const version = await phone.store.read((view) => findStored(view, 'entry', id));
      versions.set(id, [...(versions.get(id) ?? []), JSON.parse(JSON.stringify(version))]);
    };
    const changeOne = async (phone, change) => {
      const member = await phone.member();
      const known = [...versions.keys()].map((id) => phone.records('entry').find((entry) => entry.id === id));
      const entry = pick(known.filter((one) => one && mayEdit(member, one)));
      if (!entry) return;
      await change(entry);
      await note(phone, entry.id);
    };
    const background = [];
    let backup;
    const actions = {
      log: async (phone) => note(phone, (await phone.log({ childId: pick([mia, leo]).id })).id),
      edit: (phone) =>
        changeOne(phone, (entry) =>
          phone.log({
            ...entry,
            startAt: new Date(now - pick([0, DAY])).toISOString(),
            data: { amountMl: pick([30, 60, 90]) },
          }),
        ),
      delete: (phone) =>
        changeOne(phone, ({ id }) => phone.store.write((view) => deleteRecord(view, 'entry', id))),
      sync: async (phone) => (await phone.syncNow()) === 'signIn' && phone.sync.signInAgain().catch(() => {}),
      syncInBackground: (phone) => background.push(phone.syncNow()),
      restart: (phone) => Promise.all(background).then(phone.restart),
      backUp: () => Promise.all(background).then(async () => (backup = await host.backUp())),
      restore: () => Promise.all(background).then(() => host.restore(backup)),
    };

    const faults = Array.from({ length: 1000 }, () => pick(FAULTS));
    host.failure = () => faults.pop();
    for (let step = 0; step < 130; step += 1) {
      now += pick([0, 1, 60_000]);
      await actions[(seed % 2 && SERVER_ACTIONS[step]) || pick(ACTIONS)](pick(phones));
    }
    host.failure = () => {};
    await Promise.all(background);
    // A restore may have lost the tokens that were issued after the backup.
    for (const phone of phones) await phone.sync.signInAgain();
    await syncInTurn(...phones, ...phones, ...phones);

    for (const phone of [...phones, await add('parent')]) {
      assert.deepEqual(phone.sync.getStatus(), {
        state: 'upToDate',
        server: host.address,
        waiting: 0,
        refused: 0,
      });
      assert.deepEqual(phone.records('entry'), owner.records('entry'));
    }
    for (const [id, all] of versions) {
      const latest = all
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1);
      const kept = await owner.store.read((view) => findStored(view, 'entry', id));
      assert.equal(kept.updatedAt, latest);
      assert.ok(all.some((version) => JSON.stringify(version) === JSON.stringify(kept)));
    }
  });
}
