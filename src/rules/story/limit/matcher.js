import { createPhraseIndex } from './phrase-index.js';
import { CLAUSE_EDGE } from './words.js';

// A mark says that a word or a list's phrase ("@symptom") starts at some position and stops before `end`.
// Sentences are marked from right to left, so a phrase can build on every list found to its right.

const addOnce = (positions, position) => {
  if (!positions.includes(position)) positions.push(position);
};

const takeStep = (step, positions, words, marks) => {
  const reached = [];
  for (const position of positions) {
    if (step.gap) {
      for (let to = position; to <= position + step.gap && to < words.length; to += 1) {
        addOnce(reached, to);
        if (words[to] === CLAUSE_EDGE && !step.crossesClauses) break;
      }
      continue;
    }
    let matched = false;
    for (const mark of marks[position]) {
      if (!step.choices.has(mark.name)) continue;
      matched = true;
      if (!step.forbidden) addOnce(reached, mark.end);
    }
    if (step.optional || (step.forbidden && !matched)) addOnce(reached, position);
  }
  return reached;
};

// Carries every position reached so far through each step at once, so nothing ever backtracks.
const endsOf = (steps, start, words, marks) => {
  let positions = [start];
  for (let index = 0; index < steps.length && positions.length > 0; index += 1) {
    positions = takeStep(steps[index], positions, words, marks);
  }
  return positions;
};

const addMarks = (here, phrases, from, words, marks) => {
  for (const { name, steps } of phrases) {
    for (const end of endsOf(steps, from, words, marks)) {
      if (!here.some((known) => known.end === end && known.name === name)) here.push({ name, end });
    }
  }
};

const withoutFinalS = (word) => (word.length > 3 && /[^s]s$/.test(word) ? word.slice(0, -1) : null);

/**
 * Makes a function `(words, guess)` that finds the phrases of the named lists in a sentence, and gives the
 * marks at each position. `guess(word)` may name a word or list that an unlisted word stands for.
 */
export const createMatcher = (lists) => {
  let index;
  return (words, guess) => {
    index ??= createPhraseIndex(lists);
    const marks = new Array(words.length + 1).fill([]);
    for (let start = words.length - 1; start >= 0; start -= 1) {
      const word = words[start];
      const here = [{ name: word, end: start + 1 }];
      const singular = withoutFinalS(word);
      if (singular) here.push({ name: singular, end: start + 1 });
      const guessed = index.has(word) || index.has(singular) ? null : guess(word);
      if (guessed) here.push({ name: guessed, end: start + 1 });
      marks[start] = here;
      // `here` grows during the loop: a phrase just found may itself begin a longer one.
      for (const mark of here) {
        const opening = index.openedBy(mark.name);
        if (!opening) continue;
        addMarks(here, opening.whateverFollows, mark.end, words, marks);
        for (const next of marks[mark.end]) {
          const phrases = opening.byNext.get(next.name);
          if (phrases) addMarks(here, phrases, mark.end, words, marks);
        }
      }
    }
    return marks;
  };
};

/** The names of every word and list found in a sentence. */
export const namesIn = (marks) => {
  const names = new Set();
  for (const here of marks) for (const mark of here) names.add(mark.name);
  return names;
};

/** The words with each phrase of one list replaced by a stand-in, or the same array if there is none. */
export const replacePhrases = (words, marks, listName, standIn) => {
  const replaced = [];
  let coveredUntil = 0;
  words.forEach((word, position) => {
    const wasCovered = position < coveredUntil;
    for (const { name, end } of marks[position]) {
      if (name === listName) coveredUntil = Math.max(coveredUntil, end);
    }
    if (position >= coveredUntil || word === CLAUSE_EDGE) replaced.push(word);
    else if (!wasCovered || replaced[replaced.length - 1] !== standIn) replaced.push(standIn);
  });
  return coveredUntil > 0 ? replaced : words;
};
