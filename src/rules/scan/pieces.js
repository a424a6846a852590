// Cuts a report's lines into pieces, { text, spans, rest, continues }, that each tell of one thing at most.
import { readTimes } from './times.js';

const SENTENCE_END = /(?<!\b(?:mr|mrs|ms|dr|approx|oz|temp))[.!?]+ (?=[a-z])/i;
const CLAUSE_END = /([,;] (?:and |then )*| (?:and then|then|and|&) )/i;
const NEXT_CELL = /(?<=[a-z]) (?=\d\d?:\d\d)/i;
// A form's own words around a time, or the name of whoever logged it.
const BYLINE =
  /^\W*(?:(?:·|by |m(?:r|rs|s|iss)\b).*|(?:today|time(?: given)?|start|end|until|till?|to)\W*)?$/i;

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

/** A row of cells that each open with a time: "8:00 W  10:00 BM". */
const cellsOf = (text) => {
  const cells = text.split(NEXT_CELL);
  return cells.every((cell) => /^\d\d?:\d\d/.test(cell) && /\b(w|d|s|bm|wet|dry|dirty|soiled)$/i.test(cell))
    ? cells
    : [text];
};

const piecesOfLine = (line) =>
  line.split(SENTENCE_END).flatMap((sentence) =>
    clausesOf(sentence)
      .flatMap(cellsOf)
      .map((text, i) => ({ ...read(text), continues: i > 0 })),
  );

export const isBareTime = ({ spans, rest }) => spans.length > 0 && BYLINE.test(rest);

/** A screenshot's own clock: the first time, alone on its line, and written unlike the report's times. */
const withoutStatusBar = (pieces) => {
  const [first, ...others] = pieces.filter(({ spans }) => spans.length > 0);
  const next = pieces[pieces.indexOf(first) + 1];
  const isAlone = first && isBareTime(first) && !first.spans[0].end && !first.spans[0].start.half;
  const isOdd = others.some(({ spans }) => spans[0].start.half) || /\b(lte|[45]g)\b|\d%/i.test(next?.text);
  return isAlone && isOdd ? pieces.filter((piece) => piece !== first) : pieces;
};

export const piecesOf = (lines) => withoutStatusBar(lines.flatMap(piecesOfLine));
