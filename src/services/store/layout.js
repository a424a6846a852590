// Where each thing is kept. Records sit on shelves: arrays small enough to rewrite on every save.
// Changing anything here changes the stored format, and needs a new FORMAT_VERSION and a migration.

import { TRACKER } from '../../rules/trackers.js';

export const FORMAT_VERSION = 1;

export const KEYS = {
  format: 'format',
  revision: 'revision',
  self: 'self',
  settings: 'settings',
  chosen: 'chosen',
  queue: 'queue',
  damage: 'damage',
  erasing: 'erasing',
  restoring: 'restoring',
  link: 'link',
  uploads: 'uploads',
  refused: 'refused',
};

export const entryShelf = (childId, utcDate) => `shelf/entry/${childId}/${utcDate}`;
export const storyShelf = (childId, date) => `shelf/story/${childId}/${date}`;

/** The shelf that holds all of a child's milestones, goals or visits, or all children or members. */
export const listShelf = (entity, childId) => (childId ? `shelf/${entity}/${childId}` : `shelf/${entity}`);

export const shelfOf = (entity, record) => {
  const { id, childId } = record;
  if (entity === 'entry') return entryShelf(childId, record.startAt.slice(0, 10));
  if (entity === 'story') return storyShelf(childId, record.date);
  if (entity === 'photo' || entity === 'scanImport') return `shelf/${entity}/${childId}/${id}`;
  if (entity === 'visitPack') return `shelf/visitPack/${record.visitId}`;
  return listShelf(entity, ['milestone', 'goal', 'visit'].includes(entity) && childId);
};

/** Holds `{ shelf }` for a record, or `{ tombstone }` once it is deleted. */
export const locatorKey = (entity, id) => `id/${entity}/${id}`;

export const calendarKey = (childId) => `calendar/${childId}`;
export const measurementsKey = (childId) => `measurements/${childId}`;
export const queuePageKey = (page) => `queue/${page}`;
export const draftKey = (childId, date, kind) => `draft/${childId}/${date}/${kind}`;
export const asideKey = (id) => `aside/${id}`;

/** The parts of a shelf or locator key: `owner` is a child's id on shelves and the record's on locators. */
export const parseKey = (key) => {
  const [area, entity, owner, date] = key.split('/');
  return { area, entity, owner, date };
};

const isEntry = ({ type, startAt, data }) => TRACKER[type] && !Number.isNaN(Date.parse(startAt)) && data;

/** A quick look at whether a value that parsed is the kind of thing that its key holds. */
export const looksSound = (key, value) => {
  const { area, entity } = parseKey(key);
  if (value === null || area !== 'shelf') return typeof value === 'object';
  return (
    Array.isArray(value) && value.every((record) => record?.id && (entity !== 'entry' || isEntry(record)))
  );
};
