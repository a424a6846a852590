// Cleans recognised text into lines: one spelling for dashes, fractions and am/pm, and OCR's slips undone.
import { REPORT_MAX } from '../records.js';
import { plainLine, unfoldCharts } from './layouts.js';

const LONGEST_LINE = 2000;
const FRACTIONS = { '¼': '.25', '½': '.5', '¾': '.75', '1/4': '.25', '1/2': '.5', '3/4': '.75' };
const MONTH = '(?:jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec)(?:uary|ruary|ch|il|ust|[eo]m?ber)?';
const DATE = new RegExp(
  `\\b(?:\\d{4}-\\d\\d-\\d\\d|\\d\\d?([./])\\d\\d?\\1\\d{2,4}|${MONTH}\\.? \\d\\d?(?![:.]?\\d| ?[ap]m)(?:st|nd|rd|th)?(?:,? 20\\d\\d)?)\\b`,
  'gi',
);

const asDigits = (text) => text.replace(/o/gi, '0').replace(/[li|]/gi, '1');

const FIXES = [
  [/[‐-―−→]|->/g, '-'],
  [/[‘’]/g, "'"],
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
  [/forrnula/gi, 'formula'],
  [/\b(1[0-2]|[1-9])([0-5]\d)(?= ?[ap]m\b|[ap]\b|-\d{1,4}[ap]m?\b)/gi, '$1:$2'],
  [/(\d) ?([ap])\. ?m\b\.?/gi, '$1$2m'],
  // Spaces that OCR lost: "Nap12:30", "10:05120ml", "9:10amWet", "4ozFormula".
  [/([a-z]{2})(\d)/gi, '$1 $2'],
  [/(\d:\d\d)(\d)/g, '$1 $2'],
  [/(\d:\d\d ?[ap]m|\d ?(?:oz|ml(?!s\b)))(?=[a-z])(?!ox)/gi, '$1 '],
  [/(\d:\d\d)(?![ap]m?\b)([a-z])/gi, '$1 $2'],
  [/\b(?:12 ?)?(?:noon|midday)\b/gi, '12:00pm'],
  [DATE, ' '],
];

export const cleanLines = (text) => {
  const lines = String(text ?? '')
    .slice(0, REPORT_MAX)
    .split(/[\r\n\f\u2028\u2029]+/)
    .map((line) => line.slice(0, LONGEST_LINE));
  return unfoldCharts(lines)
    .map((line) => FIXES.reduce((fixed, [slip, fix]) => fixed.replace(slip, fix), plainLine(line)).trim())
    .filter((line) => /[a-z\d]/i.test(line));
};
