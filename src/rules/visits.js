import { localDate } from './days.js';
import { describeEntry } from './describe.js';
import { Refusal } from './Refusal.js';
import { TRACKER } from './trackers.js';
import { clockText, dateText, dotted } from './wording.js';

export const VISIT_KINDS = { pediatric: 'Pediatric', therapy: 'Therapy', specialist: 'Specialist' };
export const GOAL_STATUSES = { active: 'Active', achieved: 'Achieved', paused: 'Paused' };

/** The kinds of entry that are offered first as evidence and as observations. */
export const OBSERVATION_TYPES = ['healthObs', 'note', 'photo', 'milestone', 'measurement'];

export const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

export const visitTitle = ({ kind, provider }) => dotted(`${VISIT_KINDS[kind]} visit`, provider);

/** With its year, since these are read long after. */
export const datedText = (instant, prefs, dateOnly) =>
  [dateText(localDate(instant, prefs.timeZone), prefs), !dateOnly && clockText(instant, prefs)]
    .filter(Boolean)
    .join(', ');

/** An entry away from its own day: what it says, and what and when it was. */
export const entryWords = (entry, prefs, now) => ({
  text: dotted(describeEntry(entry, prefs, now), entry.data.note) || TRACKER[entry.type].label,
  about: dotted(
    TRACKER[entry.type].label,
    datedText(entry.startAt, prefs, entry.data.dateOnly),
    entry.source === 'daycare' && 'Daycare',
  ),
});

/** Each list has the nearest visit first. A visit stays upcoming all of its day, as its pack is used then. */
export const splitVisits = (visits, today, timeZone) => {
  const sorted = [...visits].sort((a, b) => (a.at < b.at ? -1 : 1));
  const isPast = ({ at }) => localDate(at, timeZone) < today;
  return { upcoming: sorted.filter((visit) => !isPast(visit)), past: sorted.filter(isPast).reverse() };
};

/** A question is known by its text, so a pack holds each one once. */
export const withQuestion = (questions, question, place = questions.length) => {
  if (questions.some(({ text }) => text === question.text)) {
    throw new Refusal('That question is already in this pack.');
  }
  return [...questions.slice(0, place), question, ...questions.slice(place)];
};

export const withId = (ids, id, wanted) => [...ids.filter((other) => other !== id), ...(wanted ? [id] : [])];
