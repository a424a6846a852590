// Tells the day in order: the small hours, the morning, daycare, the afternoon and the evening.
import { DOINGS, isOpenEnded } from './doings.js';
import { asThing, isDeed, isLabel } from './labels.js';
import { distinct, groupsOf, howOften, joined, phrase, sentence, shortList } from './prose.js';

const PARAGRAPH_LENGTH = 140;
const SENTENCE_LENGTH = 110;
const LATEST_START_OF_DAY = 9;

const PARTS = [
  { until: 5, noun: 'the small hours', leads: ['in the small hours', 'in the early hours'] },
  { until: 12, noun: 'the morning', leads: ['in the morning', 'during the morning'] },
  {
    until: 17,
    noun: 'the afternoon',
    leads: ['in the afternoon', 'during the afternoon', 'come afternoon,'],
  },
  { until: 24, noun: 'the evening', leads: ['in the evening', 'when evening came,', 'that evening'] },
];
const DAYCARE = { noun: 'daycare', again: 'the day there', leads: ['at daycare'] };
const UNNAMED = { activity: 'an activity', routine: 'a routine' };

const partOf = ({ source, startAt }, voice) =>
  source === 'daycare' ? DAYCARE : PARTS.find(({ until }) => voice.hour(startAt) < until);

const doingsOf = (entries, voice) =>
  groupsOf(entries, (entry) => (isOpenEnded(entry, voice) ? 'last sleep' : entry.type))
    .flatMap((group) => DOINGS[group[0].type](group, voice))
    .filter(Boolean);

/** Shares the phrases out among sentences that can be read in one breath. */
const inBreaths = (doings) => {
  const breaths = [];
  for (const doing of doings) {
    const last = breaths[breaths.length - 1];
    const fits = last && last.length < 3 && [...last, doing].join(', ').length <= SENTENCE_LENGTH;
    if (fits && (last.length < 2 || !last.join(' ').includes(','))) last.push(doing);
    else breaths.push([doing]);
  }
  return breaths;
};

/** "had a bottle" and "had pasta" give "had a bottle and pasta". */
const together = (doings) =>
  joined(
    doings.every((doing) => doing.startsWith('had ')) ? doings.map((d, i) => (i ? d.slice(4) : d)) : doings,
  );

const thingsOf = (entries) => {
  const pastimes = entries.filter(
    ({ type, data }) => type in UNNAMED && !(isLabel(data.name) && isDeed(data.name)),
  );
  const named = pastimes.filter(({ data }) => isLabel(data.name)).map(({ data }) => asThing(data.name));
  if (named.length === 0) return joined(distinct(pastimes.map(({ type }) => UNNAMED[type])));
  const things = groupsOf(named, (thing) => thing.toLowerCase());
  return shortList(
    things.map(({ 0: thing, length }) => phrase(thing, length > 1 && `(${howOften(length)})`)),
    5,
  );
};

const chapter = (entries, voice) => {
  const part = partOf(entries[0], voice);
  const things = thingsOf(entries);
  // The day's last sleep is told last, after the bath and the story.
  const bedtime = things ? entries.filter((entry) => isOpenEnded(entry, voice)) : [];
  const waking = entries.filter((entry) => !bedtime.includes(entry));
  const told = inBreaths(doingsOf(waking, voice)).map((doings, i) =>
    sentence(i === 0 && voice.pick(...part.leads), voice.who(), i === 1 && 'also', together(doings)),
  );
  if (things) {
    const brought = voice
      .pick(...['brought', 'included'].map((verb) => `${part.noun}|${verb}`))
      .split('|')[1];
    const opening = told.length > 0 ? `${part.again ?? part.noun} also` : part.noun;
    told.push(sentence(opening, brought, things));
  }
  return phrase(...told, ...doingsOf(bedtime, voice).map((doing) => sentence(voice.who(), doing)));
};

/** A day that starts with an early feed at home opens with it. */
const opening = ([first], voice) => {
  if (!first || partOf(first, voice) !== PARTS[1] || voice.hour(first.startAt) > LATEST_START_OF_DAY)
    return '';
  const [doing] = doingsOf([first], voice);
  if (!['bottle', 'nursing', 'food'].includes(first.type) || doing.startsWith('was offered')) return '';
  const how = doing
    .replace(/^had/, 'with')
    .replace(/^nursed/, 'by nursing')
    .replace(/ for breakfast$/, '');
  return sentence(voice.who(), voice.pick('began', 'started'), 'the day', how);
};

export const chapterParagraphs = (day, voice) => {
  const entries = day.filter(({ type }) => type in DOINGS);
  const paragraphs = [opening(entries, voice)];
  const rest = paragraphs[0] ? entries.slice(1) : entries;
  for (const group of groupsOf(rest, (entry) => partOf(entry, voice))) {
    if (paragraphs[paragraphs.length - 1].length >= PARAGRAPH_LENGTH) {
      voice.startParagraph();
      paragraphs.push('');
    }
    paragraphs.push(phrase(paragraphs.pop(), chapter(group, voice)));
  }
  return paragraphs;
};
