// Changes made on this phone: checked, stamped, stored and queued in the one write.
import { milestoneOf, templateOf } from '../../rules/milestones.js';
import { checkRecord, tombstoneOf } from '../../rules/records.js';
import { Refusal } from '../../rules/Refusal.js';
import { reasonToRefuse } from '../../rules/roles.js';
import { nextStamp, tickEntryId } from '../../rules/stamps.js';
import { KEYS } from './layout.js';
import { currentMember, selfOf, settingsOf } from './queries.js';
import { enqueue } from './queue.js';
import { findRecord, findStored, placeRecord } from './shelves.js';

/** However a ticked milestone's entry changes, the checklist follows in the same write. */
const followTick = (view, stored, incoming) => {
  const unnoted = { ...view, journal: null };
  if (templateOf(incoming)) saveRecord(unnoted, 'milestone', milestoneOf(incoming));
  else if (templateOf(stored)) deleteRecord(unnoted, 'milestone', milestoneOf(stored).id);
};

const replace = (view, entity, stored, incoming) => {
  const reason = reasonToRefuse(currentMember(view), entity, stored, incoming);
  if (reason) throw new Refusal(reason);
  placeRecord(view, entity, incoming);
  enqueue(view, entity, incoming.id, incoming.deleted ? 'delete' : 'upsert');
  view.journal?.push({ entity, id: incoming.id, before: stored?.deleted ? null : stored });
  if (entity === 'entry') followTick(view, stored, incoming);
  return incoming;
};

/** Adds or replaces a record, and gives it back as stored. Throws a Refusal if it breaks a rule. */
export const saveRecord = (view, entity, record) => {
  const id = record.id ?? view.newId();
  if (record.childId && !findRecord(view, 'child', record.childId)) {
    throw new Refusal('This child is no longer in the record.');
  }
  const stored = findStored(view, entity, id);
  const stamped = { ...record, id, updatedAt: nextStamp(stored, view.now) };
  return replace(view, entity, stored, checkRecord(entity, stamped));
};

export const deleteRecord = (view, entity, id) => {
  const stored = findRecord(view, entity, id);
  if (stored) replace(view, entity, stored, tombstoneOf(stored, nextStamp(stored, view.now)));
};

const newEntryId = (view, entry) => {
  if (!templateOf(entry)) return view.newId();
  const id = tickEntryId(entry.childId, entry.data.templateKey);
  if (findRecord(view, 'entry', id)) throw new Refusal('That milestone is already ticked for this child.');
  return id;
};

/** Saves an entry. A new one is this member's, and from home unless it says otherwise. */
export const saveEntry = (view, entry) =>
  saveRecord(view, 'entry', {
    source: 'home',
    authorId: currentMember(view).id,
    ...entry,
    id: entry.id ?? newEntryId(view, entry),
  });

export const saveChild = (view, child) =>
  saveRecord(view, 'child', { familyId: selfOf(view).familyId, ...child });

export const saveSettings = (view, changes) => view.set(KEYS.settings, { ...settingsOf(view), ...changes });

/** Runs a write, and gives its result with a function that puts back every record it changed. */
export const writeUndoably = async (store, change) => {
  const { result, journal } = await store.write((view) => {
    const noting = { ...view, journal: [] };
    return { result: change(noting), journal: noting.journal };
  });
  const undo = () =>
    store.write((view) => {
      for (const { entity, id, before } of [...journal].reverse()) {
        if (before) saveRecord(view, entity, before);
        else deleteRecord(view, entity, id);
      }
    });
  return { result, undo };
};
