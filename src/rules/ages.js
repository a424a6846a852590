import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { daysBetween } from './days.js';
import { counted } from './wording.js';

const CORRECT_FROM_DAYS_EARLY = 21;
const CORRECT_UNTIL_MONTHS = 24;

const noonOf = (date) => new Date(`${date}T12:00:00`);

/** Whole months from one date to another. A short month's last day completes the month. */
export const monthsBetween = (from, to) => {
  const months = differenceInCalendarMonths(noonOf(to), noonOf(from));
  return addMonths(noonOf(from), months) > noonOf(to) ? months - 1 : months;
};

export const usesCorrectedAge = ({ birthDate, dueDate }, date) =>
  Boolean(dueDate) &&
  daysBetween(birthDate, dueDate) >= CORRECT_FROM_DAYS_EARLY &&
  monthsBetween(birthDate, date) < CORRECT_UNTIL_MONTHS;

/** The age that milestones go by. It is negative before the due date. */
export const milestoneMonths = (child, date) =>
  monthsBetween(usesCorrectedAge(child, date) ? child.dueDate : child.birthDate, date);

const weeksText = (days) => (days < 7 ? counted(days, 'day') : counted(Math.floor(days / 7), 'week'));

export const ageText = (from, date) => {
  const months = monthsBetween(from, date);
  if (months < 6) return weeksText(Math.max(0, daysBetween(from, date)));
  if (months < 24) return counted(months, 'month');
  const years = counted(Math.floor(months / 12), 'year');
  return months % 12 ? `${years} ${counted(months % 12, 'month')}` : years;
};

/** Both ages as text; `corrected` is null where it does not apply. Side by side, both give weeks. */
export const describeAges = (child, date) => {
  if (!usesCorrectedAge(child, date)) return { age: ageText(child.birthDate, date), corrected: null };
  const withWeeks = (from) => {
    const [text, weeks] = [ageText(from, date), weeksText(Math.max(0, daysBetween(from, date)))];
    return text === weeks ? text : `${text} (${weeks})`;
  };
  const daysToGo = daysBetween(date, child.dueDate);
  return {
    age: withWeeks(child.birthDate),
    corrected: daysToGo > 0 ? `${weeksText(daysToGo)} before due date` : withWeeks(child.dueDate),
  };
};
