import { entriesOf, readChoices, readStep } from './phrases.js';

const addTo = (map, key, value) => {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
};

/** The words and lists that can come next, or null when anything can. */
const possibleNext = (steps) => {
  const next = [];
  for (const step of steps) {
    if (step.gap || step.forbidden) return null;
    next.push(...step.choices);
    if (!step.optional) return next;
  }
  return null;
};

const groupByNext = (phrases) => {
  const opening = { whateverFollows: [], byNext: new Map() };
  for (const phrase of phrases) {
    phrase.steps ??= phrase.rest ? phrase.rest.split(' ').map(readStep) : [];
    const next = possibleNext(phrase.steps);
    if (next) for (const name of next) addTo(opening.byNext, name, phrase);
    else opening.whateverFollows.push(phrase);
  }
  return opening;
};

/**
 * Files the phrases of the named lists under their first two words, so that a sentence meets only those
 * that could match. A phrase is parsed when its first word is first seen, which keeps the first check cheap.
 */
export const createPhraseIndex = (lists) => {
  const byFirst = new Map();
  for (const [listName, list] of Object.entries(lists)) {
    const name = `@${listName}`;
    for (const entry of entriesOf(list)) {
      const space = entry.indexOf(' ');
      const phrase = { name, rest: space < 0 ? '' : entry.slice(space + 1), steps: null };
      for (const first of readChoices(space < 0 ? entry : entry.slice(0, space)))
        addTo(byFirst, first, phrase);
    }
  }
  const openings = new Map();
  return {
    has: (word) => byFirst.has(word),
    openedBy: (word) => {
      if (!openings.has(word) && byFirst.has(word)) openings.set(word, groupByNext(byFirst.get(word)));
      return openings.get(word);
    },
  };
};
