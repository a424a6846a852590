import assert from 'node:assert/strict';
import { test } from 'node:test';
import { templatesIn, tickEntry } from '../../src/rules/milestones.js';
import { deleteRecord, saveEntry, saveRecord, writeUndoably } from '../../src/services/store/changes.js';
import { finishErasing, markForErasing } from '../../src/services/store/erase.js';
import { measurementsKey } from '../../src/services/store/layout.js';
import { measurementsOf } from '../../src/services/store/measurements.js';
import { mendStore } from '../../src/services/store/mend.js';
import { amendPack, deletePlan } from '../../src/services/store/plans.js';
import { listRecords } from '../../src/services/store/queries.js';
import { addChild, memoryStorage, openStore } from '../support/memoryStore.js';

const save = (store, entry) => store.write((view) => saveEntry(view, entry));

test('the measurement list follows its entries, is rebuilt after damage and is erased with the child', async () => {
  const storage = memoryStorage();
  let store = await openStore(storage);
  const { id: childId } = await addChild(store);
  const weigh = (date, weightKg) =>
    save(store, { childId, type: 'measurement', startAt: `${date}T09:00Z`, data: { weightKg } });
  const weights = () => store.read((view) => measurementsOf(view, childId).map(({ data }) => data.weightKg));
  const [first, second] = [await weigh('2026-07-01', 4), await weigh('2026-07-01', 5)];
  await weigh('2026-08-01', 6);
  await save(store, { ...first, startAt: '2026-09-01T09:00Z', data: { weightKg: 7 } });
  assert.deepEqual(await weights(), [5, 6, 7]);
  await store.write((view) => deleteRecord(view, 'entry', second.id));
  assert.deepEqual(await weights(), [6, 7]);

  storage.values.set(measurementsKey(childId), '[{');
  store = await openStore(storage);
  await store.write((view) => measurementsOf(view, childId));
  await mendStore(store);
  assert.deepEqual(await weights(), [6, 7]);

  await store.write((view) => markForErasing(view, childId));
  await finishErasing(store, { remove: async () => {} });
  assert.deepEqual(
    [...storage.values.keys()].filter((key) => key.includes(childId)),
    [],
  );
});

test('a milestone moved to a sibling ticks their checklist, unless it is ticked already', async () => {
  const store = await openStore();
  const [mia, leo] = [await addChild(store), await addChild(store, { name: 'Leo' })];
  const tick = ({ id }) => save(store, tickEntry(id, templatesIn(2)[0], Date.now(), {}));
  const ticked = () =>
    store.read((view) => [mia, leo].map(({ id }) => listRecords(view, 'milestone', id).length));
  const { id, ...entry } = await tick(mia);
  const move = () =>
    writeUndoably(store, (view) => {
      deleteRecord(view, 'entry', id);
      saveEntry(view, { ...entry, childId: leo.id });
    });
  const { undo } = await move();
  assert.deepEqual(await ticked(), [0, 1]);
  await undo();
  assert.deepEqual(await ticked(), [1, 0]);
  await tick(leo);
  await assert.rejects(move, /already ticked/);
  assert.deepEqual(await ticked(), [1, 1]);
});

test('a deleted visit takes its questions with it', async () => {
  const storage = memoryStorage();
  const store = await openStore(storage);
  const { id: childId } = await addChild(store);
  const { id } = await store.write((view) =>
    saveRecord(view, 'visit', { childId, kind: 'therapy', at: '2027-05-10T09:00Z' }),
  );
  const ask = (view) => amendPack(view, id, () => ({ questions: [{ text: 'Spoons?', answered: false }] }));
  await store.write(ask);
  await store.write((view) => deletePlan(view, 'visit', id));
  assert.doesNotMatch([...storage.values.values()].join(), /Spoons/);
  await assert.rejects(store.write(ask), /has been deleted/);
});
