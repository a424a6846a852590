import { readFileSync, readdirSync } from 'node:fs';

const folder = new URL('./', import.meta.url);
const read = (name) => readFileSync(new URL(name, folder), 'utf8');

/** Each set of model-written, model-labelled sentences, as `{ name, rows: [{ text, conclusion, kind }] }`. */
export const SENTENCE_SETS = readdirSync(folder)
  .filter((name) => name.endsWith('.jsonl'))
  .map((name) => ({ name, rows: read(name).trim().split('\n').map((line) => JSON.parse(line)) }));

export const ALL_SENTENCES = SENTENCE_SETS.flatMap(({ rows }) => rows);

/** The share of items that pass, and those that do not. */
export const score = (items, passes) => {
  const misses = items.filter((item) => !passes(item));
  return { share: 1 - misses.length / items.length, misses: misses.join('\n') };
};
