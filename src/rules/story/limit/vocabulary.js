import * as foods from '../../../data/words/everyday/foods.js';
import * as talk from '../../../data/words/everyday/talk.js';
import * as things from '../../../data/words/everyday/things.js';

// Each ending with what may have stood there before it was added.
const ENDINGS = [
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
  ['ied', 'y'],
  ['ed', '', 'e'],
  ['ing', '', 'e'],
  ['ings', '', 'e'],
  ['er', '', 'e'],
  ['ers', '', 'e'],
  ['est', '', 'e'],
  ['ier', 'y', '', 'e'],
  ['iest', 'y', '', 'e'],
  ['ly', ''],
  ['ily', 'y'],
  ['y', '', 'e'],
  ['ie', ''],
  ['ful', ''],
  ['ness', ''],
];
const SHORTEST_STEM = 3;
const SHORT_VERBS = /^(?:go|do)(?:es|ing)$/;
const PREFIX = /^(?:un|re)(?=[a-z]{3})/;

/** The words of a space-separated list. */
export const wordSet = (...lists) => new Set(lists.join(' ').trim().split(/\s+/));

let everyday;

const hasEverydayStem = (word) =>
  everyday.has(word) ||
  ENDINGS.some(([ending, ...before]) => {
    if (!word.endsWith(ending)) return false;
    const stem = word.slice(0, -ending.length);
    const stems = [...before.map((letters) => stem + letters), stem.replace(/(.)\1$/, '$1')];
    return stems.some((candidate) => candidate.length >= SHORTEST_STEM && everyday.has(candidate));
  });

const SHORTEST_HALF = 4;

// Both halves must be whole words. Medical compounds ("threadworm") are caught by their own lists.
const isCompound = (word) => {
  for (let cut = SHORTEST_HALF; cut <= word.length - SHORTEST_HALF; cut += 1) {
    if (everyday.has(word.slice(0, cut)) && hasEverydayStem(word.slice(cut))) return true;
  }
  return false;
};

/** Whether a lower-case word is in the everyday vocabulary, in any regular form or compound. */
export const isEverydayWord = (word) => {
  everyday ??= wordSet(...[talk, things, foods].flatMap(Object.values));
  if (hasEverydayStem(word) || SHORT_VERBS.test(word) || isCompound(word)) return true;
  const variants = [
    word.replace(PREFIX, ''),
    word.replace(/(.)\1\1+/g, '$1'),
    word.replace(/(.)\1\1+/g, '$1$1'),
  ];
  return variants.some((variant) => variant !== word && hasEverydayStem(variant));
};

let concrete;

/** Whether a word names an animal, toy, place, household thing or food. */
export const isConcreteWord = (word) => {
  concrete ??= wordSet(
    things.animals,
    things.play,
    things.places,
    things.home,
    foods.ingredients,
    foods.dishes,
  );
  return concrete.has(word) || concrete.has(word.replace(/e?s$/, '')) || concrete.has(word.replace(/s$/, ''));
};
