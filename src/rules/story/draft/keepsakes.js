// The part a family keeps the story for: milestones, photos and their own words.
import { templateOf } from '../../milestones.js';
import { ofType } from '../../totals.js';
import { TRACKER } from '../../trackers.js';
import { asThing, isDeed, isLabel } from './labels.js';
import { distinct, excerpt, inWords, phrase, quoted, sentence, several } from './prose.js';

const MOST_MILESTONES = 8;
const MOST_CAPTIONS = 4;
const MOST_NOTES = 6;
const LONGEST_CAPTION = 240;
const LONGEST_NOTE = 600;
const LONGEST_PARAGRAPH = 260;
const ROOM_FOR_NOTES = 1500;
const NAMED_TYPES = ['food', 'activity', 'routine'];
const OCCASIONS = { nursing: 'feed', food: 'meal', diaper: 'diaper change', potty: 'potty visit' };

const when = ({ startAt, source, data }, voice) =>
  phrase(source === 'daycare' && 'at daycare', !data.dateOnly && `at ${voice.clock(startAt)}`);

const introduced = (lead, text) => sentence(text ? `${lead}: ${quoted(text)}` : lead);

const onlyMilestone = (entry, voice) => {
  const time = when(entry, voice);
  // In one sentence with "milestone", a skill that speaks of help or the body reads as a rating.
  if (templateOf(entry) && entry.data.name)
    return phrase(
      sentence(voice.who(), 'reached a milestone', time),
      sentence('it was', quoted(entry.data.name)),
    );
  const isBigMoment = time && voice.pick('moment', 'milestone') === 'moment';
  const lead = isBigMoment ? `${voice.whose()} big moment came` : `${voice.who()} reached a milestone`;
  return introduced(phrase(lead, time), entry.data.name);
};

const milestones = (entries, voice) => {
  if (entries.length === 1) return onlyMilestone(entries[0], voice);
  const named = entries.filter(({ data }) => data.name).slice(0, MOST_MILESTONES);
  const told = named.map((entry, i) => {
    const which = ['one', 'another'][i] ?? 'and another';
    const time = when(entry, voice);
    return time
      ? introduced(`${which} came ${time}`, entry.data.name)
      : sentence(which, 'was', quoted(entry.data.name));
  });
  return phrase(sentence(voice.whose(), 'day held', several(entries.length, 'milestone')), ...told);
};

const photos = (entries, voice) => {
  const captions = distinct(
    entries.map(({ data }) => excerpt(data.caption, LONGEST_CAPTION)).filter(Boolean),
  );
  if (entries.length === 1) {
    const [{ source, startAt }] = entries;
    return introduced(
      `there is a photo from ${source === 'daycare' ? 'daycare' : voice.clock(startAt)}`,
      captions[0],
    );
  }
  return phrase(
    sentence(`there are ${inWords(entries.length)} photos to remember the day by`),
    ...captions
      .slice(0, MOST_CAPTIONS)
      .map((caption, i) => introduced(['one is captioned', 'another'][i] ?? 'and another', caption)),
  );
};

/** Each piece of the family's own writing on an entry, other than a milestone's name or a caption. */
const writingsOf = (entry) => {
  const { type, data } = entry;
  const longName = NAMED_TYPES.includes(type) && !isLabel(data.name) && data.name;
  return [type === 'note' && data.text, longName, data.note].filter(Boolean).map((text) => ({ entry, text }));
};

const occasionOf = ({ type, startAt, data }, voice) => {
  if (NAMED_TYPES.includes(type) && isLabel(data.name) && !isDeed(data.name)) return asThing(data.name);
  const occasion = OCCASIONS[type] ?? TRACKER[type].label.toLowerCase();
  return phrase('the', !data.dateOnly && voice.clock(startAt), occasion);
};

const noteLead = ({ entry, text }, voice) => {
  if (entry.source === 'daycare') {
    return voice.isNew('daycare note') ? 'a note came home from daycare' : 'daycare also wrote';
  }
  if (text === entry.data.note) return `a note about ${occasionOf(entry, voice)} says`;
  const time = voice.clock(entry.startAt);
  if (voice.isNew('note')) return `a note from ${time} ${voice.pick('says', 'reads')}`;
  return voice.isNew('second note') ? `another, from ${time}` : `and at ${time}`;
};

const notes = (day, voice) => {
  const writings = distinct(day.flatMap(writingsOf), ({ text }) => text);
  // Notes and milestones get the room first; remarks on routine care take what is left.
  const isOwn = ({ entry }) => entry.type === 'note' || entry.type === 'milestone';
  const chosen = new Map();
  let room = ROOM_FOR_NOTES;
  for (const writing of [...writings.filter(isOwn), ...writings.filter((other) => !isOwn(other))]) {
    const text = chosen.size < MOST_NOTES && excerpt(writing.text, Math.min(room, LONGEST_NOTE));
    if (!text) continue;
    chosen.set(writing, text);
    room -= text.length;
  }
  const told = writings
    .filter((writing) => chosen.has(writing))
    .map((writing) => introduced(noteLead(writing, voice), chosen.get(writing)));
  const hasMore = writings.some((writing) => chosen.get(writing) !== writing.text);
  if (told.length > 0) return phrase(...told, hasMore && 'There is more in the Timeline.');
  // A note that cannot be quoted is mentioned only when the story would otherwise be blank.
  const { length } = ofType(day, 'note');
  return length === day.length
    ? sentence(`the Timeline holds ${several(length, 'note')} from ${voice.whose()} day`)
    : '';
};

const KEEPSAKES = { milestone: milestones, photo: photos };

export const keepsakeParagraphs = (day, voice) => {
  voice.startParagraph();
  const moments = Object.entries(KEEPSAKES).map(([type, wording]) => {
    const entries = ofType(day, type);
    return entries.length > 0 && wording(entries, voice);
  });
  const paragraphs = [phrase(...moments), notes(day, voice)];
  return phrase(...paragraphs).length > LONGEST_PARAGRAPH ? paragraphs : [phrase(...paragraphs)];
};
