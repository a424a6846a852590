// Works out how much of a bottle was drunk, where a report may also say what was offered or left.
import { toMetric } from '../units.js';

export const NUMBER = String.raw`\d{1,5}(?:[.,]\d\d?)?`;
export const numberOf = (text) => Number(text.replace(',', '.'));

const VOLUME = new RegExp(String.raw`(?:^|[^\d.,])(${NUMBER})(?![.,]?\d) ?(oz|ounces?|mls?|cc)?`, 'gi');
const ROLES = {
  drunk: 'drank|took|taken|drunk|finished|consumed|ate|had',
  offered: 'offered|made',
  left: 'left(?: ?over)?|remaining',
};
const MARKS = Object.entries(ROLES).map(([role, words]) => ({
  role,
  word: new RegExp(`\\b(?:${words})\\b`, 'i'),
  before: new RegExp(`\\b(?:${words})\\b(?: an?| only| about| all| the)*[ :]*$`, 'i'),
  after: new RegExp(`^ ?(?:${words})\\b`, 'i'),
}));

/** Each volume with its role, taken from the words beside it or else from its column's name. */
const volumesIn = (text, columns) => {
  const found = [...text.matchAll(VOLUME)];
  const unit = found.find((volume) => volume[2])?.[2] ?? /\b(oz|ounces|ml)\b/i.exec(columns)?.[1];
  const named = MARKS.filter(({ word }) => word.test(columns)).sort(
    (a, b) => columns.search(a.word) - columns.search(b.word),
  );
  if (!unit) return [];
  return found.map(({ 0: all, 1: number, 2: own, index }, i) => {
    const [before, after] = [text.slice(Math.max(0, index - 30), index + 1), text.slice(index + all.length)];
    const mark =
      MARKS.find((m) => m.before.test(before)) ?? MARKS.find((m) => m.after.test(after)) ?? named[i];
    return {
      role: /^ ?((out )?of |\/ ?)\d/i.test(after) ? 'drunk' : mark?.role,
      hasUnit: Boolean(own),
      ml: toMetric('volume', numberOf(number), /^o/i.test(own ?? unit) ? 'imperial' : 'metric'),
    };
  });
};

/** In millilitres, or undefined when the report does not say. */
export const amountDrunk = (text, columns) => {
  const volumes = volumesIn(text, columns);
  const [drunk, offered, left] = Object.keys(ROLES).map((role) =>
    volumes.find((volume) => volume.role === role),
  );
  const plain = volumes.find(({ role, hasUnit }) => !role && (hasUnit || volumes.length === 1));
  if (drunk) return drunk.ml;
  if (left) return (offered ?? plain) && (offered ?? plain).ml - left.ml;
  if (/\b(refused|most|some)\b/i.test(text)) return undefined;
  return (plain ?? (/\b(all|finished)\b/i.test(text) ? offered : undefined))?.ml;
};
