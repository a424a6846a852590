// Works out how much of a bottle was drunk, where a report may also say what was offered or left.
import { toMetric } from '../units.js';

export const NUMBER = String.raw`\d{1,5}(?:[.,]\d\d?)?`;
export const numberOf = (text) => Number(text.replace(',', '.'));

const VOLUME = new RegExp(String.raw`(?:^|[^\d.,])(${NUMBER})(?![.,]?\d) ?(oz|ounces?|mls?|cc)?`, 'gi');
const RANGE = /\d(?:-| to | or )\d[\d.]* ?(?:oz|ounce|ml)/i;
const PART_DRUNK =
  /\b(refused(?! the rest)|most|some|half(?! (formula|breast|and half)))\b|(n't|\bnot) (finish|want|take|drink)/i;
const ROLES = {
  drunk: 'drank|took|taken|drunk|finished|consumed|ate|had',
  offered: 'offered|made(?: up)?|prepared|served',
  left: 'left(?: ?over)?|remaining|all but|wasted|discarded',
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
      unit: own?.[0].toLowerCase(),
      ml: toMetric('volume', numberOf(number), /^o/i.test(own ?? unit) ? 'imperial' : 'metric'),
    };
  });
};

const isTwoMilks = (text) => /formula/i.test(text) && /breast|ebm/i.test(text);

/** Two milks add up, and a total may be followed by its parts. Other rival amounts give no answer. */
const totalOf = ([first, ...others], text) => {
  const rivals = others.filter(({ unit }) => unit === first.unit);
  const rest = rivals.reduce((sum, { ml }) => sum + ml, 0);
  if (rivals.length === 1 && (isTwoMilks(text) || text.includes('+'))) return first.ml + rest;
  return rivals.length === 0 || Math.abs(first.ml - rest) < 0.5 ? first.ml : undefined;
};

/** In millilitres, or undefined when the report does not say. */
export const amountDrunk = (text, columns) => {
  const volumes = volumesIn(text, columns);
  const [drunk, offered, left] = Object.keys(ROLES).map((role) =>
    volumes.find((volume) => volume.role === role),
  );
  const plain = volumes.filter(({ role, unit }) => !role && (unit || volumes.length === 1));
  const served = offered ?? plain[0];
  if (RANGE.test(text)) return undefined;
  if (left && !drunk) return served && served.ml - left.ml;
  // "Had a 6 oz bottle" is what was served, but "had 6 oz" may be that or what was drunk.
  if (left && !served && /\bhad\b/i.test(text))
    return /\bhad an? /i.test(text) ? drunk.ml - left.ml : undefined;
  if (PART_DRUNK.test(text) && (!drunk || volumes.length === 1)) return undefined;
  if (drunk && plain.length === 0) return drunk.ml;
  if (drunk) return isTwoMilks(text) ? totalOf([drunk, ...plain], text) : drunk.ml;
  if (plain.length > 0) return totalOf(plain, text);
  return /\b(all|finished)\b/i.test(text) ? offered?.ml : undefined;
};
