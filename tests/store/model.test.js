import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR, dayRange, localDate, newestFirst, toIso } from '../../src/rules/days.js';
import { deleteRecord, saveEntry, writeUndoably } from '../../src/services/store/changes.js';
import {
  dosesWithNext,
  entriesBetween,
  entriesTagged,
  latestEntry,
  milkStock,
} from '../../src/services/store/queries.js';
import { findStored } from '../../src/services/store/shelves.js';
import { addChild, memoryStorage, openStore, queuedIds } from '../support/memoryStore.js';

const ZONE = 'America/Denver';
const CHILDREN = ['mia', 'leo'];

// Each slot is one entry id, with a child and a type of its own. `on` flips the state that the index tracks.
const KINDS = [
  (on) => ({ type: 'bottle', data: { amountMl: on ? 90 : 120 } }),
  (on, start) => ({ type: 'sleep', endAt: on ? null : toIso(start + HOUR) }),
  (on) => ({ type: 'milkStorage', data: { amountMl: 90, location: 'freezer', used: !on } }),
  (on, start) => ({
    type: 'medication',
    data: { name: on ? 'Iron' : ' iron', nextDueAt: on ? toIso(start + HOUR) : null },
  }),
];

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('save', 'save', 'save', 'delete', 'restart'),
    slot: fc.integer({ min: 0, max: 23 }),
    // Four days across the end of a month and a year, and sometimes a year before.
    hour: fc.oneof(
      { weight: 5, arbitrary: fc.integer({ min: -48, max: 48 }) },
      { weight: 1, arbitrary: fc.constant(-9000) },
    ),
    on: fc.boolean(),
    undone: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 20, maxLength: 80 },
);

const ids = (entries) => entries.filter(Boolean).map(({ id }) => id);

const compare = async (store, model, childId) => {
  const all = [...model.values()].filter((entry) => entry.childId === childId).sort(newestFirst);
  const of = (type) => all.filter((entry) => entry.type === type);
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
  const found = await store.read((view) => ({
    days: dates.map((date) => ids(entriesBetween(view, childId, dayRange(date, ZONE)))),
    bottle: ids([latestEntry(view, childId, 'bottle')]),
    running: ids(entriesTagged(view, childId, 'running')),
    stock: ids(milkStock(view, [childId])),
    due: ids(dosesWithNext(view, childId)),
  }));
  assert.deepEqual(found, {
    days: dates.map((date) => ids(all.filter(({ startAt }) => localDate(startAt, ZONE) === date))),
    bottle: ids(of('bottle').slice(0, 1)),
    running: ids(of('sleep').filter(({ endAt }) => !endAt)),
    stock: ids(
      of('milkStorage')
        .filter(({ data }) => !data.used)
        .reverse(),
    ),
    due: ids(
      of('medication')
        .slice(0, 1)
        .filter(({ data }) => data.nextDueAt),
    ),
  });
};

test('random adds, edits, moves across days, deletes, undos and restarts match a simple model', async () => {
  const property = async (script) => {
    const storage = memoryStorage();
    let store = await openStore(storage);
    for (const id of CHILDREN) await addChild(store, { id });
    const model = new Map();
    const touched = new Set();
    for (const { action, slot, hour, on, undone } of script) {
      const [id, childId, start] = [
        `e${slot}`,
        CHILDREN[(slot >> 2) % 2],
        Date.UTC(2027, 0, 1) + hour * HOUR,
      ];
      const entry = { id, childId, startAt: toIso(start), ...KINDS[slot % 4](on, start) };
      if (action === 'restart') store = await openStore(storage);
      else {
        const change = (view) =>
          action === 'save' ? saveEntry(view, entry) : deleteRecord(view, 'entry', id);
        const { undo } = await writeUndoably(store, change);
        if (action === 'save') touched.add(id);
        if (undone) await undo();
        else if (action === 'save') model.set(id, entry);
        else model.delete(id);
      }
      await compare(store, model, childId);
    }
    for (const id of touched) {
      const { deleted, data } = await store.read((view) => findStored(view, 'entry', id));
      assert.deepEqual([deleted, Boolean(data)], [!model.has(id), model.has(id)]);
      assert.ok(queuedIds(storage).includes(id));
    }
  };
  await fc.assert(fc.asyncProperty(steps, property), { seed: 4, numRuns: 40 });
});
