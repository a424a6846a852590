// Who may see and do what. The screens, the phone's store and the server all ask this table.
import { ENTRY_TYPES, TRACKER } from './trackers.js';

const SHARED = ['family', 'member', 'child', 'entry', 'photo', 'story'];

export const ROLES = {
  parent: {
    label: 'Parent',
    adds: ENTRY_TYPES,
    reads: [...SHARED, 'milestone', 'goal', 'visit', 'visitPack', 'scanImport'],
    manages: true,
  },
  relative: { label: 'Relative', adds: ['photo', 'note'], reads: SHARED },
  caregiver: {
    label: 'Caregiver',
    adds: ['bottle', 'nursing', 'food', 'sleep', 'diaper', 'potty', 'medication', 'mood'],
    reads: SHARED,
    endsAnySleep: true,
  },
};

/** Approves stories, invites, scans, exports, and edits children and their plans. */
export const manages = (member) => Boolean(ROLES[member.role].manages);

export const mayAdd = (member, type) => ROLES[member.role].adds.includes(type);

export const seesEveryChild = (member) => manages(member) || member.childIds.length === 0;

export const seesChild = (member, childId) => seesEveryChild(member) || member.childIds.includes(childId);

export const maySee = (member, entity, childId) =>
  ROLES[member.role].reads.includes(entity) && seesChild(member, childId);

export const mayEdit = (member, record) => manages(member) || record.authorId === member.id;

const canonical = (value) =>
  JSON.stringify(value, (_, part) =>
    part?.constructor === Object
      ? Object.entries(part)
          .filter(([, inner]) => inner != null)
          .sort(([a], [b]) => (a < b ? -1 : 1))
      : part,
  );

const onlyEndDiffers = (a, b) =>
  canonical({ ...a, endAt: null, updatedAt: null }) === canonical({ ...b, endAt: null, updatedAt: null });

export const mayEndSleep = (member, entry) =>
  entry.type === 'sleep' && (mayEdit(member, entry) || Boolean(ROLES[member.role].endsAnySleep));

/**
 * Why this member may not replace `stored` (a record, a tombstone or nothing) with `incoming`
 * (a record or a tombstone), or null if they may.
 */
export const reasonToRefuse = (member, entity, stored, incoming) => {
  const moved = (key) => stored?.[key] && stored[key] !== incoming[key];
  if (moved('childId') || moved('type')) return 'A record’s child and type never change.';
  if (manages(member)) return null;
  if (entity !== 'entry' && entity !== 'photo') return 'Only a parent can change this.';
  if (!seesChild(member, incoming.childId)) return 'This child is not shared with you.';
  const living = stored && !stored.deleted;
  if (living && mayEndSleep(member, stored) && onlyEndDiffers(stored, incoming)) return null;
  if (stored && !mayEdit(member, stored)) return 'You can change only what you logged yourself.';
  if (incoming.authorId !== member.id) return 'Only a parent can log in someone else’s name.';
  const type = entity === 'photo' ? 'photo' : incoming.type;
  if (stored || mayAdd(member, type)) return null;
  return `A ${ROLES[member.role].label.toLowerCase()} cannot log ${TRACKER[type]?.plural ?? 'this'}.`;
};
