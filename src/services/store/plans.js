// Goals, visits and their packs. Links to deleted entries and visits are kept, so that Undo brings
// them back, and are skipped when read.
import { oldestFirst } from '../../rules/days.js';
import { Refusal } from '../../rules/Refusal.js';
import { visitPackId } from '../../rules/stamps.js';
import { splitVisits, withId } from '../../rules/visits.js';
import { deleteRecord, saveRecord } from './changes.js';
import { listRecords } from './queries.js';
import { findRecord } from './shelves.js';

const living = (view, entity, id) => {
  const record = findRecord(view, entity, id);
  if (!record) throw new Refusal(`That ${entity} has been deleted.`);
  return record;
};

const packOf = (view, visitId) => {
  const id = visitPackId(visitId);
  return findRecord(view, 'visitPack', id) ?? { id, visitId, observationEntryIds: [], questions: [] };
};

/** Changes a goal or a visit as it is stored now. `amend(record)` gives the fields to change. */
export const amendPlan = (view, entity, id, amend) => {
  const record = living(view, entity, id);
  return saveRecord(view, entity, { ...record, ...amend(record) });
};

export const amendPack = (view, visitId, amend) => {
  const pack = packOf(view, living(view, 'visit', visitId).id);
  return saveRecord(view, 'visitPack', { ...pack, ...amend(pack) });
};

export const deletePlan = (view, entity, id) => {
  if (entity === 'visit') deleteRecord(view, 'visitPack', visitPackId(id));
  deleteRecord(view, entity, id);
};

export const linkVisit = (view, goalId, visitId, linked) =>
  amendPlan(view, 'goal', goalId, ({ visitIds }) => ({ visitIds: withId(visitIds ?? [], visitId, linked) }));

// Entries are pinned to a `holder`: `{ goalId }` as evidence, or `{ visitId }` as observations.

export const pinnedIds = (view, { goalId, visitId }) =>
  goalId ? (findRecord(view, 'goal', goalId)?.evidenceIds ?? []) : packOf(view, visitId).observationEntryIds;

export const pinnedEntries = (view, holder) =>
  pinnedIds(view, holder)
    .map((id) => findRecord(view, 'entry', id))
    .filter(Boolean)
    .sort(oldestFirst);

export const pinEntry = (view, holder, entryId, pinned) => {
  const ids = withId(pinnedIds(view, holder), entryId, pinned);
  return holder.goalId
    ? amendPlan(view, 'goal', holder.goalId, () => ({ evidenceIds: ids }))
    : amendPack(view, holder.visitId, () => ({ observationEntryIds: ids }));
};

/** Pins whichever of these new entries is about the holder's child. */
export const pinNewEntries = (view, holder, entries) => {
  const plan = findRecord(view, holder.goalId ? 'goal' : 'visit', holder.goalId ?? holder.visitId);
  entries
    .filter(({ childId }) => childId === plan?.childId)
    .forEach(({ id }) => pinEntry(view, holder, id, true));
};

export const visitsOf = (view, childId, today, timeZone) =>
  splitVisits(listRecords(view, 'visit', childId), today, timeZone);

export const openPack = (view, visitId) => ({
  questions: packOf(view, visitId).questions,
  entries: pinnedEntries(view, { visitId }),
});
