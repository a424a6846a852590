// Gathers a report's lines into events, { type, spans, text, columns }, wherever the layout puts the time:
// on the same line as the words, on the line above them, or on the line below.
import { isBareTime, piecesOf } from './pieces.js';
import { minutesIn, minutesOfSpan } from './times.js';
import { OTHER, headingType, topicOf } from './topics.js';

const MOST_DETAIL_LINES = 4;
const FORM_FIELD =
  /^(?:type|name|dose|result|food|amount(?: \w+)?|quantity|duration|offered|consumed|drank) ?:/i;
const AMOUNT_ONLY = /^\W*(?:(?:ate|drank|took) )?(?:all|most|some|half|none|[\d.]+ ?(?:oz|ounces|mls?))\W*$/i;
const ANOTHER_TIME = /\b(later|earlier|another|also|again|then|today|too|morning|afternoon)\b/i;
const COLUMN_NAMES =
  /^(?:\W*\b(?:time|type|event|details?|amount|offered|left|taken|drank|consumed|eaten|result|staff|initials|start|end|down|up|from|to|minutes|duration|oz|ml|ounces|contents|by)\b)+\W*$/i;

/** Whether an untimed line goes on describing the event above it. */
const isDetailOf = ({ words, heading, details, isNapStart }, { text, follows }) => {
  if (details >= MOST_DETAIL_LINES) return false;
  if (FORM_FIELD.test(text)) return true;
  const topic = topicOf(text);
  if (isNapStart) return (topic ?? heading) === 'sleep' && Boolean(minutesIn(text));
  if (!words) return Boolean(topic ?? heading);
  const own = topicOf(words, heading);
  if (AMOUNT_ONLY.test(text) && ['food', 'bottle'].includes(own)) return true;
  if (follows && topic && topic === own) return !ANOTHER_TIME.test(text);
  const label = headingType(words);
  if (headingType(text)) return label === 'food' && headingType(text) === 'food';
  return Boolean(label) || (details > 0 && (!topic || topic === own));
};

/** Whether a timed line gives the span or the end of the nap above it: "12:20", "Nap", "Until 1:55". */
const isEndOf = ({ words, heading, spans }, piece) =>
  topicOf(words, heading) === 'sleep' &&
  !spans[0].end &&
  (isBareTime(piece)
    ? (Boolean(words) && Boolean(piece.spans[0].end)) || /^\W*(until|till?|to|end)/i.test(piece.text)
    : Boolean(piece.spans[0].end) && minutesOfSpan(piece.spans[0])[0] === minutesOfSpan(spans[0])[0]);

/** The lines just above a bare time that tell of one thing. */
const wordsAbove = (waiting) => {
  const lines = waiting.slice(-MOST_DETAIL_LINES);
  if (lines.some((text) => FORM_FIELD.test(text)))
    return lines.filter((text) => FORM_FIELD.test(text)).join(' | ');
  const topics = lines.map((text) => topicOf(text));
  const topic = topics.filter(Boolean).pop();
  return topic ? lines.slice(topics.indexOf(topic)).join(' | ') : '';
};

// The page is what has been read so far: the `previous` line, the last `heading` and `columns`, the
// untimed lines that are `waiting` for a time, and the event that is `open` to more details.
const addUntimed = (page, piece) => {
  const { open } = page;
  const { text } = piece;
  if (COLUMN_NAMES.test(text) || /^time\b.*\b(oz|ml)\b/i.test(text)) {
    page.columns = text;
  } else if (open && isDetailOf(open, piece)) {
    Object.assign(open, { words: `${open.words} | ${text}`, details: open.details + 1 });
  } else if (headingType(text)) {
    Object.assign(page, { heading: headingType(text), columns: text, waiting: [], open: null });
  } else {
    page.waiting.push(text);
    page.open = null;
  }
};

const addTimed = (page, piece) => {
  const { events, open, heading, columns } = page;
  const { spans } = piece;
  if (open && isEndOf(open, piece)) {
    open.spans = [...open.spans, ...spans];
    page.open = null;
    return;
  }
  const isBare = isBareTime(piece);
  const last = piece.continues && events[events.length - 1];
  // A span of time after a feed or a diaper is not one more of them.
  if (last && isBare && spans[0].end && !last.spans[0].end && topicOf(last.words, last.heading) !== 'sleep')
    return;
  const borrowed = isBare && (last ? last.words : wordsAbove(page.waiting));
  const words = isBare ? borrowed : piece.rest;
  const event = {
    spans,
    words,
    heading: last ? topicOf(last.words, last.heading) : heading,
    columns,
    details: 0,
    // A time right under "Nap" is complete, so the next line belongs to the next event.
    isNapStart: !words && heading === 'sleep' && page.previous === columns,
  };
  const isWholeNap = heading === 'sleep' && (spans[0].end || spans.length > 1);
  events.push(event);
  Object.assign(page, { open: borrowed || isWholeNap ? null : event, waiting: [] });
};

export const eventsOf = (lines) => {
  const page = { events: [], waiting: [], columns: '' };
  for (const piece of piecesOf(lines)) {
    if (piece.spans.length > 0) addTimed(page, piece);
    else addUntimed(page, piece);
    page.previous = piece.text;
  }
  return page.events
    .map(({ words, heading, spans, columns }) => ({
      type: topicOf(words, heading),
      spans,
      text: words,
      columns,
    }))
    .filter(({ type }) => type && type !== OTHER);
};
