// What the Evening Story adds: the Snapshot's feed totals, and the foods that repeat.
import { dayTotals, ofType } from '../../totals.js';
import { counted } from '../../wording.js';
import { REPEAT_DAYS, foodKey } from './foods.js';
import { isLabel, midSentence } from './labels.js';
import { distinct, groupsOf, joined, phrase, sentence, shortList } from './prose.js';

const MOST_DISHES = 10;
const MOST_REPEATS = 25;
const LONGEST_AMOUNT = 30;

const dishOf = ({ data: { name, amount } }) => {
  const hasAmount = isLabel(amount) && amount.length <= LONGEST_AMOUNT;
  return phrase(midSentence(name), hasAmount && `(${midSentence(amount)})`);
};

const milkSentence = ({ bottles, bottleMl, nursings, nursingMinutes }, voice) => {
  const feeds = [
    bottles > 0 &&
      phrase(counted(bottles, 'bottle'), bottleMl > 0 && `(${voice.quantity('volume', bottleMl)})`),
    nursings > 0 &&
      phrase(
        counted(nursings, 'nursing session'),
        nursingMinutes > 0 && `(${counted(nursingMinutes, 'minute')})`,
      ),
  ].filter(Boolean);
  const lead = voice.pick('by the end of the day,', 'altogether,', 'over the whole day,');
  return feeds.length > 0 && sentence(lead, voice.whose(), 'feeds came to', joined(feeds));
};

const foodSentence = (foods) => {
  const dishes = distinct(
    foods.filter(({ data }) => isLabel(data.name)).map(dishOf),
    (dish) => foodKey(dish) + dish.replace(/\D/g, ''),
  );
  const served = `food was served ${foods.length === 1 ? 'once' : counted(foods.length, 'time')}`;
  return (
    foods.length > 0 && sentence(dishes.length > 0 ? `${served}: ${shortList(dishes, MOST_DISHES)}` : served)
  );
};

/** A count and nothing more: the flag never says what a repeat might mean. */
export const repeatSentence = (repeats, voice) => {
  const tallies = groupsOf(repeats.slice(0, MOST_REPEATS), ({ count }) => count).map((foods, i) =>
    phrase(
      joined(foods.map(({ name }) => name)),
      foods.length > 1 && 'each',
      i === 0
        ? `${foods.length > 1 ? 'came up' : 'came up'} ${foods[0].count} times in the last ${REPEAT_DAYS} days`
        : `${foods[0].count} times`,
    ),
  );
  if (repeats.length > MOST_REPEATS) tallies.push('others repeated too');
  return sentence(`on ${voice.whose()} menu,`, joined(tallies).replace(/ days and /, ' days, and '));
};

export const feedingParagraph = (day, repeats, voice) => {
  voice.startParagraph();
  const totals = phrase(milkSentence(dayTotals(day, voice.now), voice), foodSentence(ofType(day, 'food')));
  return phrase(totals || 'No feeds were recorded.', repeats.length > 0 && repeatSentence(repeats, voice));
};
