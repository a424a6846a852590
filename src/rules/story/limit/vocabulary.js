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

/** Whether a lower-case word is in the everyday vocabulary, in any regular form, or drawn out ("sooo"). */
export const isEverydayWord = (word) => {
  everyday ??= wordSet(...[talk, things, foods].flatMap(Object.values));
  if (hasEverydayStem(word) || SHORT_VERBS.test(word)) return true;
  const variants = [
    word.replace(PREFIX, ''),
    word.replace(/(.)\1\1+/g, '$1'),
    word.replace(/(.)\1\1+/g, '$1$1'),
  ];
  return variants.some((variant) => variant !== word && hasEverydayStem(variant));
};
