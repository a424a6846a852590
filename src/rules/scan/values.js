// Reads an event's words into an entry's data. A value that is not written is left out, never guessed, and
// a reader gives null for words that are no entry, such as a dry diaper check.
import { TRACKER } from '../trackers.js';
import { toMetric } from '../units.js';
import { minutesIn } from './times.js';
import { withoutLabel } from './topics.js';
import { NUMBER, amountDrunk, numberOf } from './volumes.js';

const DOSE = new RegExp(String.raw`${NUMBER} ?(?:mls?|mg|mcg|tsp|drops?|puffs?|tablets?)\b`, 'i');
const PORTION = String.raw`(?:all|most|some|half|none|refused|well|a (?:little|bit)|a few bites|[1-3]/[2-4]|[\d./]+ ?(?:%|cups?|tbsp|tsp|oz|g|servings?))`;
const PORTION_FIRST = new RegExp(
  String.raw`^(${PORTION})(?: of)?(?: (?:the|her|his|their|an?))? (?:[-|:] )?(?=[a-z])`,
  'i',
);
const PORTION_LAST = new RegExp(
  String.raw`(?:[-|(,:] ?(?:(?:(?:i|s?he|but) )*ate:? (?:it )?|(?:amount(?: eaten)?|quantity):? )?| (?=(?:all|most|some|half|none)\W*$))(${PORTION})(?: of it| eaten)? ?(?:[-|),.].*)?$`,
  'i',
);

const firstKey = (patterns, text) => Object.keys(patterns).find((key) => patterns[key].test(text));
const trimmed = (text) => text.replace(/^(?:[\s|:,.)@·-]|\((?= ?\|))+|[\s|:,.!(@·-]+$/g, '');

/** The words of the first cell that has any, without the label. Later cells hold staff initials and the like. */
const ownWords = (text) =>
  trimmed(trimmed(withoutLabel(text)).split(/[|·]/)[0]).replace(/ [a-z]{2}$/i, dropInitials);
const dropInitials = (word) => (/^ (up|on|in|it|go|ml|mg|oz|me|to)$/i.test(word) ? word : '');

const bottle = (text, columns) => {
  const [formula, breastmilk] = [/formula/i, /breast|\b([em]?bm|expressed|pumped|m[ou]m'?s milk)\b/i].map(
    (milk) => milk.test(text),
  );
  if (/\b(water|juice)\b/i.test(text) && !formula && !breastmilk) return null;
  const contents =
    (formula && breastmilk) || /\bmixed\b/i.test(text)
      ? 'mixed'
      : (formula && 'formula') || (breastmilk && 'breastmilk');
  return { amountMl: amountDrunk(text, columns), contents: contents || undefined };
};

const nursing = (text) => {
  const side = firstKey({ both: /both|left.*right|right.*left/i, L: /left/i, R: /right/i }, text);
  const key = { L: 'minutesLeft', R: 'minutesRight' }[side];
  return { side, ...(key && { [key]: minutesIn(text) ?? undefined }) };
};

const food = (text) => {
  const told = trimmed(withoutLabel(text))
    .replace(/^for \w+(?: tea)?\W*|^a snack of /i, '')
    .replace(/^ate (?=\w+ \|)/i, '')
    .replace(/\b(the lot|everything)\b/i, 'all')
    .replace(/\ball\W+most\W+some(\W+none)?/i, '')
    .replace(/ and (?:\w+ )?ate (?:it )?/i, ' - ')
    .replace(/^.*?\b(?:ate|had|was|served)\b:? (?!(?:all|most|some|half|none)\W*$)/i, (lead) =>
      /[-|(,]/.test(lead) ? lead : '',
    );
  const [first, last] = [PORTION_FIRST.exec(told), PORTION_LAST.exec(told)];
  const dish = told
    .slice(first?.[0].length ?? 0, last?.index)
    .replace(/ for (breakfast|lunch|dinner|tea|(a )?snack)\b.*/i, '');
  return { name: ownWords(dish), amount: (first ?? last)?.[1] };
};

const diaper = (text) => {
  const wet = /\b(wet|w|pee\w*|wee|urine)\b/i.test(text);
  const dirty = /\b(dirty|bm|bowel|soiled|poo\w*|stool|s)\b/i.test(
    text.replace(/'s\b|\bno (bm|poo\w*)/gi, ''),
  );
  // A paper form's choices, of which one was circled.
  if (wet && dirty && /\b(dry|d)\b/i.test(text)) return {};
  if ((wet && dirty) || /\b(both|mixed)\b/i.test(text)) return { kind: 'both' };
  if (wet || dirty) return { kind: wet ? 'wet' : 'dirty' };
  return /\b(dry|d|clean)\b/i.test(text) ? null : {};
};

const OUTCOMES = {
  accident: /accident|\bwet (her|his|their|(under)?pants)\b/i,
  attempt: /\b(nothing|no (luck|result|success)|unsuccessful|didn't|did not)/i,
  success: /\b(success\w*|pee\w*|poo\w*|wee\w*|went|used|bm|did)\b/i,
};
const potty = (text) => {
  const happened = text.replace(/\bno (accidents?|pee|wee|poop?|bm)\b/gi, '');
  const wasTried = /\b(tried|try|attempt\w*|sat)\b/i.test(text);
  return { outcome: firstKey(OUTCOMES, happened) ?? (wasTried ? 'attempt' : undefined) };
};

const mood = (text) => {
  const score = /\b(\d)(?: ?(?:\/|out of|of) ?5\b|\W*$)/i.exec(text)?.[1];
  const named = TRACKER.mood.fields[0].options.find(({ label }) =>
    new RegExp(`(?<!not )\\b${label}\\b`, 'i').test(text),
  );
  return score ? { value: Number(score) } : { value: named?.value, note: named ? undefined : ownWords(text) };
};

const TEMPERATURE = /\b(\d{2,3}(?:[.,]\d\d?)?)(?![.,]?\d| ?(?:min|ml|month)) ?(?:°|deg\w*)? ?([cf]\b)?/i;

const healthObs = (text) => {
  const [, degrees, scale] = TEMPERATURE.exec(text) ?? [];
  if (!degrees || !(scale || /temp|fever|°/i.test(text) || /[.,]/.test(degrees)))
    return { text: ownWords(text).replace(/^(?:i|we) (?:noticed|saw) /i, '') };
  // No living child's temperature reads the same on both scales.
  const isFahrenheit = scale ? /f/i.test(scale) : numberOf(degrees) > 60;
  return { temperatureC: toMetric('temperature', numberOf(degrees), isFahrenheit ? 'imperial' : 'metric') };
};

const medication = (text) => {
  const dose = DOSE.exec(text)?.[0];
  const words = withoutLabel(text).replace(/^.*\b(gave|was given|had|name:)( her| him)? /i, '');
  const name = ownWords(words.replace(DOSE, '|').replace(/^\W*(of|given)\b/i, '')).replace(
    / (given|for)\b.*/i,
    '',
  );
  return /^(none|n\/a)\b/i.test(name) ? null : { name, dose };
};

const named = (key) => (text) => (ownWords(text) ? { [key]: ownWords(text) } : null);

const READERS = {
  bottle,
  nursing,
  food,
  diaper,
  potty,
  mood,
  healthObs,
  medication,
  activity: named('name'),
  note: named('text'),
  sleep: () => ({}),
};

export const dataOf = ({ type, text, columns }) => {
  const data = READERS[type](text, columns);
  return (
    data &&
    Object.fromEntries(Object.entries(data).filter(([, value]) => value !== undefined && value !== ''))
  );
};
