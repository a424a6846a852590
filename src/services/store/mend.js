// After a damaged value is set aside, all that can be derived from the shelves is built again.
import { markShelf } from './calendar.js';
import { inBatches } from './createStore.js';
import { KEYS, listShelf, parseKey } from './layout.js';
import { enqueue } from './queue.js';
import { findStored, placeRecord } from './shelves.js';

export const damageReports = (view) => view.get(KEYS.damage, []);

export const acknowledgeDamage = (view) =>
  view.set(
    KEYS.damage,
    damageReports(view).map((report) => ({ ...report, seen: true })),
  );

const restoreChild = (view, key) => {
  const { spare } = view.get(key, {});
  if (spare && !findStored(view, 'child', spare.id)) placeRecord(view, 'child', spare);
};

export const mendStore = async (store) => {
  const open = (await store.read(damageReports)).filter(({ mended }) => !mended);
  if (!open.length) return;
  const lost = (prefix) => open.some(({ key }) => key.startsWith(prefix));
  const keys = await store.allKeys();
  const under = (prefix) => keys.filter((key) => key.startsWith(prefix));

  for (const { key } of open.filter((report) => report.key.startsWith('shelf/'))) {
    await store.write((view) => markShelf(view, key, null, view.get(key, [])));
  }
  if (lost(listShelf('child'))) {
    await store.write((view) => under('id/child/').forEach((key) => restoreChild(view, key)));
  }
  if (lost('id/') || lost('calendar/') || lost('measurements/')) {
    for (const shelf of under('shelf/')) {
      await store.write((view) => {
        const [{ entity }, records] = [parseKey(shelf), view.get(shelf, [])];
        markShelf(view, shelf, [], records);
        records
          .filter(({ id }) => !findStored(view, entity, id))
          .forEach((r) => placeRecord(view, entity, r));
      });
    }
  }
  if (lost(KEYS.queue)) await requeueAll(store);
  await store.write((view) => {
    const done = (report) =>
      open.some(({ copy }) => copy === report.copy) ? { ...report, mended: true } : report;
    view.set(KEYS.damage, damageReports(view).map(done));
  });
};

/** Queues every record and tombstone on the phone, children first. */
export const requeueAll = async (store) => {
  const located = (await store.allKeys())
    .map((key) => ({ key, ...parseKey(key) }))
    .filter(({ area, entity }) => area === 'id' && entity !== 'family' && entity !== 'member')
    .sort((a, b) => (b.entity === 'child') - (a.entity === 'child'));
  for (const batch of inBatches(located)) {
    await store.write((view) => {
      for (const { key, entity, owner } of batch) {
        const { shelf, tombstone } = view.get(key, {});
        if (shelf || tombstone) enqueue(view, entity, owner, shelf ? 'upsert' : 'delete');
      }
    });
  }
};
