// Care that is told once for the whole day. A row takes the day's entries of one type, oldest first, and gives
// a sentence or a list of sentences. The wording states what was done or measured, and never rates it.
import { ofType, volumeOf } from '../../totals.js';
import { listed } from '../../wording.js';
import {
  distinct,
  groupsOf,
  howOften,
  inWords,
  joined,
  phrase,
  sentence,
  several,
  shortList,
} from './prose.js';

const MOST_LISTED = 6;
const DIAPERS = { wet: 'wet', dirty: 'dirty', both: 'wet and dirty' };
const PLACES = { fridge: 'in the fridge', freezer: 'in the freezer' };
const POTTY = { success: ['success', 'successes'], attempt: ['try', 'tries'], accident: ['accident'] };
const MEASURES = [
  ['weightKg', 'weight', (size) => `weighed ${size}`],
  ['lengthCm', 'length', (size) => `was ${size} long`],
  ['headCm', 'length', (size) => `measured ${size} around the head`],
];

const isDaycare = ({ source }) => source === 'daycare';

/** "at 8:00 am and 2:00 pm", or a count when there are too many to read out. */
const when = (entries, voice) => {
  const times = listed(distinct(entries.map(({ startAt }) => voice.clock(startAt))));
  const timing = entries.length > MOST_LISTED ? howOften(entries.length) : `at ${times}`;
  return phrase(entries.every(isDaycare) && 'at daycare', timing);
};

const daycareShare = (entries) => {
  const count = entries.filter(isDaycare).length;
  if (count === entries.length) return ' at daycare';
  return count > 0 ? `, ${inWords(count)} of them at daycare` : '';
};

const milk = (entries, voice) =>
  phrase(volumeOf(entries) > 0 && `${voice.quantity('volume', volumeOf(entries))} of`, 'milk');

const diaper = (entries, voice) => {
  if (entries.length === 1) {
    return phrase(voice.who(), 'had a', DIAPERS[entries[0].data.kind], 'diaper', when(entries, voice));
  }
  const lead = voice.pick('along the way', 'through the day', 'all told,');
  return `${lead} there were ${several(entries.length, 'diaper change')}${daycareShare(entries)}`;
};

const potty = (entries, voice) => {
  const outcomes = Object.entries(POTTY).flatMap(([outcome, words]) => {
    const count = entries.filter(({ data }) => data.outcome === outcome).length;
    return count > 0 ? [several(count, ...words)] : [];
  });
  const tally = listed(outcomes) || several(entries.length, 'visit');
  return `on the potty front, ${voice.who()} had ${tally}${daycareShare(entries)}`;
};

const pumping = (entries, voice) => {
  const sessions =
    entries.length === 1 ? `pumping ${when(entries, voice)}` : several(entries.length, 'pumping session');
  return volumeOf(entries) > 0
    ? `${sessions} gave ${milk(entries, voice)}`
    : `there was pumping ${when(entries, voice)}`;
};

const milkStorage = (entries, voice) => {
  const amounts = groupsOf(entries, ({ data }) => data.location).map((group, i) => {
    const amount = milk(group, voice);
    return phrase(i > 0 ? amount.replace(' of milk', '') : amount, PLACES[group[0].data.location]);
  });
  return `the family stored ${listed(amounts)}`;
};

const healthObs = (entries, voice) => {
  const measured = entries.filter(({ data }) => Number.isFinite(data.temperatureC));
  const others = entries.filter((entry) => !measured.includes(entry));
  const readings = measured.map(
    (entry) => `${voice.quantity('temperature', entry.data.temperatureC)} ${when([entry], voice)}`,
  );
  const noted = others.length === 1 ? 'a health observation was' : 'health observations were';
  return [
    measured.length > 0 &&
      `${voice.whose()} temperature was ${shortList(readings, MOST_LISTED * 2, 'taken again later')}`,
    others.length > 0 && `${noted} written down ${when(others, voice)}`,
  ];
};

const medicineOf = ({ data }) => phrase(data.name || 'medicine', data.dose && `(${data.dose})`);

const medication = (entries, voice) => {
  const doses = groupsOf(entries, (entry) => medicineOf(entry).toLowerCase()).map(
    (group) => `${medicineOf(group[0])} ${when(group, voice)}`,
  );
  return `${voice.who()} was given ${shortList(doses, MOST_LISTED, 'other medicine')}`;
};

const measurement = (entries, voice) => {
  const sizes = MEASURES.flatMap(([key, kind, wording]) => {
    const latest = entries.filter(({ data }) => Number.isFinite(data[key])).pop();
    return latest ? [wording(voice.quantity(kind, latest.data[key]))] : [];
  });
  return `${voice.who()} ${joined(sizes) || 'was measured'}`;
};

export const CARE = { healthObs, medication, measurement, diaper, potty, pumping, milkStorage };

export const careParagraph = (day, voice) => {
  voice.startParagraph();
  const told = Object.entries(CARE).flatMap(([type, wording]) => {
    const entries = ofType(day, type);
    return entries.length > 0 ? wording(entries, voice) : [];
  });
  return phrase(...told.map((words) => sentence(words)));
};
