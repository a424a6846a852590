// A ticked milestone is an entry with `data.templateKey`. Its Milestone record is derived from that entry.
import { MILESTONES } from '../data/milestones.js';
import { milestoneMonths } from './ages.js';
import { localDate, middayOf } from './days.js';
import { milestoneId } from './stamps.js';
import { counted } from './wording.js';

export const AGE_BANDS = [...new Set(MILESTONES.map(({ ageBandMonths }) => ageBandMonths))];

export const bandText = (months) =>
  months < 24 || months % 12 ? counted(months, 'month') : counted(months / 12, 'year');

/** Between two bands, the younger one. */
export const bandFor = (child, date) => {
  const months = milestoneMonths(child, date);
  return AGE_BANDS.filter((band) => band <= months).pop() ?? AGE_BANDS[0];
};

export const templatesIn = (band) => MILESTONES.filter(({ ageBandMonths }) => ageBandMonths === band);

/** The checklist's item that an entry ticks, if any. */
export const templateOf = (entry) =>
  entry?.type === 'milestone' &&
  MILESTONES.find(({ templateKey }) => templateKey === entry.data?.templateKey);

export const tickEntry = (childId, { templateKey, skill }, now, { timeZone, zoneName }) => ({
  childId,
  type: 'milestone',
  startAt: middayOf(localDate(now, timeZone), timeZone, now),
  timeZone: zoneName,
  data: { name: skill, templateKey, dateOnly: true },
});

export const milestoneOf = (entry) => {
  const { templateKey, ageBandMonths } = templateOf(entry);
  return {
    id: milestoneId(entry.childId, templateKey),
    childId: entry.childId,
    templateKey,
    ageBandMonths,
    achievedAt: localDate(entry.startAt),
    note: entry.data.note ?? null,
  };
};
