// One small index per child says which days' shelves hold what, so that "the last bottle" or "every
// running timer" is found without a scan, however long ago. Shape: { tag: { 'YYYY-MM': bit per day } }.
import { nameKey } from '../../rules/wording.js';
import { isRunning } from '../../rules/timers.js';
import { calendarKey, parseKey } from './layout.js';
import { copyMeasurements } from './measurements.js';

export const entryTags = (entry) => {
  const { type, data } = entry;
  const medicine = type === 'medication' && nameKey(data.name);
  return [
    type,
    isRunning(entry) && 'running',
    type === 'milkStorage' && !data.used && 'stocked',
    medicine && `dose:${medicine}`,
    medicine && data.nextDueAt && `due:${medicine}`,
  ].filter(Boolean);
};

const TAGS = { entry: entryTags, story: () => ['story'] };

/** Brings the calendar in line with a shelf whose records changed from `before` (null if lost) to `after`. */
export const markShelf = (view, shelf, before, after) => {
  const { entity, owner, date } = parseKey(shelf);
  if (!TAGS[entity]) return;
  if (entity === 'entry') copyMeasurements(view, owner, date, before, after);
  const isOwnTag = (tag) => (tag === 'story') === (entity === 'story');
  const had = before ? before.flatMap(TAGS[entity]) : tagsInUse(view, owner).filter(isOwnTag);
  const has = new Set(after.flatMap(TAGS[entity]));
  const [month, bit] = [date.slice(0, 7), 1 << (Number(date.slice(8)) - 1)];
  for (const tag of new Set([...had, ...has])) {
    const calendar = view.get(calendarKey(owner), {});
    const old = calendar[tag]?.[month] ?? 0;
    const days = has.has(tag) ? old | bit : old & ~bit;
    if (days === old) continue;
    const [months, next] = [{ ...calendar[tag], [month]: days }, { ...calendar }];
    if (!days) delete months[month];
    if (Object.keys(months).length) next[tag] = months;
    else delete next[tag];
    view.set(calendarKey(owner), next);
  }
};

export const tagsInUse = (view, childId) => Object.keys(view.get(calendarKey(childId), {}));

/** The dates of the shelves that hold a tag, newest first. */
export const datesWith = (view, childId, tag, limit = Infinity) => {
  const months = view.get(calendarKey(childId), {})[tag] ?? {};
  const dates = [];
  for (const month of Object.keys(months).sort().reverse()) {
    for (let day = 31; day > 0 && dates.length < limit; day -= 1) {
      if (months[month] & (1 << (day - 1))) dates.push(`${month}-${String(day).padStart(2, '0')}`);
    }
    if (dates.length >= limit) break;
  }
  return dates;
};
