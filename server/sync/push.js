import { UNKNOWN_OWNER, changeOf, checkChange, isPushed, ownerOf } from '../../src/rules/changes.js';
import { isId, tombstoneOf } from '../../src/rules/records.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { maySee, reasonToRefuse } from '../../src/rules/roles.js';
import { nextStamp } from '../../src/rules/stamps.js';
import { erasePhotoBytes } from '../db/photos.js';
import { eraseChildRows, findPhotoRow, findRow } from '../db/records.js';
import { LIMITS } from '../http/limits.js';

const isDeeperThan = (value, depth) =>
  value instanceof Object && (depth === 0 || Object.values(value).some((v) => isDeeperThan(v, depth - 1)));

/** The record as it would be stored, with what the server knows better than the sender. */
const completed = ({ family, member }, entity, stored, sent) => {
  if (sent.deleted && stored) return tombstoneOf({ ...sent, ...stored }, sent.updatedAt);
  if (entity === 'photo') return { ...sent, authorId: sent.authorId ?? stored?.authorId ?? member.id };
  return entity === 'child' && !sent.deleted ? { ...sent, familyId: family.id } : sent;
};

/** The child that a record belongs to, or undefined if the server has no such living child. */
const childIdOf = async ({ db, family }, entity, record) => {
  const owner = ownerOf(entity, record);
  if (!owner) return record.id;
  const row = owner.id && (await findRow(db, family.id, owner.entity, owner.id));
  if (owner.entity === 'child' && row?.record.deleted) throw new Refusal('This child has been deleted.');
  return row?.childId;
};

const store = async ({ db, family, save }, entity, stored, record, childId) => {
  if (entity === 'child' && record.deleted) await eraseChildRows(db, family.id, record.id);
  if (entity === 'photo' && stored?.remoteKey !== record.remoteKey) {
    if (record.remoteKey && (await findPhotoRow(db, family.id, record.remoteKey))) {
      throw new Refusal('Another photo has this key.');
    }
    if (stored?.remoteKey) await erasePhotoBytes(db, family.id, stored.remoteKey);
  }
  await save(entity, record, childId);
};

const apply = async (ledger, entity, row, sent) => {
  const stored = row?.record;
  const record = completed(ledger, entity, stored, sent);
  const reason = reasonToRefuse(ledger.member, entity, stored, record);
  if (reason) throw new Refusal(reason);
  if (entity === 'child' && stored?.deleted) {
    if (record.deleted) return 'stale';
    throw new Refusal('This child has been deleted.');
  }
  if (stored && record.updatedAt <= stored.updatedAt) {
    if (entity !== 'child' || !record.deleted) return 'stale';
    record.updatedAt = nextStamp(stored, record.updatedAt);
  }
  const childId = record.deleted && row ? row.childId : await childIdOf(ledger, entity, record);
  if (!childId) throw new Refusal(UNKNOWN_OWNER);
  await store(ledger, entity, stored, record, childId);
  return 'saved';
};

/** Applies one item of a push and gives its result. A bad item is refused alone. */
export const pushItem = async (ledger, item) => {
  const { entity, recordId } = item ?? {};
  if (!isId(recordId) || !isPushed(entity)) {
    const reason = isId(recordId) ? 'This kind of record cannot be pushed.' : 'That id is not valid.';
    return { recordId: typeof recordId === 'string' ? recordId : null, status: 'refused', reason };
  }
  const row = await findRow(ledger.db, ledger.family.id, entity, recordId);
  const current =
    row && maySee(ledger.member, entity, row.childId) ? changeOf(entity, row.record) : undefined;
  let sent;
  try {
    if (isDeeperThan(item.record, LIMITS.recordDepth)) throw new Refusal('That record is nested too deeply.');
    sent = checkChange(item);
    const status = await apply(ledger, entity, row, sent);
    return status === 'saved' ? { recordId, status } : { recordId, status, current };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Deleting an unknown id succeeds, though it leaves a tombstone only where the sender may write one.
    if (sent?.deleted && !row) return { recordId, status: 'saved' };
    return { recordId, status: 'refused', reason: error.message, current };
  }
};
