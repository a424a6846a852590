// Decides which typed text a draft may repeat. Everything here fails closed: text passes by being
// recognised as harmless, never by merely escaping a list of medical words.
import * as doubtful from '../../data/words/doubtful.js';
import { doseAmounts, doseWords, nameWords, remedyNames } from '../../data/words/labels.js';
import { medicineForm } from '../../data/words/medicines.js';
import { findConclusions } from './limit.js';
import { guessTerm } from './limit/guess.js';
import { LEXICON } from './limit/lexicon.js';
import { createMatcher, namesIn, replacePhrases } from './limit/matcher.js';
import { entriesOf } from './limit/phrases.js';
import { isConcreteWord, isEverydayWord, wordSet } from './limit/vocabulary.js';
import { CLAUSE_EDGE, NUMBER, readWords } from './limit/words.js';
import { QUOTATION, splitSentences } from './sentences.js';

const LONGEST_LABEL = 60;
// How the lists in doubtful.js refer to a word outside the everyday vocabulary.
const STRANGER = 'stranger';

// Anything but Latin letters, their accents, punctuation, common symbols and emoji.
const UNREADABLE =
  /[^\s!-~\u00a0-\u036f\u1e00-\u1eff\u2000-\u27bf\u2b00-\u2bff\ud83c-\ud83e\udc00-\udfff\ufe0f]/;
const HEALTH_EMOJI = /🤒|🤕|🤢|🤮|🤧|😷|🥵|🦠|💊|💉|🩹|🩺|🩸|🩻|🌡|🏥|🚑|⚕/;
// Letters that reading would skip, as they have no plain form: "ß", "ø", "🅵".
const SKIPPED_LETTER = /[\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af]|\ud83c[\udd00-\udde5]/;

const NAME_WORDS = wordSet(nameWords);
const REMEDY_NAMES = wordSet(remedyNames, ...entriesOf(medicineForm));
const NAME_UNITS = wordSet('ml mg mcg iu percent');
const DOSE_AMOUNTS = wordSet(doseAmounts, NUMBER);
const DOSE_WORDS = wordSet(doseWords);

const match = createMatcher({ ...LEXICON, ...doubtful });
const markPhrases = (words) => match(words, guessTerm);

const isReadable = (text) =>
  typeof text === 'string' &&
  text.trim() !== '' &&
  !UNREADABLE.test(text) &&
  !SKIPPED_LETTER.test(text.normalize('NFKD'));

const isWord = (word) => word !== CLAUSE_EDGE && word !== NUMBER;
const isIn = (set, word) => set.has(word) || set.has(word.replace(/s$/, ''));

const isDoubtful = (words) => {
  const found = namesIn(markPhrases(words));
  // "He's got a touch of something" names nothing at all, and so could be about anything.
  const isVague = found.has('@stative') && !found.has('@homely') && !words.some(isConcreteWord);
  return isVague || found.has('@doubt') || (found.has('@bodily') && found.has('@weighing'));
};

const swap = (words, swapped, standIn) => words.map((word) => (swapped.includes(word) ? standIn : word));

const childsOwnWords = (sentence, marks) =>
  namesIn(marks).has('@babyTalk') ? readWords(sentence.match(QUOTATION)?.join(' ') ?? '').words : [];

const isEverydaySentence = (sentence) => {
  const { words: typed, capitalised } = readWords(sentence);
  const marks = markPhrases(typed);
  const words = replacePhrases(typed, marks, '@everydayPhrase', 'thing');
  if (isDoubtful(words)) return false;

  const unknown = words.filter((word) => isWord(word) && !isEverydayWord(word));
  if (unknown.length === 0) return true;
  if (unknown.some(guessTerm) || unknown.length * 2 > typed.filter(isWord).length) return false;

  // An unknown word passes as a child's quoted word, as a name, or once as a plain object or place.
  const spoken = childsOwnWords(sentence, marks);
  const strangers = unknown.filter((word) => !spoken.includes(word));
  if (isDoubtful(swap(words, strangers, STRANGER))) return false;
  const nameless = strangers.filter((word) => !capitalised.has(word));
  if (nameless.length !== 1) return nameless.length === 0;
  return namesIn(markPhrases(swap(words, nameless, STRANGER))).has('@plainObject');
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
    parts.every((word) => isRemedy(word) || isIn(NAME_WORDS, word) || NAME_UNITS.has(word)) &&
    findConclusions(name).length === 0
  );
};

/** Whether the text is an amount of medicine and nothing more: "2.5 ml", but not "5 ml if he's hot". */
export const isPlainDose = (dose) => {
  const text = typeof dose === 'string' ? dose.replace(/[µμ]g/g, 'mcg') : dose;
  if (!isLabel(text)) return false;
  const words = readWords(text).words.filter((word) => word !== CLAUSE_EDGE);
  return (
    words.some((word) => isIn(DOSE_AMOUNTS, word)) &&
    words.every((word) => isIn(DOSE_AMOUNTS, word) || isIn(DOSE_WORDS, word)) &&
    findConclusions(dose).length === 0
  );
};
