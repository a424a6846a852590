// A copy of each child's measurements in one value, so that the chart reads no day shelves.
import { oldestFirst } from '../../rules/days.js';
import { measurementsKey } from './layout.js';

const copiesOf = (entries) =>
  entries
    .filter(({ type }) => type === 'measurement')
    .map(({ id, startAt, data: { weightKg, lengthCm, headCm } }) => ({
      id,
      startAt,
      data: { weightKg, lengthCm, headCm },
    }));

/** Oldest first. */
export const measurementsOf = (view, childId) => view.get(measurementsKey(childId), []);

export const copyMeasurements = (view, childId, shelfDate, before, after) => {
  const has = copiesOf(after);
  if (before && JSON.stringify(copiesOf(before)) === JSON.stringify(has)) return;
  const others = measurementsOf(view, childId).filter(({ startAt }) => !startAt.startsWith(shelfDate));
  const all = [...others, ...has].sort(oldestFirst);
  view.set(measurementsKey(childId), all.length ? all : null);
};
