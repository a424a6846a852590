// Reads the notation of the word lists in src/data/words/, which docs/stories.md describes.

// The most words that each kind of gap may skip.
const GAPS = new Map([
  ['..', 3],
  ['...', 9],
]);

/** The entries of a list: one per comma or line. */
export const entriesOf = (list) =>
  list
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);

// Over-generates ("coughhed"), which is harmless and spares the lists any spelling rules.
const inflect = (verb) => {
  if (verb.endsWith('e')) return [verb, `${verb}d`, `${verb.slice(0, -1)}ing`];
  if (/[^aeiou]y$/.test(verb))
    return [verb, `${verb}ing`, `${verb.slice(0, -1)}ied`, `${verb.slice(0, -1)}ies`];
  const doubled = verb + verb[verb.length - 1];
  return [verb, `${verb}es`, `${verb}ed`, `${verb}ing`, `${doubled}ed`, `${doubled}ing`];
};

/** The words and lists of "a/b/cough+". */
export const readChoices = (text) =>
  text.includes('+')
    ? text.split('/').flatMap((choice) => (choice.endsWith('+') ? inflect(choice.slice(0, -1)) : choice))
    : text.split('/');

/** One space-separated part of an entry, as a gap or as the words and lists that may stand there. */
export const readStep = (text) => {
  const forbidden = text.startsWith('!');
  const optional = text.endsWith('?');
  return {
    gap: GAPS.get(text) ?? 0,
    crossesClauses: text === '...',
    forbidden,
    optional,
    choices: new Set(readChoices(text.slice(forbidden ? 1 : 0, optional ? -1 : undefined))),
  };
};
