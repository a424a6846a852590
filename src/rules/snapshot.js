// The cards on Today, as text. `care` is what the store's `careToday` gives.
import { DAY, minutesBetween, newestFirst, toMs } from './days.js';
import { describeEntry } from './describe.js';
import { dueMedicines } from './medicines.js';
import { isExpired } from './milk.js';
import { SIDE_WORD, nursingMinutes } from './timers.js';
import { dayTotals, ofType, volumeOf } from './totals.js';
import { TRACKER, TRACKERS } from './trackers.js';
import { quantityText } from './units.js';
import { agoText, clockText, counted, dotted, durationText, momentText } from './wording.js';

const FEED_TYPES = ['bottle', 'nursing', 'food'];

/** The latest bottle or nursing. Food stands in when there was no milk feed in the last 24 hours. */
const lastFeed = ({ bottle, nursing, food }, now) => {
  const [milk] = [bottle, nursing].filter(Boolean).sort(newestFirst);
  if (milk && toMs(now) - toMs(milk.startAt) <= DAY) return milk;
  return [milk, food].filter(Boolean).sort(newestFirst)[0] ?? null;
};

/** The earliest running timer of a type. */
export const runningTimer = (running, type) => ofType(running, type).pop();

/** What the child switcher says under a name: the last feed, then any running timer. */
export const statusLines = ({ latest, running }, now) => {
  const feed = lastFeed(latest, now);
  const [sleep, nursing] = ['sleep', 'nursing'].map((type) => runningTimer(running, type));
  return [
    feed ? `Fed ${agoText(feed.startAt, now)}` : 'No feed logged',
    dotted(
      nursing && `Nursing ${SIDE_WORD[nursing.data.lastSide]} ${durationText(nursingMinutes(nursing, now))}`,
      sleep && `Asleep ${durationText(Math.floor(minutesBetween(sleep.startAt, now)))}`,
    ),
  ];
};

export const feedSums = (totals, { units }) =>
  [
    totals.bottles &&
      `${counted(totals.bottles, 'bottle')}, ${quantityText('volume', totals.bottleMl, units)}`,
    totals.nursings && `${counted(totals.nursings, 'nursing feed')}, ${totals.nursingMinutes} min`,
    totals.foods && counted(totals.foods, 'food'),
  ].filter(Boolean);

const feedCard = ({ care, totals, prefs, now, when }) => {
  const feed = lastFeed(care.latest, now);
  const { food } = care.latest;
  return {
    title: 'Last feed',
    wide: true,
    value: feed ? agoText(feed.startAt, now) : 'None yet',
    lines: [
      feed && dotted(`${TRACKER[feed.type].label}, ${when(feed)}`, describeEntry(feed, prefs, now)),
      feed?.type === 'nursing' && 'Time since is counted from the start',
      food && food !== feed && `Food: ${dotted(food.data.name, agoText(food.startAt, now))}`,
    ],
    sums: feedSums(totals, prefs),
  };
};

const sleepCard = ({ care, totals, prefs, when }) => {
  const asleep = runningTimer(care.running, 'sleep');
  const [waking] = care.wakings;
  const last = ofType(care.entries, 'sleep').find(({ endAt }) => endAt);
  return {
    title: 'Sleep',
    value: durationText(totals.sleepMinutes),
    lines: [
      waking && `Woke at ${clockText(waking.endAt, prefs)}`,
      asleep ? `Asleep since ${when(asleep)}` : last && `Awake since ${clockText(last.endAt, prefs)}`,
    ],
  };
};

const diaperCard = ({ care: { latest }, totals, now }) => ({
  title: 'Diapers',
  value: String(totals.diapers),
  lines: [
    totals.diapers > 0 && `${totals.wet} wet · ${totals.dirty} dirty`,
    latest.diaper && `Changed ${agoText(latest.diaper.startAt, now)}`,
  ],
});

/** "Last dose 2.5 ml, 9:00 AM, by Sam" */
export const lastDoseText = (dose, { members, today, prefs }) => {
  const by =
    dose.source === 'daycare' ? 'daycare' : members.find(({ id }) => id === dose.authorId)?.displayName;
  const parts = [dose.data.dose, momentText(dose.startAt, today, prefs), by && `by ${by}`];
  return `Last dose ${parts.filter(Boolean).join(', ')}`;
};

const medicationCard = (day) => {
  const { care, today, prefs } = day;
  const due = dueMedicines(care.doses, today, prefs.timeZone);
  const last = !due.length && care.latest.medication;
  return {
    title: 'Meds due',
    wide: due.length > 0,
    value: due.length ? String(due.length) : 'None',
    lines: [last && `${last.data.name}: ${lastDoseText(last, day)}`],
    due,
  };
};

const moodCard = ({ care, prefs, now, when }) => {
  const [mood] = ofType(care.entries, 'mood');
  return {
    title: 'Mood',
    value: mood ? describeEntry(mood, prefs, now) : 'Not logged',
    lines: [mood && when(mood)],
  };
};

const milkCard = ({ stock, prefs, now }) => {
  const fresh = stock.filter((bag) => !isExpired(bag, now));
  const volume = (bags) => quantityText('volume', volumeOf(bags), prefs.units);
  const kept = (place) => `${volume(fresh.filter(({ data }) => data.location === place))} in the ${place}`;
  return {
    title: 'Stored milk',
    value: volume(fresh),
    lines: [
      kept('fridge'),
      kept('freezer'),
      stock.length > fresh.length && `${stock.length - fresh.length} expired`,
    ],
  };
};

const countCard = ({ care, prefs, now, when }, { type, plural }) => {
  const latest = care.latest[type];
  return {
    title: plural[0].toUpperCase() + plural.slice(1),
    value: `${ofType(care.entries, type).length} today`,
    lines: [latest && describeEntry(latest, prefs, now), latest && when(latest)],
  };
};

const OWN_CARDS = { sleep: sleepCard, diaper: diaperCard, medication: medicationCard, mood: moodCard };

/** One card for the feeds, then one for each other visible tracker: `{ type, title, value, lines, wide }`. */
export const snapshotCards = ({ child, care, stock, members, today, prefs, now }) => {
  const shown = child.visibleTrackers;
  const when = (entry) => momentText(entry.startAt, today, prefs);
  const totals = dayTotals(
    care.entries.filter(({ type }) => shown.includes(type)),
    now,
  );
  const day = { care, stock, members, today, prefs, now, when, totals };
  const feedType = FEED_TYPES.find((type) => shown.includes(type));
  const cards = [
    ...(feedType ? [[feedType, feedCard]] : []),
    ...Object.entries(OWN_CARDS),
    ...TRACKERS.filter(({ type }) => !FEED_TYPES.includes(type) && !OWN_CARDS[type]).map(({ type }) => [
      type,
      type === 'milkStorage' ? milkCard : countCard,
    ]),
  ];
  return cards
    .filter(([type]) => shown.includes(type))
    .map(([type, make]) => {
      const card = make(day, TRACKER[type]);
      return { ...card, type, lines: card.lines.filter(Boolean) };
    });
};
