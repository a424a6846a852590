// Turns a story into what the device voice should say. Voices read plain numbers well, but not units or times.
import { SMALL_NUMBERS, phrase } from './draft/prose.js';
import { splitSentences } from './sentences.js';

// Android refuses an utterance of 4,000 characters.
const PIECE = /\S(?:.{0,2900}(?=\s|$)|.{2900})/g;

const TENS = ['', '', 'twenty', 'thirty', 'forty', 'fifty'];
const UNITS = [
  ['mls?', 'milliliter'],
  ['fl\\.? ?oz', 'fluid ounce'],
  ['oz', 'ounce'],
  ['kgs?', 'kilogram'],
  ['mg', 'milligram'],
  ['mcg|[µμ]g', 'microgram'],
  ['g', 'gram'],
  ['lbs?', 'pound'],
  ['cm', 'centimeter'],
  ['tsp', 'teaspoon'],
  ['tbsp', 'tablespoon'],
  ['iu', 'international unit'],
  ['mins?', 'minute'],
  ['h|hrs?', 'hour'],
  ['° ?c', 'degree', 'Celsius'],
  ['° ?f', 'degree', 'Fahrenheit'],
  ['°', 'degree'],
].map(([symbol, ...words]) => [
  new RegExp(`(\\ban? )?(\\d{1,6}(?:[.,]\\d{1,3})?|[¼½¾]) ?(?:${symbol})(?![a-z])`, 'gi'),
  ...words,
]);

const TIME = /\b([01]?\d|2[0-3])(?::([0-5]\d)(?![\d:])(?: ?([ap])(?:m\b|\.m\b))?| ?([ap])(?:m\b|\.m\b))/gi;
const EMOJI = /[\u2600-\u27bf\u2b50\ufe0f\u200d]|[\ud83c-\ud83e][\udc00-\udfff]/g;

const numberWords = (number) =>
  SMALL_NUMBERS[number] ??
  TENS[Math.floor(number / 10)] + (number % 10 ? `-${SMALL_NUMBERS[number % 10]}` : '');

const minuteWords = (minute) => (minute < 10 ? `oh ${numberWords(minute)}` : numberWords(minute));

const timeWords = (_, hourText, minuteText, halfAfterMinutes, halfAfterHour) => {
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  const is24Hour = hour > 12 || hourText.startsWith('0');
  const half = halfAfterMinutes ?? halfAfterHour ?? (is24Hour ? 'ap'[Number(hour >= 12)] : '');
  const past = minute > 0 ? minuteWords(minute) : !half && 'o’clock';
  return phrase(numberWords(hour % 12 || 12), past, half && `${half.toUpperCase()}M`);
};

// A measure that describes the next word stays singular: "a 120 milliliter bottle", "her 4 ounce feed".
const isSingular = (article, number, after) =>
  article || /^[1¼½¾]$/.test(number) || /^ (bottle|feed|dose|cup|jar)s?\b/i.test(after);

const withUnitWords = (text) =>
  UNITS.reduce(
    (said, [pattern, unit, scale]) =>
      said.replace(pattern, (all, article = '', number, at) =>
        phrase(
          article + number,
          isSingular(article, number, said.slice(at + all.length)) ? unit : `${unit}s`,
          scale,
        ),
      ),
    text,
  );

/** The sentences to narrate, in order, with units and times as words. */
export const spokenSentences = (text) =>
  splitSentences(text)
    .map((sentence) => withUnitWords(sentence.replace(EMOJI, ' ').replace(TIME, timeWords)))
    .filter((sentence) => /[^\s!-/:-@“”‘’…—–]/.test(sentence))
    .flatMap((sentence) => sentence.replace(/\s+/g, ' ').trim().match(PIECE));
