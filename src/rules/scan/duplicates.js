import { MINUTE, toMs } from '../days.js';

const DUPLICATE_WITHIN = 10 * MINUTE;

/** The nearest of one child's entries that has the candidate's type and starts within 10 minutes of it. */
export const duplicateOf = (candidate, entries) => {
  const gap = ({ startAt }) => Math.abs(toMs(startAt) - toMs(candidate.startAt));
  return entries
    .filter((entry) => !entry.deleted && entry.type === candidate.type && gap(entry) <= DUPLICATE_WITHIN)
    .sort((a, b) => gap(a) - gap(b))[0];
};
