import { condition } from '../../../data/words/conditions.js';
import { medicine } from '../../../data/words/medicines.js';
import { conditionEndings, medicineEndings, notMisspellings } from '../../../data/words/spelling.js';
import { entriesOf } from './phrases.js';
import { isEverydayWord } from './vocabulary.js';
import { NAME } from './words.js';

const SHORTEST_GUESS = 7;
const TWO_SLIPS_FROM = 10;

const endingIn = (list) => new RegExp(`[a-z]{2}(?:${entriesOf(list).join('|')})$`);
const CONDITION_ENDING = endingIn(conditionEndings);
const MEDICINE_ENDING = endingIn(medicineEndings);
const ORDINARY = new Set(entriesOf(notMisspellings));

/** Whether `slips` added, dropped, changed or swapped letters are enough to turn one word into the other. */
const isWithin = (slips, a, b) => {
  if (Math.abs(a.length - b.length) > slips) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same += 1;
  if (same === a.length && same === b.length) return true;
  if (slips === 0) return false;
  const skip = (inA, inB) => isWithin(slips - 1, a.slice(same + inA), b.slice(same + inB));
  const swapped = a[same] === b[same + 1] && a[same + 1] === b[same];
  return skip(1, 1) || skip(1, 0) || skip(0, 1) || (swapped && skip(2, 2));
};

let termsByOpening;
const termsOpeningLike = (word) => {
  if (!termsByOpening) {
    termsByOpening = new Map();
    for (const term of entriesOf(`${condition},${medicine}`)) {
      if (term.length < SHORTEST_GUESS || /[^a-z]/.test(term)) continue;
      termsByOpening.set(term[0], [...(termsByOpening.get(term[0]) ?? []), term]);
    }
  }
  return termsByOpening.get(word[0]) ?? [];
};

const closestTerm = (word) => {
  if (CONDITION_ENDING.test(word)) return '@condition';
  if (MEDICINE_ENDING.test(word)) return '@medicine';
  const isClose = (term) =>
    isWithin(Math.min(term.length, word.length) >= TWO_SLIPS_FROM ? 2 : 1, word, term);
  return termsOpeningLike(word).find(isClose) ?? null;
};

const isOrdinary = (word) => ORDINARY.has(word) || ORDINARY.has(word.slice(0, -1)) || isEverydayWord(word);

/** What an unlisted word stands for: a listed term that it misspells, or a list that its ending suggests. */
export const guessTerm = (word) => {
  const term = word.length >= SHORTEST_GUESS ? closestTerm(word) : null;
  return term && !isOrdinary(word) ? term : null;
};

/** An unlisted word that was typed with a capital is taken for a person, as the child's name would be. */
export const guessName = (word, capitalised) =>
  capitalised.has(word) && !isEverydayWord(word) ? NAME : null;
