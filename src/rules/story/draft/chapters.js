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
  { until: 17, noun: 'the afternoon', leads: ['in the afternoon', 'that afternoon'] },
  { until: 24, noun: 'the evening', leads: ['in the evening', 'that evening'] },
];
const MORNING = PARTS[1];
const DAYCARE = { noun: 'daycare', leads: ['at daycare'] };
const UNNAMED = { activity: 'an activity', routine: 'a routine' };

// The same doings as things, so that a child with no pronoun is not named in every sentence.
const AS_THINGS = [
  [/^had (?!a mood)/, ''],
  [/^napped /, 'a nap '],
  [/^slept from /, 'a sleep from '],
  [/^slept for (.*) in /, '$1 of sleep in '],
  [/^nursed twice$/, 'two nursing sessions'],
  [/^nursed (.*) times$/, '$1 nursing sessions'],
  [/^nursed (?:again )?for (.*) at /, '$1 of nursing at '],
];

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

const asThings = (doings) => {
  const forms = doings.map((doing) => AS_THINGS.find(([verb]) => verb.test(doing)));
  return forms.every(Boolean) && joined(doings.map((doing, i) => doing.replace(...forms[i])));
};

const firstSentence = (doings, part, lead, voice) => {
  const things = voice.wouldRepeatName() && asThings(doings);
  if (!things) return sentence(lead, voice.who(), together(doings));
  return sentence(part === DAYCARE ? 'time at daycare included' : `${lead} came`, things);
};

const bedtimeSentence = (bedtime, lead, voice) =>
  voice.wouldRepeatName()
    ? sentence(lead, bedtime.replace(/^\w+ \w+/, 'sleep came').replace('slept', 'lasted'))
    : sentence(lead, voice.who(), bedtime);

const thingsOf = (entries) => {
  const pastimes = entries.filter(
    ({ type, data }) => type in UNNAMED && !(isLabel(data.name) && isDeed(data.name)),
  );
  const named = pastimes.filter(({ data }) => isLabel(data.name)).map(({ data }) => asThing(data.name));
  return shortList(distinct(named.length > 0 ? named : pastimes.map(({ type }) => UNNAMED[type])), 5);
};

const thingsSentence = (things, part, lead, voice) => {
  // "Time for tummy time" and "brought the park" would trip the tongue.
  const isTime = /time\b/.test(things.replace('bedtime ', ''));
  const isRepeat = !voice.isNew(lead ? 'time for' : 'time for too') && !things.startsWith('the ');
  return isTime || isRepeat
    ? sentence(part.noun, 'brought', things, !lead && 'too')
    : sentence(lead, 'there was time for', things, !lead && 'too');
};

const chapter = (entries, hasOpened, voice) => {
  const part = partOf(entries[0], voice);
  const told = [];
  const lead = () => {
    if (told.length > 0) return '';
    if (hasOpened && part === MORNING) return 'later that morning';
    const picked = voice.pick(...part.leads);
    // "That afternoon" needs something before it to refer to, and once in a story is enough.
    const fits = !picked.startsWith('that') || (voice.hasNamedChild() && voice.isNew('that'));
    return fits ? picked : part.leads[0];
  };
  const waking = entries.filter((entry) => !isOpenEnded(entry, voice));
  inBreaths(doingsOf(waking, voice)).forEach((doings, i) => {
    if (i === 0) told.push(firstSentence(doings, part, lead(), voice));
    else told.push(sentence(voice.who(), i === 1 ? withAlso(together(doings)) : together(doings)));
  });
  const things = thingsOf(entries);
  if (things) told.push(thingsSentence(things, part, lead(), voice));
  // The day's last sleep is told last, after the bath and the story.
  const [bedtime] = doingsOf(
    entries.filter((entry) => isOpenEnded(entry, voice)),
    voice,
  );
  return phrase(...told, bedtime && bedtimeSentence(bedtime, lead(), voice));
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
