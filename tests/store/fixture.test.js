// store-1.json is all that the browser app stored after a day of use, in format 1. Never regenerate it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ENTITIES, checkRecord } from '../../src/rules/records.js';
import { ENTRY_TYPES } from '../../src/rules/trackers.js';
import { careToday } from '../../src/services/store/care.js';
import { saveEntry } from '../../src/services/store/changes.js';
import { measurementsOf } from '../../src/services/store/measurements.js';
import { damageReports } from '../../src/services/store/mend.js';
import { milkStock, visibleChildren } from '../../src/services/store/queries.js';
import { findRecord } from '../../src/services/store/shelves.js';
import { storyState } from '../../src/services/store/stories.js';
import { memoryStorage, openStore, queuedIds } from '../support/memoryStore.js';

const { record: saved } = JSON.parse(readFileSync('tests/fixtures/store-1.json', 'utf8'));
const DATE = '2027-05-04';

test('every record of a format 1 store is found whole, valid and still queued', async () => {
  const storage = memoryStorage(saved);
  const store = await openStore(storage);
  const records = Object.entries(saved)
    .filter(([key]) => key.startsWith('shelf/'))
    .flatMap(([key, shelf]) => JSON.parse(shelf).map((record) => [key.split('/')[1], record]));
  assert.deepEqual(new Set(records.map(([entity]) => entity)), new Set(ENTITIES));
  for (const [entity, record] of records) {
    assert.deepEqual(
      checkRecord(entity, await store.read((view) => findRecord(view, entity, record.id))),
      record,
    );
    assert.equal(queuedIds(storage).includes(record.id), entity !== 'family' && entity !== 'member');
  }
  assert.deepEqual(await store.read(damageReports), []);
});

test('its Today, stories and chart read as they did, and it takes new entries', async () => {
  const store = await openStore(memoryStorage(saved));
  const [child] = await store.read(visibleChildren);
  const today = () => store.read((view) => careToday(view, child, DATE, 'UTC'));
  const { latest, running, doses, wakings, entries } = await today();
  assert.deepEqual(
    ENTRY_TYPES.filter((type) => !latest[type]),
    [],
  );
  assert.deepEqual([running[0].type, doses[0].data.name, wakings.length], ['nursing', 'Iron', 1]);

  const story = (view, kind) => storyState(view, { childId: child.id, date: DATE, kind, timeZone: 'UTC' });
  const rest = await store.read((view) => [
    story(view, 'today').approved.text,
    story(view, 'evening').draft.text,
    milkStock(view, [child.id])[0].data.amountMl,
    measurementsOf(view, child.id)[0].data.weightKg,
  ]);
  assert.deepEqual(rest, ['Mia laughed at the dog.', 'A draft that waits.', 60, 6.35]);

  await store.write((view) =>
    saveEntry(view, { childId: child.id, type: 'sleep', startAt: `${DATE}T16:00:00Z` }),
  );
  assert.equal((await today()).entries.length, entries.length + 1);
});
