// Changes that the server refused, each kept whole with the reason: { entity, record, reason }.
import { deleteRecord, saveRecord } from '../store/changes.js';
import { KEYS } from '../store/layout.js';

export const refusedChanges = (view) => view.get(KEYS.refused, []);

const others = (view, entity, id) =>
  refusedChanges(view).filter((kept) => kept.entity !== entity || kept.record.id !== id);

export const keepRefused = (view, entity, record, reason) =>
  view.set(KEYS.refused, [...others(view, entity, record.id), { entity, record, reason }]);

export const dismissRefused = (view, { entity, record }) => {
  const left = others(view, entity, record.id);
  if (left.length < refusedChanges(view).length) view.set(KEYS.refused, left.length ? left : null);
};

/** Makes the change again, as a new one. Throws a Refusal if this member's role still forbids it. */
export const retryRefused = (view, refused) => {
  const { entity, record } = refused;
  if (record.deleted) deleteRecord(view, entity, record.id);
  else saveRecord(view, entity, record);
  dismissRefused(view, refused);
};
