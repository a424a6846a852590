import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, dayRange, toIso, toMs } from '../../src/rules/days.js';
import { careToday } from '../../src/services/store/care.js';
import { saveEntry } from '../../src/services/store/changes.js';
import {
  KEYS,
  calendarKey,
  entryShelf,
  listShelf,
  locatorKey,
  queuePageKey,
} from '../../src/services/store/layout.js';
import { damageReports, mendStore } from '../../src/services/store/mend.js';
import { entriesBetween, latestEntry, visibleChildren } from '../../src/services/store/queries.js';
import { findRecord } from '../../src/services/store/shelves.js';
import { addChild, memoryStorage, openStore, queuedIds } from '../support/memoryStore.js';

const DATE = '2027-05-04';
const bottle = (amountMl, startAt = `${DATE}T10:00:00Z`) => ({
  childId: 'mia',
  type: 'bottle',
  startAt,
  data: { amountMl },
});
const save = (store, entry) => store.write((view) => saveEntry(view, entry));
const amounts = async (store) =>
  (await store.read((view) => entriesBetween(view, 'mia', dayRange(DATE, 'UTC', '2027-05-05'))))
    .map(({ data }) => data.amountMl)
    .sort((a, b) => a - b);

const withOneBottle = async () => {
  const storage = memoryStorage();
  const store = await openStore(storage);
  await addChild(store, { id: 'mia' });
  return { storage, store, first: await save(store, bottle(60)) };
};

test('a write that fails at any step is stored whole with its queue item, or not at all', async () => {
  let failures = 0;
  for (let step = 1; step <= 6; step += 1) {
    const { storage, first } = await withOneBottle();
    const store = await openStore(storage);
    let calls = 0;
    storage.before = () => assert.notEqual((calls += 1), step);
    const change = (view) => [
      saveEntry(view, { ...first, startAt: '2027-05-05T10:00:00Z' }),
      saveEntry(view, { ...bottle(90), id: 'second' }),
    ];
    const saved = await store.write(change).then(Boolean, () => false);
    storage.before = () => {};
    failures += !saved;
    for (const opened of [store, await openStore(storage)])
      assert.deepEqual(await amounts(opened), saved ? [60, 90] : [60]);
    assert.equal(queuedIds(storage).includes('second'), saved);
  }
  assert.ok(failures >= 3 && failures < 6);
});

test('on a full disk the record opens, a save is refused, and saving works again later', async () => {
  const { storage } = await withOneBottle();
  storage.before = (call) => assert.notEqual(call, 'setMany', 'The disk is full');
  const store = await openStore(storage);
  await assert.rejects(save(store, bottle(90)), /disk is full/);
  assert.deepEqual(await amounts(store), [60]);
  storage.before = () => {};
  await save(store, bottle(120));
  assert.deepEqual(await amounts(await openStore(storage)), [60, 120]);
});

test('an entry shows only once it is stored', async () => {
  const { storage, store } = await withOneBottle();
  const shown = () => store.peek((view) => latestEntry(view, 'mia', 'bottle')).value.data.amountMl;
  let whileWriting;
  storage.before = (call) => call === 'setMany' && (whileWriting = shown());
  await save(store, bottle(90, `${DATE}T11:00:00Z`));
  assert.deepEqual([whileWriting, shown()], [60, 90]);
});

for (const raw of ['[{"id":"cut off', '7', '{}', '[null]', '[{"id":"no data"}]']) {
  test(`a damaged day (${raw}) is set aside and reported, never overwritten`, async () => {
    const { storage } = await withOneBottle();
    const key = entryShelf('mia', DATE);
    storage.values.set(key, raw);
    const store = await openStore(storage);
    await save(store, bottle(90));
    const reports = await store.read(damageReports);
    assert.deepEqual(
      reports.map(({ copy }) => JSON.parse(storage.values.get(copy))),
      [{ key, raw }],
    );
    assert.deepEqual(await amounts(await openStore(storage)), [90]);
  });
}

test('a damaged day does not hide the last feed before it', async () => {
  const { storage, store } = await withOneBottle();
  await save(store, bottle(90, '2027-05-05T10:00:00Z'));
  storage.values.set(entryShelf('mia', '2027-05-05'), '{{');
  const reopened = await openStore(storage);
  await amounts(reopened);
  await mendStore(reopened);
  assert.equal((await reopened.read((view) => latestEntry(view, 'mia', 'bottle'))).data.amountMl, 60);
});

test('a damaged index, child list or queue is built again from the records', async () => {
  const keysOf = ({ id }) => [
    calendarKey('mia'),
    locatorKey('entry', id),
    listShelf('child'),
    KEYS.queue,
    queuePageKey(0),
    KEYS.self,
  ];
  for (const index of keysOf({}).keys()) {
    const { storage, first } = await withOneBottle();
    const key = keysOf(first)[index];
    storage.values.set(key, '{"broken');
    const store = await openStore(storage);
    await store.read((view) => view.get(key));
    await mendStore(store);
    const found = await store.read((view) => [
      visibleChildren(view)[0].name,
      latestEntry(view, 'mia', 'bottle'),
      findRecord(view, 'entry', first.id),
    ]);
    assert.deepEqual(found, ['Mia', first, first], key);
    assert.deepEqual(new Set(queuedIds(storage)), new Set(['mia', first.id]), key);
  }
});

test('a second tab overwrites nothing, even before it hears of the first one’s writes', async () => {
  const { storage } = await withOneBottle();
  let turn = Promise.resolve();
  const tabs = { exclusively: (job) => (turn = turn.then(job)), announce: () => {}, onAnnounce: () => {} };
  const both = [await openStore(storage, { tabs }), await openStore(storage, { tabs })];
  await Promise.all(both.map(amounts));
  await Promise.all([1, 2, 3, 4, 5, 6].map((ml) => save(both[ml % 2], bottle(ml))));
  assert.deepEqual(await amounts(await openStore(storage)), [1, 2, 3, 4, 5, 6, 60]);
});

test('200 saves in a burst are all stored and queued', async () => {
  const { storage, store } = await withOneBottle();
  await Promise.all(Array.from({ length: 200 }, (_, ml) => save(store, bottle(ml))));
  assert.equal((await amounts(await openStore(storage))).length, 201);
  assert.equal(new Set(queuedIds(storage)).size, 202);
});

test('opening Today and saving touch the same keys after a year as after two months', async () => {
  const touched = async (days) => {
    const { storage, store } = await withOneBottle();
    for (let day = 1; day < days; day += 1) await save(store, bottle(90, toIso(toMs(DATE) - day * DAY)));
    let keys = 0;
    storage.before = (call, argument) =>
      (keys += call === 'getAllKeys' ? Infinity : Object.keys(argument).length);
    const reopened = await openStore(storage);
    await reopened.read((view) => visibleChildren(view).map((child) => careToday(view, child, DATE, 'UTC')));
    await save(reopened, bottle(120));
    return keys;
  };
  assert.equal(await touched(365), await touched(65));
});

test('a record from a newer release is left untouched', async () => {
  const { storage } = await withOneBottle();
  storage.values.set(KEYS.format, '{"version":999}');
  const before = new Map(storage.values);
  await assert.rejects(openStore(storage), /newer version/);
  assert.deepEqual(storage.values, before);
});
