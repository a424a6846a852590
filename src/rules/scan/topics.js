// The words that tell which tracker a line of a report is about.

/** A line about attendance, plans, supplies or totals, which is never an entry. */
export const OTHER = 'other';
// Under this kind of heading nothing has happened yet, whatever it says.
const PLANS = 'plans';

const LABELS = {
  bottle: 'bottles?(?: feeds?| feedings?)?|milk(?: feeds?)?|feed(?:ing)?s?|fluids?|drinks?|what i drank',
  nursing: 'nursing|breast ?feed(?:ing)?s?',
  food: 'meals?|foods?|solids?|eat(?:s|ing)?|what i ate|nutrition|breakfast|lunch|dinner|supper|(?:[ap]m |morning |afternoon |late )?(?:snacks?|tea)',
  sleep: 'naps?|sleep(?:s|ing)?|rests?|(?:when|how) i slept',
  diaper: 'diaper(?:s|ing)?|napp(?:y|ies)|bathroom|toilet(?:ing)?|changes',
  potty: 'potty',
  medication: 'medications?|medicines?|meds?',
  healthObs: 'health|temp(?:erature)?s?|incidents?|injur(?:y|ies)|symptoms?',
  mood: 'moods?',
  activity: 'activit(?:y|ies)|learning|play|experiences?',
  note: "(?:(?:teacher|educator|staff)'?s? )?(?:notes?|comments?|observations?)",
  [OTHER]: 'attendance|supplies(?: needed)?|summary|totals?|photos?|sun ?(?:screen|cream)',
  [PLANS]: "reminders?|upcoming(?: \\w+)?|coming up|(?:tomorrow|next week)(?:'s \\w+)?|menu|schedule",
};
const FILLER = '(?: ?(?:times?|changes?|checks?|log|given|training|today|start))?';
const ALL_LABELS = `(?:${Object.values(LABELS).join('|')})${FILLER}`;

const patterns = (write) =>
  Object.entries(LABELS).map(([type, words]) => [type, new RegExp(write(words), 'i')]);
const HEADINGS = patterns(
  (words) =>
    `^\\W*(?:(?:my|today's|daily) )?(?:${words})${FILLER} ?(?:\\(.*\\)|#?\\d|(?<=s ?)[-:·] ?\\d\\d?(?: total| today)?)?\\W*$`,
);
const SECOND_LABEL = new RegExp(` ?(?:[&/]|and) ?${ALL_LABELS}(?![a-z])`, 'i');
const OPENINGS = patterns((words) => `^\\W*(?:${words})${FILLER}(?![a-z]| cream)`);
const LEADING_LABEL = new RegExp(`^\\W*${ALL_LABELS}(?= ?(?:[-:|(,]|was\\b|$))`, 'i');
const LEADING_MEAL = new RegExp(`^\\W*(?:${LABELS.food}|${LABELS.medication}|${LABELS.activity})\\b`, 'i');

const NEVER =
  /\b(tomorrow|yesterday|last night|next (week|nap|bottle|dose|feed)|will(?= (?!was|is|has|had|ate|drank|took|woke|fell|slept|went|\w+ed\b)[a-z])|please|remind\w*|due|totals?|absent|printed|generated|report sent|call us|at home|sleep checks?)\b|'ll\b|\b(bottles|diapers|nappies|naps): \d+(?![:.\d]| ?(oz|ml))|\blast (fed|feed|ate|bottle|diaper|change|slept)\b|\b(no|skipped(?: \w+)?|refused(?: to)?|(?:did|would|could)(?:n't| not)) (nap|sleep|fall asleep)\b/i;
// "Fell asleep after her bottle" is about the sleep.
const ASIDE = /\b(?:after|before|during) (?:(?:her|his|their|my|an?|the) )?[a-z]+/gi;

// The first row that fits wins.
const SIGNS = [
  [
    OTHER,
    /\b((sign|check|clock)(ed)?[ -]?(in|out)|drop(ped)?[ -]?off|pick(ed)?[ -]?up|arriv\w+|depart\w+|collected|photo|open|clos(es?|ed|ing)|tel|phone|(center|centre|regular|opening|office) hours|sun ?(screen|cream))\b|^\W*(diaper|nappy) cream|^hours\b|^(\W*\b(time|in|out)\b)*\W*\b(in|out)\W*$/i,
  ],
  [
    'medication',
    /\b(medicat\w+|medicine|tylenol|calpol|motrin|advil|nurofen|panadol|ibuprofen|paracetamol|acetaminophen|\w+cillin|antibiotics?|inhaler|\d puffs?|\d ?mg|vitamins?|gas drops|gripe water|benadryl|zyrtec|gaviscon|infacol)\b/i,
  ],
  ['healthObs', /\b(temp|temperature|fever)\b|\d ?°/i],
  ['healthObs', /\b(bump(ed)?|scraped?|graze[ds]?|bruised?|scratch(ed)?|bitten|vomit\w*|threw up)\b/i],
  ['potty', /\b(potty|toilet|accident|wet (her|his|their) \w+|wet (under)?pants)\b/i],
  [
    'diaper',
    /\b(diapers?|napp(y|ies)|wet(?! (sand|weather|wipes|play|clothes))|bm|bowel|soiled|stool|changed\W+[pw]ee|poo(p\w*|ey|ed)?|dirty)\b/i,
  ],
  ['nursing', /\b(nursed|breast ?fed)\b/i],
  ['bottle', /\bbottles?\b/i],
  [
    'bottle',
    /\b(ate|breakfast|lunch|dinner|snack)\W+[\d.]+ ?(oz|ounces?|mls?)\W+(of )?(formula|breast ?milk)\W*$/i,
  ],
  ['food', /\b(ate|breakfast|lunch|dinner|supper|snack)\b/i],
  [
    'sleep',
    /\b(nap(s|ped|ping|time)?|sleep\w*|slept|asleep|woke|awake|wake|(went|put( her| him)?|back) down|down for|dozed)\b|^\W*(s?he was |got )?(down|up)\W*$/i,
  ],
  ['bottle', /\b(formula|breast ?milk|ebm)\b/i],
  ['food', /\b(pur[eé]e\w*|cereal|oatmeal|porridge|yogh?urt|\w*sauce)/i],
  ['healthObs', /\b(rash|spots|cough\w*|runny nose)\b/i],
];

const VOLUME = /\d ?(oz|ounces?|mls?)\b/i;
const SPOONFUL = /(?<![\d.,])(\d|10)([.,]\d+)? ?mls?\b/i;
const FEED_WORDS =
  /\b(oz|ounces?|mls?|milk|drank|took|taken|had|offered|left|finished|all|of|[a-z]{1,2})\b|[^a-z]/gi;

/** With no other sign a volume is a bottle, unless it measures something that the line names. */
const measuredType = (text, heading) => {
  if (!VOLUME.test(text)) return undefined;
  const namesSomething = heading !== 'bottle' && text.replace(FEED_WORDS, '') !== '';
  if (namesSomething && SPOONFUL.test(text)) return 'medication';
  return namesSomething && heading === 'food' && !/milk|drank|took|water|juice/i.test(text)
    ? 'food'
    : 'bottle';
};

// Weaker signs, for a line with no heading above it.
const HINTS = [
  [
    'activity',
    /\b(tummy time|play\w*|went to|walk|(story|circle|rhyme|music|outdoor|outside|floor) ?time|paint\w*|enjoyed|crafts?|sensory|singing|park|library|outside|art)\b/i,
  ],
  ['food', /\bhad\b/i],
];

const firstType = (rows, text) => rows.find(([, pattern]) => pattern.test(text))?.[0];

/** The type that a line of nothing but a label names: "NAPS", "Nappy change". */
export const headingType = (text) => firstType(HEADINGS, text.replace(SECOND_LABEL, ''));

export const withoutLabel = (text) =>
  text.replace(LEADING_LABEL, '').replace(LEADING_LABEL, '').replace(LEADING_MEAL, '');

const DRINK = /\b(formula|breast ?milk|bottle)\b/i;
// Under these labels the words are free, and "wet sand" or "2.5 ml" says nothing about the type.
const FREE_TEXT = ['medication', 'mood', 'activity', 'note', 'healthObs'];
const TERSE = ['bottle', 'sleep', 'diaper'];

/** What the words are about: by their own label, by a telling word, or else by the heading above them. */
export const topicOf = (text, heading) => {
  if (NEVER.test(text) || heading === PLANS) return OTHER;
  const label = firstType(OPENINGS, text);
  const sign = firstType(SIGNS, text.replace(ASIDE, '')) ?? measuredType(text, label ?? heading);
  if (label === 'food' && sign === 'bottle' && DRINK.test(text)) return 'bottle';
  if (label === 'diaper' && sign === 'potty') return 'potty';
  if (label === 'potty' && /^\W*potty\W+(diaper|nappy)/i.test(text)) return 'diaper';
  if (label === 'bottle' && ['food', 'nursing'].includes(sign) && !DRINK.test(text)) return sign;
  if (label) return label === PLANS ? OTHER : label;
  if (heading === 'medication' && sign === 'bottle') return heading;
  if (FREE_TEXT.includes(heading) && sign === 'diaper' && !/diaper|nappy/i.test(text)) return heading;
  if (heading === 'diaper' && !sign && /\b(tried|sat)\b/i.test(text)) return 'potty';
  if (heading === 'potty' && sign === 'diaper' && !/diaper|nappy/i.test(text)) return heading;
  // A sentence with no sign is a footer, not one more row of a list of times and amounts.
  const isStray = TERSE.includes(heading) && text.match(/[a-z]{3,}/gi)?.length > 3;
  return sign ?? (isStray ? undefined : heading) ?? firstType(HINTS, text);
};
