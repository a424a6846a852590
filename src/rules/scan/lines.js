// Cleans recognised text into lines: one spelling for dashes, fractions and am/pm, and OCR's slips undone.
import { REPORT_MAX } from '../records.js';
import { plainLine } from './layouts.js';
import { unfoldTables } from './tables.js';

const LONGEST_LINE = 2000;
const FRACTIONS = { '¼': '.25', '½': '.5', '¾': '.75', '1/4': '.25', '1/2': '.5', '3/4': '.75' };
const MONTH = '(?:jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec)(?:uary|ruary|ch|il|ust|[eo]m?ber)?';
const DAY = String.raw`\d\d?(?![:.]?\d| ?[ap]m)(?:st|nd|rd|th)?`;
const DATES = [
  String.raw`\d{4}-\d\d-\d\d|\d\d?([./])\d\d?\1\d{2,4}|\d\d?-(?:\d\d?|${MONTH})-20\d\d`,
  String.raw`(?:${MONTH}\.? ${DAY}|(?<![:.])${DAY} (?:of )?${MONTH})(?:,? 20\d\d)?`,
  String.raw`\d\d?/\d\d?(?=,? \d\d?:\d\d)`,
];
const DATE = new RegExp(
  String.raw`\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(?:${DATES.join('|')})\b`,
  'gi',
);
const COUNTS = 'one two three four five six seven eight nine ten'.split(' ');
const PAST_THE_HOUR = { 'quarter past': 15, 'half past': 30, half: 30 };

const asDigits = (text) => text.replace(/o/gi, '0').replace(/[li|]/gi, '1');

const FIXES = [
  [/[‐-―−→]|->/g, '-'],
  [/[‘’]/g, "'"],
  [/(\d)t(?=\d\d:)/gi, '$1 '],
  [/[•*_]+|-{3,}|\.{3,}|[\u2600-\u27bf\ufe0f\u200d\ud800-\udfff]+/g, ' '],
  [/\t/g, ' | '],
  [/[\s\0]+/g, ' '],
  [/(?:(\d) ?)?([¼½¾])/g, (_, whole = 0, part) => whole + FRACTIONS[part]],
  [
    /\b(?:(\d) )?([13]\/[24])(?= ?(?:oz|ounce|h))/gi,
    (all, whole = 0, part) => (part in FRACTIONS ? whole + FRACTIONS[part] : all),
  ],
  [/\b[\doil]{1,2}[:.][\doil]{2}(?![b-oq-z])/gi, (time) => (/\d/.test(time) ? asDigits(time) : time)],
  [/(\d) ?0z\b/gi, '$1 oz'],
  [/(\d[\do]{0,3})( ?m)[l1i]\b/gi, (_, amount, unit) => `${asDigits(amount)}${unit}l`],
  [/([a-z]{2})[1|](?=[a-z])(?![ap]m?\b|oz|h\d)/gi, '$1l'],
  [/(\b|\bfor|\bso|\bti|\d ?[ap]?)rn(?=[aeiou]|l\b|(?<=[ap]rn)\b)/gi, '$1m'],
  [/\b([dm])[l1](?=aper|rty|lk)/gi, '$1i'],
  [/\b([a-z]+)0(?=[a-z]{2})(?!am|pm|oz|ml)/gi, '$1o'],
  [/\b(\d\d?)(?:;| : )(?=[0-5]\d\b)/g, '$1:'],
  [/\b(1[0-2]|[1-9])([0-5]\d)(?= ?[ap]m\b|[ap]\b|-\d{1,4}[ap]m?\b)/gi, '$1:$2'],
  [/(\d) ?([ap])\. ?m\b\.?/gi, '$1$2m'],
  // Spaces that OCR lost: "Nap12:30", "10:05120ml", "9:10amWet", "4ozFormula".
  [/([a-z]{2})(\d)/gi, '$1 $2'],
  [/(\d:\d\d)(\d)/g, '$1 $2'],
  [/(\d:\d\d ?[ap]m|\d ?(?:oz|ml(?!s\b)))(?=[a-z])(?!ox)/gi, '$1 '],
  [/(\d:\d\d)(?![ap]m?\b)([a-z])/gi, '$1 $2'],
  [/\b(?:12 ?)?(?:noon|midday)\b/gi, '12:00pm'],
  [DATE, ' '],
  [/^\d\d?[.)] (?=[a-z]|\d\d?:)/i, ''],
  [/([a-z]),(?=\S)/gi, '$1, '],
  // Other ways to write a time, a length of time or a feed.
  [
    /\b(quarter past|half past|(?<=at )half) (\d\d?)\b/gi,
    (_, part, hour) => `${hour}:${PAST_THE_HOUR[part.toLowerCase()]}`,
  ],
  [/\bquarter to (\d\d?)\b/gi, (_, hour) => `${hour - 1 || 12}:45`],
  [/\bbetween (\d[\d:.]*(?: ?[ap]m)?) and (?=\d)/gi, 'from $1-'],
  [/\b(?:an?|one) hour and a half\b/gi, '90 min'],
  [/\b(\d) and a half\b/gi, '$1.5'],
  [/\bfl\.? ?oz/gi, 'oz'],
  [/\b[a-z]+(?= (?:oz|ounces?)\b)/gi, (word) => COUNTS.indexOf(word.toLowerCase()) + 1 || word],
  [/^(ounces|oz|mls?): ([\d.]+)$/i, '$2 $1'],
  [/\bhalf an hour\b/gi, '30 min'],
  [/\b(duration|length|(?:slept|napped) for)(:? )0?(\d):(\d\d)\b(?! ?[ap]m)/gi, '$1$2$3h $4m'],
  [/\b(nap|sleep|bottle|feed(?:ing)?) ?(?:#\d\b|\d(?=: |\)| \d| - \d[\d:. apm]+(?:-|to)))/gi, '$1'],
  [/(\d ?(?:oz|ounces?|mls?) (?:of )?)m?bm\b/gi, '$1breast milk'],
];

export const cleanLines = (text) => {
  const lines = String(text ?? '')
    .slice(0, REPORT_MAX)
    .split(/[\r\n\f\u2028\u2029]+/)
    .map((line) => line.slice(0, LONGEST_LINE));
  return unfoldTables(lines)
    .map((line) => FIXES.reduce((fixed, [slip, fix]) => fixed.replace(slip, fix), plainLine(line)).trim())
    .filter((line) => /[a-z\d]/i.test(line));
};
