// What screens ask of the store. Each costs the same however long the record has grown.
import { inRange, newestFirst, shiftDate, toIso, toMs } from '../../rules/days.js';
import { seesChild } from '../../rules/roles.js';
import { datesWith, entryTags, tagsInUse } from './calendar.js';
import { KEYS, entryShelf, listShelf } from './layout.js';

export const settingsOf = (view) => view.get(KEYS.settings, {});

/** `{ familyId, memberId }` of whoever holds this phone. */
export const selfOf = (view) => view.get(KEYS.self, {});

export const isShared = (view) => Boolean(view.get(KEYS.link));

/** All members or children; or one child's milestones, goals or visits. */
export const listRecords = (view, entity, childId) => view.get(listShelf(entity, childId), []);

export const currentMember = (view) => {
  const { memberId } = selfOf(view);
  return listRecords(view, 'member').find(({ id }) => id === memberId);
};

/** The children that this member may see, archived ones included. */
export const visibleChildren = (view) => {
  const [member, children] = [currentMember(view), listRecords(view, 'child')];
  return member ? children.filter(({ id }) => seesChild(member, id)) : [];
};

/** Entries that started in a range from `dayRange`, newest first. */
export const entriesBetween = (view, childId, range) => {
  const lastDate = toIso(toMs(range.until) - 1).slice(0, 10);
  const entries = [];
  for (let date = range.from.slice(0, 10); date <= lastDate; date = shiftDate(date, 1)) {
    entries.push(...view.get(entryShelf(childId, date), []));
  }
  return entries.filter(({ startAt }) => inRange(startAt, range)).sort(newestFirst);
};

/** Entries with a tag (a type, 'running' or 'stocked'), from its latest `days` days, newest first. */
export const entriesTagged = (view, childId, tag, days) =>
  datesWith(view, childId, tag, days)
    .flatMap((date) => view.get(entryShelf(childId, date), []))
    .filter((entry) => entryTags(entry).includes(tag))
    .sort(newestFirst);

/** Entries with any of these tags from the latest `days` days that have one, and whether there are more. */
export const entriesWithAny = (view, childId, tags, days) => {
  const dates = [...new Set(tags.flatMap((tag) => datesWith(view, childId, tag, days + 1)))].sort();
  const entries = dates
    .slice(-days)
    .flatMap((date) => view.get(entryShelf(childId, date), []))
    .filter((entry) => entryTags(entry).some((tag) => tags.includes(tag)));
  return { entries: entries.sort(newestFirst), more: dates.length > days };
};

/** The entries of a type's latest seven days, from which a form suggests values. */
export const recentEntries = (view, childId, type) => entriesTagged(view, childId, type, 7);

export const latestEntry = (view, childId, tag) => entriesTagged(view, childId, tag, 1)[0] ?? null;

/** The latest dose of each medicine, where that dose names a next one. */
export const dosesWithNext = (view, childId) =>
  tagsInUse(view, childId)
    .filter((tag) => tag.startsWith('due:'))
    .map((tag) => [tag, tag.replace('due:', 'dose:')])
    .filter(([due, dose]) => datesWith(view, childId, due, 1)[0] === datesWith(view, childId, dose, 1)[0])
    .map(([, dose]) => latestEntry(view, childId, dose))
    .filter((entry) => entry?.data.nextDueAt);

/** Unused milk across these children, oldest first. */
export const milkStock = (view, childIds) =>
  childIds
    .flatMap((id) => entriesTagged(view, id, 'stocked'))
    .sort(newestFirst)
    .reverse();
