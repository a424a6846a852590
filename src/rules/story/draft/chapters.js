// Tells the day in order: the small hours, the morning, daycare, the afternoon and the evening.
import { DOINGS, isOpenEnded } from './doings.js';
import { asThing, isDeed, isLabel } from './labels.js';
import { distinct, groupsOf, joined, phrase, sentence, shortList } from './prose.js';

const PARAGRAPH_LENGTH = 140;
const SENTENCE_LENGTH = 110;
const LATEST_START_OF_DAY = 9;

const PARTS = [
  { until: 5, noun: 'the small hours', leads: ['in the small hours', 'in the early hours'] },
  { until: 12, noun: 'the morning', leads: ['in the morning', 'that morning'] },
  {
    until: 17,
    noun: 'the afternoon',
    leads: ['in the afternoon', 'that afternoon'],
  },
  { until: 24, noun: 'the evening', leads: ['in the evening', 'when evening came,', 'that evening'] },
];
const MORNING = PARTS[1];
const DAYCARE = { noun: 'daycare', leads: ['at daycare'] };
const UNNAMED = { activity: 'an activity', routine: 'a routine' };

const partOf = ({ source, startAt }, voice) =>
  source === 'daycare' ? DAYCARE : PARTS.find(({ until }) => voice.hour(startAt) < until);

const doingsOf = (entries, voice) =>
  groupsOf(entries, ({ type }) => type)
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
const together = (doings) => {
  const sharesVerb = doings.every((doing) => doing.startsWith('had '));
  return joined(doings.map((doing, i) => (sharesVerb && i > 0 ? doing.slice('had '.length) : doing)));
};

const withAlso = (doings) =>
  doings.startsWith('was ') ? doings.replace('was', 'was also') : `also ${doings}`;

const thingsOf = (entries) => {
  const pastimes = entries.filter(
    ({ type, data }) => type in UNNAMED && !(isLabel(data.name) && isDeed(data.name)),
  );
  const named = pastimes.filter(({ data }) => isLabel(data.name)).map(({ data }) => asThing(data.name));
  return shortList(distinct(named.length > 0 ? named : pastimes.map(({ type }) => UNNAMED[type])), 5);
};

const thingsSentence = (things, part, lead, voice) => {
  // "Time for tummy time" would trip the tongue.
  if (/time\b/.test(things.replace('bedtime ', '')) || !voice.isNew(lead ? 'time for' : 'also time for')) {
    return sentence(part.noun, !lead && 'also', 'brought', things);
  }
  return sentence(lead, 'there was', !lead && 'also', 'time for', things);
};

const chapter = (entries, hasOpened, voice) => {
  const part = partOf(entries[0], voice);
  const told = [];
  const lead = () => {
    if (told.length > 0) return '';
    return hasOpened && part === MORNING ? 'later that morning' : voice.pick(...part.leads);
  };
  const waking = entries.filter((entry) => !isOpenEnded(entry, voice));
  inBreaths(doingsOf(waking, voice)).forEach((doings, i) => {
    told.push(sentence(lead(), voice.who(), i === 1 ? withAlso(together(doings)) : together(doings)));
  });
  const things = thingsOf(entries);
  if (things) told.push(thingsSentence(things, part, lead(), voice));
  // The day's last sleep is told last, after the bath and the story.
  const [bedtime] = doingsOf(
    entries.filter((entry) => isOpenEnded(entry, voice)),
    voice,
  );
  return phrase(...told, bedtime && sentence(lead(), voice.who(), bedtime));
};

/** A day that starts with an early feed at home opens with that feed. */
const opensTheDay = (entry, voice) =>
  ['bottle', 'nursing', 'food'].includes(entry?.type) &&
  partOf(entry, voice) === MORNING &&
  voice.hour(entry.startAt) <= LATEST_START_OF_DAY &&
  entry.data.amountMl !== 0 &&
  !entry.refused;

const opening = (entry, voice) => {
  const [doing] = doingsOf([entry], voice);
  const how = doing
    .replace(/^had/, 'with')
    .replace(/^nursed/, 'by nursing')
    .replace(/ for breakfast$/, '');
  return sentence(voice.who(), voice.pick('began', 'started'), 'the day', how);
};

export const chapterParagraphs = (day, voice) => {
  const entries = day.filter(({ type }) => type in DOINGS);
  const hasOpened = opensTheDay(entries[0], voice);
  const paragraphs = [hasOpened ? opening(entries[0], voice) : ''];
  const rest = hasOpened ? entries.slice(1) : entries;
  for (const group of groupsOf(rest, (entry) => partOf(entry, voice))) {
    if (paragraphs[paragraphs.length - 1].length >= PARAGRAPH_LENGTH) {
      voice.startParagraph();
      paragraphs.push('');
    }
    paragraphs.push(phrase(paragraphs.pop(), chapter(group, hasOpened, voice)));
  }
  return paragraphs;
};
