import { namesThatAreWords, shorthand } from '../../../data/words/spelling.js';
import { entriesOf } from './phrases.js';

export const CLAUSE_EDGE = '|';
export const NUMBER = '#';
export const NAME = 'someone';

const TOKEN = /[A-Za-z]+(?:'[A-Za-z]+)?|\d+(?:[.,:]\d+)*(?:st|nd|rd|th)?|[,;:()!?.=&+%°—–→"]| - /g;
// Emergency and advice numbers, unless they are part of an amount.
const HELPLINE = /(^|[\s(])(?:111|911|999|000)\b(?![.,:]\d| ?(?:m[lgi]|mcg|g\b|cm|iu))/gi;
const SYMBOLS = new Map([
  ['=', 'equals'],
  ['→', 'equals'],
  ['&', 'and'],
  ['+', 'and'],
  ['%', 'percent'],
  ['°', 'degrees'],
]);
const CONTRACTIONS = new Map([
  ['s', "'s"],
  ['ll', 'will'],
  ['d', 'would'],
  ['re', 'are'],
  ['ve', 'have'],
  ['m', 'am'],
]);
const SHORTHAND = new Map(
  entriesOf(shorthand).flatMap((entry) => {
    const [short, full] = entry.split(' = ');
    return short.split('/').map((spelling) => [spelling, full.split(' ')]);
  }),
);
const WORDLIKE_NAMES = new Set(entriesOf(namesThatAreWords));
// What follows a name at the start of a sentence, but would not follow the word: "Will had", "Add's day".
const AFTER_A_NAME =
  /^(?:'s\b|-[A-Z]| (?:had|has|was|is|and|also|then|began|ate|drank|took|slept|woke|spent|got|went|did|[a-z]+ed)\b)/;

const tidy = (sentence) =>
  sentence
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g, '')
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\b([ap])\.m\b\.?/gi, '$1m')
    .replace(/\b(drs?|mrs?|ms|vit|st)\./gi, '$1 ')
    .replace(HELPLINE, '$1helpline');

const isTitleCase = (token) => /^[A-Z][a-z]/.test(token);

const isWordlikeName = (token, opensClause, following) => {
  const word = token.split("'")[0].toLowerCase();
  if (!WORDLIKE_NAMES.has(word) || !isTitleCase(token)) return false;
  // "Rash is from the eggs" opens as a name would, and is safe to read as the word either way.
  return !opensClause || (word !== 'rash' && AFTER_A_NAME.test(following));
};

const expand = (word) => {
  if (SHORTHAND.has(word)) return SHORTHAND.get(word);
  if (!word.includes("'")) return [word];
  if (word.endsWith("n't")) return [word.slice(0, -3), 'not'];
  const [stem, ending] = word.split("'");
  return CONTRACTIONS.has(ending) ? [...expand(stem), CONTRACTIONS.get(ending)] : [stem + ending];
};

/**
 * A sentence as the word lists see it: lower case, contractions and shorthand written out, numbers as "#"
 * and punctuation as "|". `capitalised` holds the words that were typed like a name.
 */
export const readWords = (sentence) => {
  const text = tidy(sentence);
  const words = [CLAUSE_EDGE];
  const capitalised = new Set();
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    const opensClause = words[words.length - 1] === CLAUSE_EDGE;
    if (/^\d/.test(token)) words.push(NUMBER);
    else if (SYMBOLS.has(token)) words.push(SYMBOLS.get(token));
    else if (/^[A-Za-z]/.test(token)) {
      const expanded = expand(token.toLowerCase());
      if (isTitleCase(token)) {
        const stemEnd = index + token.split("'")[0].length;
        if (isWordlikeName(token, opensClause, text.slice(stemEnd, stemEnd + 20))) {
          words.push(NAME, ...(token.endsWith("'s") ? ["'s"] : []));
          continue;
        }
        capitalised.add(expanded[0]);
      }
      words.push(...expanded);
    } else if (!opensClause) words.push(CLAUSE_EDGE);
  }
  if (words[words.length - 1] !== CLAUSE_EDGE) words.push(CLAUSE_EDGE);
  return { words, capitalised };
};
