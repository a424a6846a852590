// Decides which typed text a draft may repeat. Everything here fails closed: text passes by being
// recognised as harmless, never by merely escaping a list of medical words.
import * as doubtful from '../../data/words/doubtful.js';
import { doseWords, nameWords, remedyNames } from '../../data/words/labels.js';
import { medicineForm } from '../../data/words/medicines.js';
import { findConclusions } from './limit.js';
import { guessTerm } from './limit/guess.js';
import { LEXICON } from './limit/lexicon.js';
import { createMatcher, namesIn, replacePhrases } from './limit/matcher.js';
import { entriesOf } from './limit/phrases.js';
import { isEverydayWord, wordSet } from './limit/vocabulary.js';
import { CLAUSE_EDGE, NUMBER, readWords } from './limit/words.js';
import { splitSentences } from './sentences.js';

const LONGEST_LABEL = 60;
// How the lists in doubtful.js refer to a capitalised word that no list knows.
const STRANGER = 'stranger';

// Anything but Latin letters, their accents, punctuation, common symbols and emoji.
const UNREADABLE =
  /[^\s!-~\u00a0-\u036f\u1e00-\u1eff\u2000-\u27bf\u2b00-\u2bff\ud83c-\ud83e\udc00-\udfff\ufe0f]/;
const HEALTH_EMOJI = /🤒|🤕|🤢|🤮|🤧|😷|🥵|🦠|💊|💉|🩹|🩺|🩸|🩻|🌡|🏥|🚑|⚕/;
// Letters that reading would skip, as they have no plain form: "ß", "ø", "🅵".
const SKIPPED_LETTER = /[\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af]|\ud83c[\udd00-\udde5]/;

const NAME_WORDS = wordSet(nameWords);
const REMEDY_NAMES = wordSet(remedyNames, ...entriesOf(medicineForm));
const DOSE_WORDS = wordSet(doseWords);

const markPhrases = createMatcher({ ...LEXICON, ...doubtful }, guessTerm);

const isReadable = (text) =>
  typeof text === 'string' &&
  text.trim() !== '' &&
  !UNREADABLE.test(text) &&
  !SKIPPED_LETTER.test(text.normalize('NFKD'));

const isWord = (word) => word !== CLAUSE_EDGE && word !== NUMBER;
const isIn = (set, word) => set.has(word) || set.has(word.replace(/s$/, ''));

/** Unknown words pass only as names: capitalised, and outnumbered by everyday words. */
const hasOnlyEverydayWords = (words, unknown, capitalised) =>
  unknown.every((word) => capitalised.has(word) && !guessTerm(word)) &&
  unknown.length * 2 <= words.filter(isWord).length;

const listsIn = (words) => {
  const marks = markPhrases(words);
  const rest = replacePhrases(words, marks, '@everydayPhrase', 'thing');
  return namesIn(rest === words ? marks : markPhrases(rest));
};

const isEverydaySentence = (sentence) => {
  const { words, capitalised } = readWords(sentence);
  const unknown = words.filter((word) => isWord(word) && !isEverydayWord(word));
  const found = listsIn(words);
  if (found.has('@doubt') || (found.has('@bodily') && found.has('@weighing'))) return false;
  if (unknown.length === 0) return true;
  const anonymous = words.map((word) => (unknown.includes(word) ? STRANGER : word));
  return hasOnlyEverydayWords(words, unknown, capitalised) && !listsIn(anonymous).has('@doubt');
};

/** Whether a draft may quote typed text: only when it is everyday English that does not touch health. */
export const isQuotable = (text) =>
  isReadable(text) &&
  !HEALTH_EMOJI.test(text) &&
  splitSentences(text).every(isEverydaySentence) &&
  findConclusions(text).length === 0;

const isLabel = (text) =>
  isReadable(text) && text.length <= LONGEST_LABEL && !/[?!\n]/.test(text) && !HEALTH_EMOJI.test(text);

/** Whether the text is a medicine's name and nothing more: "Calpol", but not "reflux meds". */
export const isPlainMedicine = (name) => {
  if (!isLabel(name)) return false;
  const { words } = readWords(name);
  const marks = markPhrases(words);
  if (namesIn(marks).has('@condition')) return false;
  const parts = replacePhrases(words, marks, '@medicine', 'medicine').filter(isWord);
  const isRemedy = (word) => word === 'medicine' || isIn(REMEDY_NAMES, word);
  return (
    parts.some(isRemedy) &&
    parts.every(
      (word) => isRemedy(word) || isIn(NAME_WORDS, word) || /^(?:ml|mg|mcg|iu|percent)$/.test(word),
    ) &&
    findConclusions(name).length === 0
  );
};

/** Whether the text is an amount of medicine and nothing more: "2.5 ml", but not "5 ml if he's hot". */
export const isPlainDose = (dose) => {
  const text = typeof dose === 'string' ? dose.replace(/[µμ]g/g, 'mcg') : dose;
  if (!isLabel(text)) return false;
  const words = readWords(text).words.filter((word) => word !== CLAUSE_EDGE);
  return (
    words.length > 0 &&
    words.every((word) => word === NUMBER || isIn(DOSE_WORDS, word)) &&
    findConclusions(dose).length === 0
  );
};
