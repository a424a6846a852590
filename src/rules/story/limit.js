import { guessTerm } from './limit/guess.js';
import { LEXICON } from './limit/lexicon.js';
import { createMatcher, namesIn, replacePhrases } from './limit/matcher.js';
import { readWords } from './limit/words.js';
import { splitSentences } from './sentences.js';

// A sentence is a conclusion when it holds a phrase from every list of one row. The first such row names
// its kind. The lists are in src/data/words/.
const RULES = [
  ['prognosis', '@prognosis'],
  ['prognosis', '@forecast', '@health'],
  ['advice', '@advice'],
  ['advice', '@urging', '@health'],
  ['cause', '@cause'],
  ['cause', '@causeLink', '@ailment'],
  ['cause', '@effect', '@remedy'],
  ['cause', '@relief', '@ailment'],
  ['cause', '@blame', '@unrest', '@irritant'],
  ['diagnosis', '@diagnosis'],
  ['diagnosis', '@finding', '@clinical'],
  ['judgement', '@judgement'],
  ['judgement', '@verdict', '@health'],
  ['judgement', '@comparison', '@progress'],
];

// Sentences that conclude only through the one before: "She has spots. Must be the eggs."
const FOLLOW_UP_RULES = [
  ['cause', '@followUpCause'],
  ['prognosis', '@followUpForecast'],
];

const markPhrases = createMatcher(LEXICON, guessTerm);

// Phrases that only look medical are swapped for a neutral word before the rules see the sentence.
const STAND_INS = [
  ['@idiom', 'thing'],
  ['@namedMedicine', 'medicine'],
  ['@namedCare', 'checkup'],
];

const listsIn = (sentence) => {
  let { words } = readWords(sentence);
  let marks = markPhrases(words);
  for (const [listName, standIn] of STAND_INS) {
    const replaced = replacePhrases(words, marks, listName, standIn);
    if (replaced !== words) [words, marks] = [replaced, markPhrases(replaced)];
  }
  return namesIn(marks);
};

const kindOf = (rules, found) => rules.find(([, ...lists]) => lists.every((list) => found.has(list)))?.[0];

/**
 * The medical conclusions in an English text, as `[{ sentence, kind }]`. Each sentence is an exact substring
 * of the text, and kind is diagnosis, cause, judgement, advice or prognosis.
 */
export const findConclusions = (text) => {
  const conclusions = [];
  let afterAilment = false;
  for (const sentence of splitSentences(text)) {
    const found = listsIn(sentence);
    const kind = kindOf(RULES, found) ?? (afterAilment ? kindOf(FOLLOW_UP_RULES, found) : undefined);
    if (kind) conclusions.push({ sentence, kind });
    afterAilment = found.has('@symptom');
  }
  return conclusions;
};
