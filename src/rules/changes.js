// A change is how a record travels between a phone and the family server: { entity, recordId, op, record }.
import { ENTITIES, checkRecord, checkTombstone } from './records.js';
import { Refusal } from './Refusal.js';

export const UNKNOWN_OWNER = 'The family server does not have the child or visit that this belongs to.';

/** The family and its members change through routes of their own, and only come down. */
export const isPushed = (entity) => ENTITIES.includes(entity) && entity !== 'family' && entity !== 'member';

export const changeOf = (entity, record) => ({
  entity,
  recordId: record.id,
  op: record.deleted ? 'delete' : 'upsert',
  record,
});

/** The record that must reach the server before this one: a pack's visit, or else the child. */
export const ownerOf = (entity, record) => {
  if (entity === 'child') return null;
  return entity === 'visitPack'
    ? { entity: 'visit', id: record.visitId }
    : { entity: 'child', id: record.childId };
};

/** Gives the record or the tombstone that a change carries, or throws a Refusal. */
export const checkChange = ({ entity, recordId, op, record }) => {
  if (!ENTITIES.includes(entity)) throw new Refusal('That kind of record is not known.');
  if (op !== 'upsert' && op !== 'delete') throw new Refusal('A change is an upsert or a delete.');
  if (record?.id !== recordId) throw new Refusal('The record’s id differs from recordId.');
  if (op === 'delete' || record.deleted === true) return checkTombstone(record);
  if (record.deleted) throw new Refusal('“deleted” is true or false.');
  return checkRecord(entity, record);
};
