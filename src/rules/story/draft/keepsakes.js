// The part a family keeps the story for: milestones, photos and their own words.
import { ofType } from '../../totals.js';
import { TRACKER } from '../../trackers.js';
import { splitSentences } from '../sentences.js';
import { isLabel } from './labels.js';
import { distinct, phrase, quoted, sentence, several } from './prose.js';

const MOST_MILESTONES = 8;
const MOST_CAPTIONS = 4;
const MOST_NOTES = 6;
const LONGEST_CAPTION = 240;
const LONGEST_NOTE = 600;
const ROOM_FOR_NOTES = 1500;
const NAMED_TYPES = ['food', 'activity', 'routine'];
const OCCASIONS = { nursing: 'feed', food: 'meal', diaper: 'diaper change', potty: 'potty visit' };

/** The text, or as many of its opening sentences as fit. Empty when not even one does. */
const excerpt = (text, longest) => {
  if (text.length <= longest) return text;
  let end = 0;
  for (const part of splitSentences(text)) {
    const next = text.indexOf(part, end) + part.length;
    if (next > longest) break;
    end = next;
  }
  return text.slice(0, end);
};

const when = ({ startAt, source, data }, voice) =>
  phrase(source === 'daycare' && 'at daycare', !data.dateOnly && `at ${voice.clock(startAt)}`);

const introduced = (lead, text) => sentence(text ? `${lead}: ${quoted(text)}` : lead);

const milestoneLead = (entry, i, count, voice) => {
  const time = when(entry, voice);
  if (i > 0)
    return time
      ? `${i === 1 ? 'another came' : 'and another'} ${time}`
      : i === 1
        ? 'there was another'
        : 'and another';
  if (count > 1)
    return phrase(`it was a day of milestones for ${voice.name}. One`, time ? `came ${time}` : 'was this');
  if (!time) return `${voice.who()} reached a milestone`;
  return voice.pick('the big moment', 'milestone') === 'milestone'
    ? `${voice.who()} reached a milestone ${time}`
    : `${voice.whose()} big moment came ${time}`;
};

const milestones = (entries, voice) => {
  const told = entries.slice(0, MOST_MILESTONES).map((entry, i) => {
    const lead = milestoneLead(entry, i, entries.length, voice);
    const name = excerpt(entry.data.name, LONGEST_CAPTION);
    return introduced(name ? lead : lead.replace('was this', 'is in the Timeline'), name);
  });
  const rest = entries.length - told.length;
  return phrase(...told, rest > 0 && sentence(`the Timeline holds ${several(rest, 'more', 'more')}`));
};

const photos = (entries, voice) => {
  const captions = distinct(
    entries.map(({ data }) => excerpt(data.caption, LONGEST_CAPTION)).filter(Boolean),
  );
  if (entries.length === 1) {
    const photo = `a photo was taken ${when(entries[0], voice)}`.trim();
    return introduced(captions[0] ? `${photo}, with the words` : photo, captions[0]);
  }
  return phrase(
    sentence(`the day left ${several(entries.length, 'photo')} to keep`),
    ...captions
      .slice(0, MOST_CAPTIONS)
      .map((caption, i) => introduced(['one says', 'another says'][i] ?? 'and another', caption)),
  );
};

/** Each piece of the family's own writing on an entry, other than a milestone's name or a caption. */
const writingsOf = (entry) => {
  const { type, data } = entry;
  const longName = NAMED_TYPES.includes(type) && !isLabel(data.name) && data.name;
  return [type === 'note' && data.text, longName, data.note].filter(Boolean).map((text) => ({ entry, text }));
};

const noteLead = (entry, i, voice) => {
  if (entry.source === 'daycare') return i % 2 ? 'daycare also wrote' : 'a note came home from daycare';
  const time = !entry.data.dateOnly && voice.clock(entry.startAt);
  if (entry.type !== 'note') {
    return phrase(
      'a note on the',
      time,
      OCCASIONS[entry.type] ?? TRACKER[entry.type].label.toLowerCase(),
      'says',
    );
  }
  if (i === 0)
    return (
      voice.pick('this was written down at', 'a few words were kept at', 'a note was left at') + ` ${time}`
    );
  return `${i % 2 ? 'and at' : 'then, at'} ${time}`;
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
    .map((writing, i) => introduced(noteLead(writing.entry, i, voice), chosen.get(writing)));
  const hasMore = writings.some((writing) => chosen.get(writing) !== writing.text);
  if (told.length > 0) return phrase(...told, hasMore && 'There is more in the Timeline.');
  // A note that cannot be quoted is mentioned only when the story would otherwise be blank.
  const { length } = ofType(day, 'note');
  return length === day.length ? sentence(`the Timeline holds ${several(length, 'note')} from the day`) : '';
};

export const KEEPSAKES = { milestone: milestones, photo: photos };

export const keepsakeParagraphs = (day, voice) => {
  voice.startParagraph();
  const moments = Object.entries(KEEPSAKES).map(([type, wording]) => {
    const entries = ofType(day, type);
    return entries.length > 0 && wording(entries, voice);
  });
  return [phrase(...moments), notes(day, voice)];
};
