import { guessName, guessTerm } from './limit/guess.js';
import { LEXICON } from './limit/lexicon.js';
import { createMatcher, namesIn, replacePhrases } from './limit/matcher.js';
import { readWords } from './limit/words.js';
import { splitSentences } from './sentences.js';

// A sentence is a conclusion when it holds a phrase from every list of one row, and none from a list marked
// "!". The first such row names its kind. The lists are in src/data/words/.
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

  // From here on the rules are looser, and so spare sentences about bookings, shopping and paperwork.
  ['prognosis', '@lookingAhead', '@ailment', '!@errand'],
  ['advice', '@directive', '@careTopic', '!@errand'],
  ['judgement', '@appraisal', '@appraised', '!@errand'],
  ['diagnosis', '@opinion', '@ailment', '!@errand'],
  ['cause', '@explanation', '@symptom', '!@errand'],
  ['cause', '@causeLink', '@clinicalView', '!@errand'],
  ['prognosis', '@clinicalView', '@future', '!@errand'],
  ['advice', '@clinicalView', '@directive', '!@errand'],
  ['judgement', '@clinicalView', '@claim', '!@errand'],

  // The safety net: any stance at all, taken on any subject of health.
  ['cause', '@explaining', '@careMention', '!@errand'],
  ['prognosis', '@predicting', '@careMention', '!@errand'],
  ['advice', '@urgingCare', '@careMention', '!@errand'],
  ['judgement', '@appraising', '@healthTopic', '!@errand'],
  ['diagnosis', '@guessing', '@healthTopic', '!@errand'],
  ['cause', '@firmExplaining', '@bodyTopic', '!@errand'],
  ['prognosis', '@firmPredicting', '@bodyTopic', '!@errand'],
  ['advice', '@firmUrging', '@bodyTopic', '!@errand'],
  ['judgement', '@firmAppraising', '@careMention', '!@errand'],
  ['judgement', '@firmAppraising', '@bodyTopic', '!@errand'],
];

// Sentences that conclude only through the one before: "She has spots. Must be the eggs."
const FOLLOW_UP_RULES = [
  ['cause', '@followUpCause'],
  ['prognosis', '@followUpForecast'],
];

const markPhrases = createMatcher(LEXICON);

// Phrases that only look medical are swapped for a neutral word before the rules see the sentence.
const STAND_INS = [
  ['@idiom', 'thing'],
  ['@namedMedicine', 'medicine'],
  ['@namedCare', 'checkup'],
];

const listsIn = (sentence) => {
  const typed = readWords(sentence);
  const guess = (word) => guessTerm(word) ?? guessName(word, typed.capitalised);
  let { words } = typed;
  let marks = markPhrases(words, guess);
  for (const [listName, standIn] of STAND_INS) {
    const replaced = replacePhrases(words, marks, listName, standIn);
    if (replaced !== words) [words, marks] = [replaced, markPhrases(replaced, guess)];
  }
  return namesIn(marks);
};

const holds = (found, list) => (list.startsWith('!') ? !found.has(list.slice(1)) : found.has(list));

const kindOf = (rules, found) => rules.find(([, ...lists]) => lists.every((list) => holds(found, list)))?.[0];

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
