// A full stop after one of these never ends a sentence.
const LEADS_ON = new Set('dr drs mr mrs ms mx prof st mt vs approx e.g i.e esp incl vit'.split(' '));
// A full stop after one of these ends a sentence only before a capital letter.
const MAY_LEAD_ON = new Set(
  'a.m p.m etc oz fl lb lbs tsp tbsp min mins hr hrs wk wks mo appt temp no jr sr'.split(' '),
);

const LINE = /[^\n\r\u2028\u2029]+/g;
export const QUOTATION = /"[^"]{1,300}"|“[^“”]{1,300}”/g;
// Closing quotes, brackets and trailing emoji belong to the sentence that they follow.
const ENDING = /([.!?…]+)(["'”’)\]]*)(?: ?[\u2600-\u27bf\u2b50\ud800-\udfff\ufe0f\u200d])*/g;
const CAPITAL_NEXT = /^\s*["'“‘(]?[A-ZÀ-Þ]/;

const wordBefore = (line, index) => /[A-Za-z.]*$/.exec(line.slice(Math.max(0, index - 12), index))[0];

const endsSentence = (line, ending) => {
  const [whole, stops, closers] = ending;
  const after = line.slice(ending.index + whole.length, ending.index + whole.length + 6);
  const word = wordBefore(line, ending.index);
  if (stops === '.' && LEADS_ON.has(word.toLowerCase())) return false;
  if (!/^\s/.test(after)) return /[a-z]{2}$/.test(word) && /^[A-Z][a-z]/.test(after);
  const trailsOff = stops.includes('..') || stops.includes('…');
  const shortened = stops === '.' && MAY_LEAD_ON.has(word.toLowerCase());
  return closers || trailsOff || shortened ? CAPITAL_NEXT.test(after) : true;
};

const splitLine = (line) => {
  const quotations = [...line.matchAll(QUOTATION)].map(({ 0: text, index }) => [index, index + text.length]);
  const sentences = [];
  let start = 0;
  for (const ending of line.matchAll(ENDING)) {
    const end = ending.index + ending[0].length;
    if (quotations.some(([from, to]) => from < end && end < to) || !endsSentence(line, ending)) continue;
    sentences.push(line.slice(start, end));
    start = end;
  }
  return [...sentences, line.slice(start)];
};

/**
 * The sentences of a text, in order, each an exact substring without the space around it.
 * A line break always ends a sentence, and a quotation is kept whole.
 */
export const splitSentences = (text) =>
  (String(text ?? '').match(LINE) ?? [])
    .flatMap(splitLine)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
