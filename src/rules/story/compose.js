// Writes the draft of a Today's Story or an Evening Story. The wording itself is in draft/.
import { dayRange, inRange, shiftDate } from '../days.js';
import { STORY_MAX } from '../records.js';
import { entriesOfDay } from '../totals.js';
import { ENTRY_TYPES } from '../trackers.js';
import { careParagraph } from './draft/care.js';
import { chapterParagraphs } from './draft/chapters.js';
import { feedingParagraph, repeatSentence } from './draft/feeding.js';
import { REPEAT_DAYS, markRefused, repeatedFoods } from './draft/foods.js';
import { keepsakeParagraphs } from './draft/keepsakes.js';
import { excerpt } from './draft/prose.js';
import { isPartOf, withSafeText, withoutText } from './draft/typed.js';
import { createVoice } from './draft/voice.js';
import { findConclusions } from './limit.js';

const EMPTY_DAY = 'Nothing recorded yet';
const ROOM_FOR_EDITS = 1000;

/** The child's entries for the days that a story may look at, in an order that their contents decide. */
const entriesOfWeek = ({ entries, child, date, timeZone }) => {
  const week = dayRange(shiftDate(date, 1 - REPEAT_DAYS), timeZone, date);
  return entries
    .filter(({ childId, deleted, type }) => childId === child.id && !deleted && ENTRY_TYPES.includes(type))
    .filter(({ startAt }) => inRange(startAt, week))
    .map((entry) => ({ ...entry, data: entry.data ?? {} }))
    .map((entry) => [JSON.stringify([entry.id, entry.startAt, entry.type, entry.data]), entry])
    .sort(([a], [b]) => (a < b ? -1 : Number(a > b)))
    .map(([, entry]) => entry);
};

const inParagraphs = (...paragraphs) => paragraphs.filter(Boolean).join('\n\n');

const write = ({ day, repeats, child }, request) => {
  const voice = createVoice({ ...request, child });
  if (day.length === 0)
    return repeats.length > 0 ? `${EMPTY_DAY}.\n\n${repeatSentence(repeats, voice)}` : EMPTY_DAY;
  const story = inParagraphs(
    ...chapterParagraphs(day, voice),
    careParagraph(day, voice),
    ...keepsakeParagraphs(day, voice),
  );
  const named = voice.hasNamedChild() ? story : `Here is a little of ${voice.name}’s day. ${story}`;
  const feeding = request.kind === 'evening' ? feedingParagraph(day, repeats, voice) : '';
  return inParagraphs(excerpt(named, STORY_MAX - ROOM_FOR_EDITS - feeding.length), feeding);
};

const without = (material, isUnwanted) => ({
  ...material,
  day: material.day.map((entry) => withoutText(entry, isUnwanted)),
  repeats: material.repeats.filter(({ name }) => !isUnwanted(name)),
});

// Text that is harmless alone can read as a conclusion beside other words. Each step gives up more of it.
const withoutFlagged = (material, flagged) => without(material, (text) => isPartOf(text, flagged));
const RETREATS = [
  withoutFlagged,
  withoutFlagged,
  (material) => without(material, () => true),
  (material) => ({ ...material, child: { ...material.child, name: null } }),
];

/**
 * `request` is `{ kind, child, date, entries, timeZone, units, hour12, now }`; `now` only counts a running
 * nursing timer. Gives `{ text, empty, leftOut }`, where `leftOut` is the number of the day's entries that
 * had typed text left out because it might touch health.
 */
export const composeStory = (request) => {
  const { kind, child, date, timeZone } = request;
  const week = entriesOfWeek(request);
  let material = {
    child,
    day: entriesOfDay(week, child.id, date, timeZone).map(markRefused).map(withSafeText),
    repeats: kind === 'evening' ? repeatedFoods(week) : [],
  };
  let text = write(material, request);
  for (const retreat of RETREATS) {
    const flagged = findConclusions(text).map(({ sentence }) => sentence);
    if (flagged.length === 0) break;
    material = retreat(material, flagged);
    text = write(material, request);
  }
  const { day } = material;
  return { text, empty: day.length === 0, leftOut: day.filter((entry) => entry.leftOut).length };
};
