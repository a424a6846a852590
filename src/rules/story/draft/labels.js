// Fits the typed name of a food, an activity or a routine into the middle of a sentence.
import { isEverydayWord } from '../limit/vocabulary.js';
import { withArticle } from './prose.js';

const LONGEST_LABEL = 80;
const OPENS_A_SENTENCE = /^(i|we|s?he|they|it|you|there|this|that|today|what|so)\b/i;
const HAS_A_VERB = /\S (is|was|were|are|has|had|did|went|came|took|got|loved|liked)\b/i;
const KEEPS_ITS_CAPITAL =
  /['’]s$|^(french|greek|italian|indian|chinese|thai|mexican|spanish|english|swedish|brussels|yorkshire|sunday|christmas|easter|halloween|cheerios|weetabix|marmite|vegemite|lego|duplo|grand(ma|pa|ad)|granny|nana|m[ou]m(my)?|dad(dy)?)$/i;
const PAST_TENSE =
  /^([a-z]{2,}[a-df-z]ed|went|had|took|made|built|drew|sang|saw|met|rode|ran|swam|fed|blew|dug|threw|got|did|sat|read(?= \w))\b/i;
const ONE_OF =
  /^((bubble |warm |long |short |quick |bedtime |nature |stroller |pram |bike |car |swim(ming)? |music |dance |baby )?(bath|shower|walk|ride|story|song|lullaby|massage|swim|picnic|puzzle|book|cuddle|class|lesson|playdate|trip|visit))($| (in|to|with|at|by|around) )/;
const PLACE =
  /^(park|playground|library|zoo|beach|pool|farm|museum|garden|aquarium|swings|sandpit|sandbox)($| (with|and) )/;

/** Whether the text names a thing. Anything longer or more like a sentence is quoted instead. */
export const isLabel = (text) =>
  Boolean(text) &&
  text.length <= LONGEST_LABEL &&
  !/[.!?…]\s|[?:"“”]/.test(text) &&
  !OPENS_A_SENTENCE.test(text) &&
  !HAS_A_VERB.test(text);

const lowered = (word) => {
  const lower = word.toLowerCase();
  const letters = lower.replace(/[^a-z'’-]/g, '');
  const isCommon = !KEEPS_ITS_CAPITAL.test(letters) && letters.split('-').every(isEverydayWord);
  return isCommon ? lower : word;
};

/** "Pasta, Peas." gives "pasta, peas"; names keep their capitals. */
export const midSentence = (label) =>
  label
    .replace(/[.!…,; ]+$/, '')
    .split(' ')
    .map(lowered)
    .join(' ');

/** Whether the label already tells what the child did: "Went to the park", "Brushed teeth". */
export const isDeed = (label) => PAST_TENSE.test(label);

/** "Bath" gives "a bath", "Park" gives "the park", and "Tummy time" gives "tummy time". */
export const asThing = (label) => {
  const words = midSentence(label);
  if (PLACE.test(words)) return `the ${words}`;
  return ONE_OF.test(words) ? withArticle(words) : words;
};
