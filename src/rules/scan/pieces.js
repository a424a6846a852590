// Cuts a report's lines into pieces, { text, spans, rest, continues, follows }, that each tell of one thing
// at most. A piece `continues` a sentence, or `follows` one on the same line.
import { readTimes } from './times.js';
import { topicOf } from './topics.js';

const SENTENCE_END = /(?<!\b(?:mr|mrs|ms|dr|approx|oz|temp))[.!?]+ (?=[a-z])/i;
const CLAUSE_END = /([,;] (?:and |then )*| (?:and then|then|and|so|&) )/i;
const VALUE = /\b(?<!')(w|d|s|bm|wet|dry|dirty|soiled|poop?|[pw]ee)\b|\d ?(oz|ml)/i;
// A form's own words around a time, or the name of whoever logged it.
const BYLINE =
  /^\W*(?:[a-z]\b\W*)?(?:(?:·|(?:\w+ed )?by |m(?:r|rs|s|iss)\b).*|[a-z. ]+·\W*|(?:today|time(?: given)?|(?:start|end)(?: time)?|until|till?|to)\W*)?$/i;
const SIGNATURE = /^\W*(?:(?:\w+ed )?by:?|m(?:r|rs|s|iss)\.?|staff:|teacher:)(?: [a-z.]+){1,3}$/i;
// A letter beside a time is an icon that recognition misread, unless it stands for a diaper.
const DIAPER_LETTER = /^\W*[wds]\b/i;
const LOGGED_TOGETHER = ['bottle', 'diaper', 'sleep', 'food'];

const read = (text) => ({ text, ...readTimes(text) });

/** Cuts a sentence that tells of several events into one piece for each time. */
const clausesOf = (sentence) => {
  const parts = sentence.split(CLAUSE_END);
  const clauses = [];
  let hasTime = false;
  for (let i = 0; i < parts.length; i += 2) {
    const isTimed = readTimes(parts[i]).spans.length > 0;
    if (i === 0 || (hasTime && isTimed)) clauses.push(parts[i]);
    else clauses.push(clauses.pop() + parts[i - 1] + parts[i]);
    hasTime ||= isTimed;
  }
  return clauses;
};

const cut = (text, places) => [0, ...places].map((from, i) => text.slice(from, places[i]).trim());

/** A row in which every time has a value of its own: "8:00 W  10:00 BM", "Wet 9:00  Dirty 11:00". */
const cellsOf = (text) => {
  const { spans } = readTimes(text);
  if (spans.length < 2) return [text];
  const timeFirst = cut(
    text,
    spans.slice(1).map(({ from }) => from),
  );
  if (timeFirst.every((cell, i) => spans[i].end || VALUE.test(cell.slice(i === 0 ? spans[0].to : 0))))
    return timeFirst;
  const timeLast = cut(
    text,
    spans.slice(0, -1).map(({ to }) => to),
  );
  const isDiaperList = topicOf(timeLast[0]) === 'diaper';
  return timeLast.every((cell) => VALUE.test(cell) || (isDiaperList && !/[a-z]{3}/i.test(cell)))
    ? timeLast
    : [text];
};

/** One time that opens a list of different care: "9:00 wet diaper, 5 oz formula". */
const listedAt = (text) => {
  const [time] = /^\W*\d\d?(?:[:.]\d\d ?(?:[ap]m?\b)?| ?[ap]m?\b)/i.exec(text) ?? [];
  const [first, ...parts] = text.split(/(, | [+&] | and )/i);
  let topic = time && parts.length > 0 && topicOf(readTimes(first).rest);
  if (!LOGGED_TOGETHER.includes(topic) || readTimes(text).spans[0]?.end) return [text];
  const told = [first];
  for (let i = 0; i < parts.length; i += 2) {
    const next =
      /diaper|nappy|formula|breast ?milk|\d.* bottle|bottle.*\d/i.test(parts[i + 1]) && topicOf(parts[i + 1]);
    const isNew = next !== topic && ['bottle', 'diaper'].includes(next);
    told.push(isNew ? `${time} ${parts[i + 1]}` : told.pop() + parts[i] + parts[i + 1]);
    if (isNew) topic = next;
  }
  return told;
};

const piecesOfLine = (line) =>
  line.split(SENTENCE_END).flatMap((sentence, place) =>
    clausesOf(sentence)
      .flatMap(cellsOf)
      .flatMap(listedAt)
      .map((text, i) => ({ ...read(text), continues: i > 0, follows: place > 0 })),
  );

export const isBareTime = ({ spans, rest }) =>
  spans.length > 0 && BYLINE.test(rest) && !DIAPER_LETTER.test(rest) && !topicOf(rest);

/** A screenshot's own clock: the first time, alone on its line, and written unlike the report's times. */
const withoutStatusBar = (pieces) => {
  const [first, ...others] = pieces.filter(({ spans }) => spans.length > 0);
  const next = pieces[pieces.indexOf(first) + 1];
  const isAlone = first && isBareTime(first) && !first.spans[0].end && !first.spans[0].start.half;
  const isOdd = others.some(({ spans }) => spans[0].start.half) || /\b(lte|[45]g)\b|\d%/i.test(next?.text);
  return isAlone && isOdd ? pieces.filter((piece) => piece !== first) : pieces;
};

export const piecesOf = (lines) =>
  withoutStatusBar(lines.filter((line) => !SIGNATURE.test(line) || topicOf(line)).flatMap(piecesOfLine));
