// Small pieces of English that the story's wording shares.
import { counted, listed } from '../../wording.js';
import { splitSentences } from '../sentences.js';

export const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );

export const inWords = (count) => SMALL_NUMBERS[count] ?? String(count);

/** "one nap", "three naps". */
export const several = (count, one, many) => counted(count, one, many).replace(/^\d+/, inWords(count));

export const howOften = (count) => ['once', 'twice'][count - 1] ?? several(count, 'time');

/** "2 hours 10 minutes". */
export const lengthOfTime = (minutes) => {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return phrase(hours > 0 && counted(hours, 'hour'), rest > 0 && counted(rest, 'minute'));
};

/** "a 120 ml bottle", "an 80 ml bottle". */
export const withArticle = (words) => `${/^(8|1[18]\b|[aeiou])/.test(words) ? 'an' : 'a'} ${words}`;

/** The parts that are present, with spaces between them. */
export const phrase = (...parts) => parts.filter(Boolean).join(' ');

export const sentence = (...parts) => {
  const text = phrase(...parts);
  return text && `${text[0].toUpperCase()}${text.slice(1)}${/[.”]$/.test(text) ? '' : '.'}`;
};

export const quoted = (text) => `“${text}${/[\w)]$/.test(text) ? '.' : ''}”`;

export const distinct = (items, keyOf = (item) => item.toLowerCase()) =>
  groupsOf(items, keyOf).map(([first]) => first);

/** The items that share a key, in the order that each key first appears. */
export const groupsOf = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
};

/** A list whose items may hold a comma or an "and" of their own. */
export const joined = (items) => {
  if (items.length < 2 || !items.some((item) => /,| and /.test(item))) return listed(items);
  return `${items.slice(0, -1).join(', ')}, and ${items[items.length - 1]}`;
};

/** A list that stops after `most` items. */
export const shortList = (items, most, rest = 'more') =>
  joined(items.length > most ? [...items.slice(0, most), rest] : items);

/** The text, or as many of its opening sentences as fit. Empty when not even one does. */
export const excerpt = (text, longest) => {
  if (text.length <= longest) return text;
  let end = 0;
  for (const part of splitSentences(text)) {
    const next = text.indexOf(part, end) + part.length;
    if (next > longest) break;
    end = next;
  }
  return text.slice(0, end);
};
