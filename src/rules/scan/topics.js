// The words that tell which tracker a line of a report is about.

/** A line about attendance, plans, supplies or totals, which is never an entry. */
export const OTHER = 'other';
// Under this kind of heading nothing has happened yet, whatever it says.
const PLANS = 'plans';

const LABELS = {
  bottle: 'bottles?(?: feeds?| feedings?)?|milk(?: feeds?)?|feed(?:ing)?s?|fluids?|drinks?',
  nursing: 'nursing|breast ?feed(?:ing)?s?',
  food: 'meals?|foods?|solids?|eating|nutrition|breakfast|lunch|dinner|supper|(?:[ap]m |morning |afternoon |late )?(?:snacks?|tea)',
  sleep: 'naps?|sleeps?|rest',
  diaper: 'diaper(?:s|ing)?|napp(?:y|ies)|bathroom|toilet(?:ing)?|changes',
  potty: 'potty',
  medication: 'medications?|medicines?|meds?',
  healthObs: 'health|temp(?:erature)?s?',
  mood: 'moods?',
  activity: 'activit(?:y|ies)|learning|play|experiences?',
  note: "(?:(?:teacher|educator|staff)'?s? )?(?:notes?|comments?|observations?)",
  [OTHER]: 'attendance|supplies(?: needed)?|summary|totals?|photos?',
  [PLANS]: "reminders?|upcoming(?: \\w+)?|coming up|(?:tomorrow|next week)(?:'s \\w+)?|menu|schedule",
};
const FILLER = '(?: ?(?:times?|changes?|checks?|log|given|training|today|start))?';
const ALL_LABELS = `(?:${Object.values(LABELS).join('|')})${FILLER}`;

const patterns = (write) =>
  Object.entries(LABELS).map(([type, words]) => [type, new RegExp(write(words), 'i')]);
const HEADINGS = patterns(
  (words) =>
    `^\\W*(?:(?:my|today's|daily) )?(?:${words})${FILLER}(?: ?(?:[&/]|and) ?${ALL_LABELS})? ?(?:\\(.*\\)|#?\\d)?\\W*$`,
);
const OPENINGS = patterns((words) => `^\\W*(?:${words})${FILLER}(?![a-z])`);
const LEADING_LABEL = new RegExp(`^\\W*${ALL_LABELS}(?= ?(?:[-:|(,]|was\\b|$))`, 'i');
const LEADING_MEAL = new RegExp(`^\\W*(?:${LABELS.food}|${LABELS.medication}|${LABELS.activity})\\b`, 'i');

const NEVER =
  /\b(tomorrow|yesterday|last night|next (week|nap|bottle|dose|feed)|will(?= (?!was|is|has|had|ate|drank|took|woke|fell|slept|went|\w+ed\b)[a-z])|please|remind\w*|due|totals?|absent|printed|at home|sleep checks?)\b|'ll\b|\b(bottles|diapers|nappies|naps): \d+(?![:.\d]| ?(oz|ml))|\blast (fed|feed|ate|bottle|diaper|change|slept)\b|\b(no|didn't|did not) (nap|sleep)\b/i;

// The first row that fits wins.
const SIGNS = [
  [
    OTHER,
    /\b((sign|check|clock)(ed)?[ -]?(in|out)|drop(ped)?[ -]?off|pick(ed)?[ -]?up|arriv\w+|depart\w+|collected|photo|open|clos(es?|ed|ing)|tel|phone|(center|centre|regular|opening|office) hours)\b|^hours\b/i,
  ],
  [
    'medication',
    /\b(medicat\w+|medicine|tylenol|calpol|motrin|advil|nurofen|panadol|ibuprofen|paracetamol|acetaminophen|\w+cillin|antibiotics?|inhaler|puffs?|\d ?mg)\b/i,
  ],
  ['healthObs', /\b(temp|temperature|fever)\b|\d ?°/i],
  ['potty', /\b(potty|toilet|accident|wet (her|his|their) \w+)\b/i],
  ['diaper', /\b(diapers?|napp(y|ies)|wet|bm|bowel|soiled|poo(p\w*)?|dirty)\b/i],
  ['nursing', /\b(nursed|breast ?fed)\b/i],
  ['bottle', /\bbottles?\b/i],
  ['food', /\b(ate|breakfast|lunch|dinner|supper|snack)\b(?<!\b(after|before) \w+)/i],
  ['sleep', /\b(nap(s|ped|ping|time)?|sleep\w*|slept|asleep|woke|awake|wake|went down|down for)\b/i],
  ['bottle', /\b(formula|breast ?milk|ebm)\b|\d ?(oz|ounces?|mls?)\b/i],
];

// Weaker signs, for a line with no heading above it.
const HINTS = [
  ['activity', /\b(tummy time|play(ed|ing|time)?|went to|walk|story ?time|circle time|paint\w*)\b/i],
  ['food', /\bhad\b/i],
];

const firstType = (rows, text) => rows.find(([, pattern]) => pattern.test(text))?.[0];

/** The type that a line of nothing but a label names: "NAPS", "Nappy change". */
export const headingType = (text) => firstType(HEADINGS, text);

export const withoutLabel = (text) =>
  text.replace(LEADING_LABEL, '').replace(LEADING_LABEL, '').replace(LEADING_MEAL, '');

const DRINK = /\b(formula|breast ?milk|bottle)\b/i;
// Under these labels the words are free, and "wet sand" or "2.5 ml" says nothing about the type.
const FREE_TEXT = ['medication', 'mood', 'activity', 'note', 'healthObs'];

/** What the words are about: by their own label, by a telling word, or else by the heading above them. */
export const topicOf = (text, heading) => {
  if (NEVER.test(text) || heading === PLANS) return OTHER;
  const label = firstType(OPENINGS, text);
  const sign = firstType(SIGNS, text);
  if (label === 'food' && sign === 'bottle' && DRINK.test(text)) return 'bottle';
  if (label === 'diaper' && sign === 'potty') return 'potty';
  if (label === 'bottle' && ['food', 'nursing'].includes(sign)) return sign;
  if (label) return label === PLANS ? OTHER : label;
  if (heading === 'medication' && sign === 'bottle') return heading;
  if (FREE_TEXT.includes(heading) && sign === 'diaper' && !/diaper|nappy/i.test(text)) return heading;
  if (heading === 'diaper' && !sign && /\b(tried|sat)\b/i.test(text)) return 'potty';
  if (heading === 'potty' && sign === 'diaper' && !/diaper|nappy/i.test(text)) return heading;
  return sign ?? heading ?? firstType(HINTS, text);
};
