// Reads food entries: the foods that one names, and those that keep coming back.
import { oldestFirst } from '../../days.js';
import { ofType } from '../../totals.js';
import { isQuotable } from '../quotable.js';
import { isLabel, midSentence } from './labels.js';
import { distinct, groupsOf } from './prose.js';
import { tidied } from './typed.js';

export const REPEAT_DAYS = 7;
const REPEAT_TIMES = 3;

const ONE_DISH =
  /\b(mac(?:aroni)?|fish|bangers|butter|pb|sweet) (?:and|&) (cheese|chips|mash|jelly|jam|j|sour)\b/gi;
const BETWEEN_FOODS = /[,;+&\n]|\/(?!\d)|\b(?:and|with|plus|then)\b|\bw\//i;
const NOT_EATEN =
  /^(0+ ?[a-z%]*|no)$|\b(none|nothing|refus\w+|declined|untouched|not|\w+n['’]?t (eat|want|touch|try))\b/i;

/** "Pasta, peas and ham" gives three foods, and "mac and cheese" one. */
const foodsIn = (name) =>
  String(name ?? '')
    .replace(ONE_DISH, '$1\0$2')
    .split(BETWEEN_FOODS)
    .map((food) => tidied(food.replaceAll('\0', ' and ')))
    .filter((food) => /[a-z]/i.test(food));

/** The same for every case, spacing and plural of a food: "Sweet potatoes", "sweetpotato". */
export const foodKey = (food) =>
  food
    .toLowerCase()
    .normalize('NFKD')
    .replace(/^(an?|some|the) /, '')
    .replace(/[^a-z -]/g, '')
    .split(/[ -]/)
    .map((word) => word.replace(/s$/, '').replace(/e$/, '').replace(/i$/, 'y'))
    .join('');

/** Read before any text is left out, so that a food is never said to be eaten for want of its amount. */
export const markRefused = (entry) => ({ ...entry, refused: NOT_EATEN.test(entry.data.amount ?? '') });

/** `[{ name, count }]` for each food in three or more of these entries, the most frequent first. */
export const repeatedFoods = (entries) => {
  const servings = ofType(entries, 'food')
    .sort(oldestFirst)
    .flatMap(({ data }) => distinct(foodsIn(data.name), foodKey).map((food) => ({ food, typed: data.name })));
  return groupsOf(servings, ({ food }) => foodKey(food))
    .filter((group) => group.length >= REPEAT_TIMES)
    .flatMap((group) => {
      // A part of a name is repeated only when the whole name could be.
      const safe = group.find(({ food, typed }) => isLabel(food) && isQuotable(typed) && isQuotable(food));
      return safe ? [{ name: midSentence(safe.food), count: group.length }] : [];
    })
    .sort((a, b) => b.count - a.count);
};
