import { entriesOf, readStep } from './phrases.js';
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
      if (!step.choices.includes(mark.name)) continue;
      matched = true;
      if (!step.forbidden) addOnce(reached, mark.end);
    }
    if (step.optional || (step.forbidden && !matched)) addOnce(reached, position);
  }
  return reached;
};

// Carries every position reached so far through each step at once, so nothing ever backtracks.
const endsOf = (phrase, start, words, marks) => {
  let positions = [start];
  for (let index = 1; index < phrase.parts.length && positions.length > 0; index += 1) {
    phrase.steps[index] ??= readStep(phrase.parts[index]);
    positions = takeStep(phrase.steps[index], positions, words, marks);
  }
  return positions;
};

const indexByFirstWord = (lists) => {
  const index = new Map();
  for (const [listName, list] of Object.entries(lists)) {
    const name = `@${listName}`;
    for (const entry of entriesOf(list)) {
      const phrase = { name, parts: entry.split(' '), steps: [] };
      for (const first of readStep(phrase.parts[0]).choices) {
        if (index.has(first)) index.get(first).push(phrase);
        else index.set(first, [phrase]);
      }
    }
  }
  return index;
};

const withoutFinalS = (word) => (word.length > 3 && /[^s]s$/.test(word) ? word.slice(0, -1) : null);

/**
 * Makes a function that finds the phrases of the named lists in a sentence's words, and gives the marks
 * at each position. `guess(word)` may name one more word or list that a word stands for.
 */
export const createMatcher = (lists, guess = () => null) => {
  let index;
  return (words) => {
    index ??= indexByFirstWord(lists);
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
        for (const phrase of index.get(mark.name) ?? []) {
          for (const end of endsOf(phrase, mark.end, words, marks)) {
            if (here.some((known) => known.end === end && known.name === phrase.name)) continue;
            here.push({ name: phrase.name, end });
          }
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
