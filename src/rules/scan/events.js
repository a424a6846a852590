// Gathers a report's lines into events, { type, spans, text, columns }, wherever the layout puts the time:
// on the same line as the words, on the line above them, or on the line below.
import { readTimes } from './times.js';
import { OTHER, headingType, topicOf } from './topics.js';

const MOST_DETAIL_LINES = 3;
const SENTENCE_END = /(?<!\b(?:mr|mrs|ms|dr|approx|oz|temp))[.!?]+ (?=[a-z])/i;
const CLAUSE_END = /([,;] (?:and |then )*| (?:and then|then|and) )/i;
const BYLINE = /^\W*(?:(?:·|by |m(?:r|rs|s|iss)\b).*|today\W*)?$/i;
const COLUMN_NAMES =
  /^(?:\W*\b(?:time|type|event|details?|amount|offered|taken|drank|consumed|eaten|result|staff|initials|start|end|down|up|from|to|minutes|duration|oz|ml|ounces|contents|by)\b)+\W*$/i;

const read = (text) => ({ text, ...readTimes(text) });

/** Cuts a sentence that tells of several events into one piece for each time. */
const clausesOf = (sentence) => {
  const clauses = [];
  let joiner = '';
  sentence.split(CLAUSE_END).forEach((words, i) => {
    if (i % 2) return (joiner = words);
    const [last, isTimed] = [clauses[clauses.length - 1], readTimes(words).spans.length > 0];
    if (last && !(last.isTimed && isTimed))
      Object.assign(last, { text: last.text + joiner + words, isTimed: last.isTimed || isTimed });
    else clauses.push({ text: words, isTimed });
  });
  return clauses.map(({ text }, i) => ({ ...read(text), continues: i > 0 }));
};

const piecesOf = (line) => line.split(SENTENCE_END).flatMap(clausesOf);
const isBareTime = ({ spans, rest }) => spans.length > 0 && BYLINE.test(rest);

/** A screenshot's own clock: the first time, alone on its line, and written unlike the report's times. */
const withoutStatusBar = (pieces) => {
  const [first, ...others] = pieces.filter(({ spans }) => spans.length > 0);
  const next = pieces[pieces.indexOf(first) + 1];
  const isAlone = first && isBareTime(first) && !first.spans[0].end && !first.spans[0].start.half;
  const isOdd = others.some(({ spans }) => spans[0].start.half) || /\b(lte|[45]g)\b|\d%/i.test(next?.text);
  return isAlone && isOdd ? pieces.filter((piece) => piece !== first) : pieces;
};

/** Whether an untimed line goes on describing the event above it. */
const isDetailOf = (event, { text }) => {
  const topic = topicOf(text);
  if (event.details >= MOST_DETAIL_LINES) return false;
  if (!event.words.trim()) return Boolean(topic ?? event.heading);
  const label = headingType(event.words);
  if (label) return !headingType(text) || (label === 'food' && headingType(text) === 'food');
  return event.details > 0 && !headingType(text) && topic === topicOf(event.words, event.heading);
};

/** Whether a timed line gives the span or the end of the nap above it: "12:20", "Nap", "Until 1:55". */
const isEndOf = ({ words, spans }, piece) =>
  headingType(words) === 'sleep' &&
  !spans[0].end &&
  !topicOf(piece.rest) &&
  (Boolean(piece.spans[0].end) || /^\W*(until|till?|to|end)/i.test(piece.text));

/** The lines just above a bare time that tell of one thing. */
const wordsAbove = (waiting) => {
  const lines = waiting.slice(-MOST_DETAIL_LINES);
  const topics = lines.map((text) => topicOf(text));
  const topic = topics.filter(Boolean).pop();
  return topic ? lines.slice(topics.indexOf(topic)).join(' | ') : '';
};

export const eventsOf = (lines) => {
  const events = [];
  let heading, columns, open;
  let waiting = [];

  for (const piece of withoutStatusBar(lines.flatMap(piecesOf))) {
    const { text, spans, rest } = piece;
    if (spans.length === 0) {
      if (COLUMN_NAMES.test(text) || /^time\b.*\b(oz|ml)\b/i.test(text)) columns = text;
      else if (open && isDetailOf(open, piece)) {
        open.words += ` | ${text}`;
        open.details += 1;
      } else {
        open = null;
        if (headingType(text)) [heading, columns, waiting] = [headingType(text), text, []];
        else waiting.push(text);
      }
      continue;
    }
    const last = events[events.length - 1];
    if (open && isEndOf(open, piece)) {
      open.spans = [...open.spans, ...spans];
      open = null;
      continue;
    }
    const event = { spans, words: rest, heading, columns, details: 0 };
    const above = isBareTime(piece) ? wordsAbove(waiting) : '';
    if (piece.continues && last) {
      event.heading = topicOf(last.words, last.heading);
      if (isBareTime(piece)) event.words = last.words;
    } else if (isBareTime(piece)) event.words = above;
    events.push(event);
    open = above || (heading === 'sleep' && spans[0].end) ? null : event;
    waiting = [];
  }

  return events
    .map(({ words, heading: above, spans, columns: names }) => ({
      type: topicOf(words, above),
      spans,
      text: words,
      columns: names ?? '',
    }))
    .filter(({ type }) => type && type !== OTHER);
};
