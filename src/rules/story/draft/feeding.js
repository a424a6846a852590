// What the Evening Story adds: the Snapshot's feed totals, and the foods that repeat.
import { dayTotals, ofType } from '../../totals.js';
import { counted, listed } from '../../wording.js';
import { REPEAT_DAYS } from './foods.js';
import { isLabel, midSentence } from './labels.js';
import { distinct, groupsOf, howOften, joined, phrase, sentence, shortList } from './prose.js';

const MOST_DISHES = 10;
const MOST_REPEATS = 25;
const LONGEST_AMOUNT = 30;

const dishOf = ({ data: { name, amount } }) => {
  const hasAmount = isLabel(amount) && amount.length <= LONGEST_AMOUNT;
  return phrase(listed(midSentence(name).split(/, (?:and )?/)), hasAmount && `(${midSentence(amount)})`);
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
  const dishes = distinct(foods.filter(({ data }) => isLabel(data.name)).map(dishOf));
  const served = `food was served ${foods.length < 3 ? howOften(foods.length) : `${foods.length} times`}`;
  return (
    foods.length > 0 && sentence(dishes.length > 0 ? `${served}: ${shortList(dishes, MOST_DISHES)}` : served)
  );
};

/** A count and nothing more: the flag never says what a repeat might mean. */
export const repeatSentence = (repeats, voice) => {
  const [most, ...rest] = groupsOf(repeats.slice(0, MOST_REPEATS), ({ count }) => count);
  const names = (foods) => joined(foods.map(({ name }) => name));
  const tallies = [
    `${names(most)} ${most.length > 1 ? 'were each' : 'was'} on ${voice.whose()} menu ${most[0].count} times in the last ${REPEAT_DAYS} days`,
    ...rest.map((foods) => phrase(names(foods), `${foods[0].count} times`, foods.length > 1 && 'each')),
  ];
  const last = tallies.length > 1 && `and ${tallies.pop()}`;
  return phrase(
    sentence('looking back,', [...tallies, last].filter(Boolean).join(', ')),
    repeats.length > MOST_REPEATS && 'Other foods repeated too.',
  );
};

export const feedingParagraph = (day, repeats, voice) => {
  voice.startParagraph();
  const totals = phrase(milkSentence(dayTotals(day, voice.now), voice), foodSentence(ofType(day, 'food')));
  return phrase(totals || 'No feeds were recorded.', repeats.length > 0 && repeatSentence(repeats, voice));
};
