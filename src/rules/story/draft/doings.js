// What the child did in one part of the day. A row takes that part's entries of one type, oldest first, and
// gives the words that follow the child's name ("napped from 9:10 to 10:00"), or a list of such phrases.
import { minutesBetween } from '../../days.js';
import { nursingMinutes } from '../../timers.js';
import { dayTotals, sleepMinutes } from '../../totals.js';
import { optionLabel } from '../../trackers.js';
import { listed } from '../../wording.js';
import { foodKey } from './foods.js';
import { isDeed, isLabel, midSentence } from './labels.js';
import {
  distinct,
  groupsOf,
  howOften,
  inWords,
  lengthOfTime,
  phrase,
  several,
  shortList,
  withArticle,
} from './prose.js';

const LONGEST_NAP = 240;
const MILKS = { breastmilk: 'of breast milk', formula: 'of formula' };
const MEALS = [
  ['06:00', '09:00', 'for breakfast'],
  ['11:30', '13:30', 'for lunch'],
  ['17:00', '19:00', 'for dinner'],
];

const at = ({ startAt }, voice) => `at ${voice.shortClock(startAt)}`;

const bottle = (entries, voice) => {
  const [first] = entries;
  const { bottleMl } = dayTotals(entries);
  const volume = bottleMl > 0 && voice.quantity('volume', bottleMl);
  const shared =
    entries.every(({ data }) => data.contents === first.data.contents) && MILKS[first.data.contents];
  const milk = shared && voice.isNew(shared) && shared;
  const verb = entries.every(({ data }) => data.amountMl === 0) ? 'was offered' : 'had';
  if (entries.length > 1) {
    const bottles = phrase(verb, several(entries.length, 'bottle'), milk);
    return volume ? `${bottles}, ${volume} ${voice.pick('altogether', 'between them')}` : bottles;
  }
  const one = phrase(volume, 'bottle');
  return phrase(verb, voice.isNew(one) ? withArticle(one) : `another ${one}`, milk, at(first, voice));
};

const nursing = (entries, voice) => {
  const again = !voice.isNew('nursing');
  const count = entries.length;
  if (count > 1) return `nursed ${again ? `${inWords(count)} more times` : howOften(count)}`;
  const length = lengthOfTime(nursingMinutes(entries[0], voice.now));
  return phrase('nursed', again && 'again', length && `for ${length}`, at(entries[0], voice));
};

const mealOf = ({ startAt, data }, voice) => {
  const clock = voice.wallClock(startAt);
  if (/breakfast|lunch|dinner|supper|snack|\btea\b/i.test(data.name)) return '';
  return MEALS.find(([from, until]) => from <= clock && clock <= until)?.[2] ?? '';
};

const menuOf = (entries) => {
  const names = entries.flatMap(({ data }) => (isLabel(data.name) ? data.name.split(/, (?:and )?/) : []));
  return shortList(distinct(names.map(midSentence), foodKey), 5) || 'something to eat';
};

const food = (entries, voice) => {
  const [eaten, refused] = [
    entries.filter((entry) => !entry.refused),
    entries.filter((entry) => entry.refused),
  ];
  const meals = groupsOf(eaten, (entry) => mealOf(entry, voice)).map((meal) =>
    phrase('had', menuOf(meal), mealOf(meal[0], voice) || (meal.length === 1 && at(meal[0], voice))),
  );
  return [...meals, refused.length > 0 && `was offered ${menuOf(refused)}`];
};

const isNap = ({ startAt, endAt }, voice) =>
  voice.hour(startAt) >= 6 && voice.hour(startAt) < 18 && minutesBetween(startAt, endAt) <= LONGEST_NAP;

const finishedSleeps = (entries, voice) => {
  const naps = entries.every((entry) => isNap(entry, voice));
  const [{ startAt, endAt }] = entries;
  if (entries.length === 1) {
    const until = minutesBetween(startAt, endAt) > LONGEST_NAP ? voice.clock(endAt) : voice.shortClock(endAt);
    return `${naps ? 'napped' : 'slept'} from ${voice.shortClock(startAt)} ${voice.pick('to', 'until')} ${until}`;
  }
  const length = lengthOfTime(sleepMinutes(entries));
  if (naps) return `had ${several(entries.length, 'nap')}${length && `, ${length} in all`}`;
  return phrase('slept', length && `for ${length}`, `in ${several(entries.length, 'stretch', 'stretches')}`);
};

const lastSleep = (entry, voice) => {
  const asleep = `${voice.pick('fell asleep', 'drifted off')} ${at(entry, voice)}`;
  if (!entry.endAt || voice.daysLater(entry.endAt) !== 1) return asleep;
  const hour = voice.hour(entry.endAt);
  const isMorning = hour >= 4 && hour < 12;
  const waking = isMorning ? `${voice.shortClock(entry.endAt)} the next morning` : voice.clock(entry.endAt);
  return `${asleep} and slept until ${waking}`;
};

/** A sleep that is still running, or that ends on a later day. */
export const isOpenEnded = ({ type, endAt }, voice) =>
  type === 'sleep' && (!endAt || voice.daysLater(endAt) > 0);

const sleep = (entries, voice) =>
  isOpenEnded(entries[0], voice)
    ? lastSleep(entries[entries.length - 1], voice)
    : finishedSleeps(entries, voice);

// "Was okay" would read as a verdict on the child's health.
const moodWord = (value) => optionLabel('mood', 'value', value).toLowerCase().replace('okay', 'so-so');

const mood = (entries, voice) => {
  const known = entries.filter(({ data }) => optionLabel('mood', 'value', data.value));
  const moods = distinct(known.map(({ data }) => moodWord(data.value)));
  if (moods.length > 1) return `was by turns ${listed(moods)}`;
  if (moods.length === 0) return `had a mood noted ${at(entries[0], voice)}`;
  return phrase('was', moods[0], known.length === 1 && at(known[0], voice));
};

// Activities and routines that are named as things ("Tummy time") get a sentence of their own in chapters.js.
const deeds = (entries, voice) => {
  const names = entries.map(({ data }) => data.name).filter((name) => isLabel(name) && isDeed(name));
  return distinct(names.map(midSentence))
    .slice(0, 3)
    .map((deed) =>
      deed.replace(/^(brushed|washed) (teeth|hair|hands)$/, (_, verb, part) =>
        phrase(verb, voice.possessive, part),
      ),
    );
};

export const DOINGS = { bottle, nursing, food, sleep, mood, activity: deeds, routine: deeds };
