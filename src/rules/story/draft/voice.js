// How one story speaks: the child's name or pronoun, the family's units and clock, and its turns of phrase.
import { daysBetween, localDate, localHour, wallTime } from '../../days.js';
import { quantityText } from '../../units.js';
import { clockText } from '../../wording.js';
import { tidied } from './typed.js';

const PRONOUNS = { female: ['she', 'her'], male: ['he', 'his'] };

const hashOf = (text) => [...text].reduce((hash, sign) => (hash * 131 + sign.codePointAt(0)) % 1_000_003, 7);

export const createVoice = ({ child, date, timeZone, units = 'metric', hour12 = true, now }) => {
  const name = tidied(child.name) || 'your little one';
  const [subject, possessive] = PRONOUNS[child.sex] ?? [];
  const said = new Set();
  let namedInStory = false;
  let namedInParagraph = false;

  const refer = (byName, pronoun) => {
    const word = (namedInParagraph && pronoun) || byName;
    namedInStory = namedInParagraph = true;
    return word;
  };
  const clock = (instant) => clockText(instant, { timeZone, hour12 }).toLowerCase();

  return {
    name,
    possessive,
    now,
    /** The name on its first use in a paragraph, then a pronoun if the child has one. Call in reading order. */
    who: () => refer(name, subject),
    whose: () => refer(`${name}’s`, possessive),
    startParagraph: () => {
      namedInParagraph = false;
    },
    /** Whether `who` would have to say the name again, for want of a pronoun. */
    wouldRepeatName: () => namedInParagraph && !subject,
    hasNamedChild: () => namedInStory,
    /** True only the first time that the story asks about these words. */
    isNew: (words) => !said.has(words) && Boolean(said.add(words)),
    /** One of several wordings, always the same one for this child on this day. */
    pick: (...wordings) => wordings[hashOf(`${wordings[0]} ${child.id} ${date}`) % wordings.length],
    quantity: (kind, value) => quantityText(kind, value, units).replace(/ in$/, ' inches'),
    clock,
    /** The time without "am" or "pm", for a sentence that has already said which part of the day it is. */
    shortClock: (instant) => clock(instant).split(' ')[0],
    hour: (instant) => localHour(instant, timeZone),
    wallClock: (instant) => wallTime(instant, timeZone).slice(11),
    daysLater: (instant) => daysBetween(date, localDate(instant, timeZone)),
  };
};
