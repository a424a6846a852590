// The app records doses and when the next is due. It never works out either.
import { localDate } from './days.js';

/** Of each medicine's latest dose, those whose next one is today or past, soonest first. */
export const dueMedicines = (latestDoses, today, timeZone) =>
  latestDoses
    .filter(({ data }) => data.nextDueAt && localDate(data.nextDueAt, timeZone) <= today)
    .sort((a, b) => (a.data.nextDueAt < b.data.nextDueAt ? -1 : 1));
