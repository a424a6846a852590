// How a version from the server meets the one on the phone.
import { checkChange } from '../../rules/changes.js';
import { Refusal } from '../../rules/Refusal.js';
import { manages } from '../../rules/roles.js';
import { markForErasing } from '../store/erase.js';
import { currentMember, selfOf } from '../store/queries.js';
import { enqueue } from '../store/queue.js';
import { findStored, placeRecord } from '../store/shelves.js';
import { addToLink, linkOf, reviseLink } from './link.js';

/** The store runs jobs in turn, so sync writes no more records at once than a tap can wait for. */
export const WRITE_RECORDS = 200;

/** Gives `{ entity, record }`, or null for a change that this release cannot read. */
export const readChange = (change) => {
  try {
    return change ? { entity: change.entity, record: checkChange(change) } : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
};

const mergeMember = (view, local, member) => {
  const self = currentMember(view);
  // A removal is final, so only a restored server can bring the member back.
  if (local?.status === 'removed' && member.status !== 'removed' && self && manages(self)) {
    return addToLink(view, 'removals', member.id);
  }
  if (member.id === selfOf(view).memberId && member.updatedAt > local?.updatedAt)
    reviseLink(view, { tidy: true });
  return placeRecord(view, 'member', member);
};

/** The later version wins and the server wins a tie, but a child's deletion beats everything. */
const localWins = (entity, local, record) => {
  if (!local || entity === 'family') return false;
  if (entity === 'child' && (local.deleted || record.deleted)) return !record.deleted;
  return local.updatedAt > record.updatedAt;
};

/** Gives true if it deleted a photo, whose file the caller then removes. */
export const mergeChange = (view, { entity, record }) => {
  const local = findStored(view, entity, record.id);
  const childIsGone = record.childId && findStored(view, 'child', record.childId)?.deleted;
  if (childIsGone) return false;
  if (entity === 'member') {
    mergeMember(view, local, record);
    return false;
  }
  if (linkOf(view).awaited.includes(record.id)) reviseLink(view, { awaited: [], resend: true });
  if (localWins(entity, local, record)) {
    enqueue({ ...view, resending: true }, entity, record.id, local.deleted ? 'delete' : 'upsert');
    return false;
  }
  if (JSON.stringify(local) !== JSON.stringify(record)) placeRecord(view, entity, record);
  if (entity === 'child' && record.deleted) {
    markForErasing(view, record.id);
    reviseLink(view, { tidy: true });
  }
  // A photo deleted on this phone keeps its file for now, since the deletion may yet be undone.
  return entity === 'photo' && Boolean(record.deleted && local && !local.deleted);
};
