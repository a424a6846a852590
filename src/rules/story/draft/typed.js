// Typed text is removed from an entry before any wording sees it, unless it is known to be harmless.
import { templateOf } from '../../milestones.js';
import { TRACKER } from '../../trackers.js';
import { isPlainDose, isPlainMedicine, isQuotable } from '../quotable.js';
import { splitSentences } from '../sentences.js';

// These entries are about health, so only the fields named here can ever be repeated.
const HEALTH_FIELDS = {
  healthObs: {},
  measurement: {},
  medication: { name: isPlainMedicine, dose: isPlainDose },
};

const typedKeys = (type) => [
  ...new Set([...TRACKER[type].fields.filter(({ kind }) => kind === 'text').map(({ key }) => key), 'note']),
];

export const tidied = (text) =>
  String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();

/** The entry without the typed fields that `isUnwanted(text, key)` picks, marked `leftOut` if it lost any. */
export const withoutText = (entry, isUnwanted) => {
  const data = { ...entry.data };
  let leftOut = entry.leftOut;
  for (const key of typedKeys(entry.type)) {
    const text = tidied(data[key]);
    const unwanted = text !== '' && isUnwanted(String(data[key]), key);
    data[key] = unwanted ? '' : text;
    leftOut ||= unwanted;
  }
  return { ...entry, data, leftOut };
};

/** The checklist's wording is the app's own. Anything typed over it is checked like other text. */
const isTickedSkill = (entry, text) => text === templateOf(entry)?.skill;

export const withSafeText = (entry) => {
  const checks = HEALTH_FIELDS[entry.type];
  return withoutText({ ...entry, leftOut: false }, (text, key) =>
    checks ? !checks[key]?.(text) : !isTickedSkill(entry, text) && !isQuotable(text),
  );
};

const bare = (text) => ` ${tidied(text.toLowerCase().replace(/[^a-z0-9]/g, ' '))} `;

/** Whether any sentence of the typed text was used in one of the story's sentences. */
export const isPartOf = (text, sentences) =>
  splitSentences(text).some((part) => sentences.some((sentence) => bare(sentence).includes(bare(part))));
