// Invented days, as different from each other as real ones, for testing and for reading stories.
import { instantOf, shiftDate } from '../../src/rules/days.js';

export const DATE = '2027-05-04';
export const ZONE = 'America/Denver';
export const MIA = { id: 'mia', name: 'Mia', sex: 'female' };
const LEO = { id: 'leo', name: 'Leo', sex: 'male' };
const ROBIN = { id: 'robin', name: 'Robin' };

let count = 0;

/** An entry at "09:10" or "19:40-06:10", `daysAgo` days before DATE. */
export const entry = (times, type, data = {}, { daysAgo = 0, ...more } = {}) => {
  const [start, end] = times.split('-');
  const date = shiftDate(DATE, -daysAgo);
  return {
    id: `entry-${++count}`,
    childId: MIA.id,
    type,
    startAt: instantOf(`${date}T${start}`, ZONE),
    endAt: end ? instantOf(`${shiftDate(date, Number(end < start))}T${end}`, ZONE) : null,
    data,
    source: 'home',
    ...more,
  };
};

const DAYCARE = { source: 'daycare' };
const each = (times, type, data, more) => times.split(' ').map((time) => entry(time, type, data, more));
const of = (child, entries) => entries.map((one) => ({ ...one, childId: child.id }));
const day = (child, entries, more) => ({ child, entries: of(child, entries), ...more });

const newborn = [
  ...each('00:40 03:15 06:05 08:50 11:30 14:20 17:10 19:45 22:30', 'nursing', { side: 'L', minutesLeft: 18 }),
  ...each('01:10-03:05 03:45-05:55 09:20-11:15 12:10-14:00 15:00-16:40 20:20-22:20 23:05-01:30', 'sleep'),
  ...each('00:35 06:00 08:45 11:25 14:15 19:40', 'diaper', { kind: 'wet' }),
  entry('10:00', 'measurement', { weightKg: 3.62, lengthCm: 51, headCm: 35.5 }),
  entry('16:50', 'photo', { caption: 'Meeting Grandma for the first time' }),
  entry('21:00', 'pumping', { amountMl: 60 }),
];

const toddler = [
  entry('06:20', 'bottle', { amountMl: 120 }),
  entry('07:15', 'food', { name: 'Oatmeal, banana', amount: 'Most' }),
  entry('07:40', 'routine', { name: 'Brushed teeth' }),
  ...each('06:30 17:30 19:00', 'diaper', { kind: 'wet' }),
  ...each('09:00 11:30 14:40', 'diaper', { kind: 'dirty' }, DAYCARE),
  ...each('09:30-10:10 12:45-14:15', 'sleep', {}, DAYCARE),
  entry('10:30', 'activity', { name: 'Finger painting' }, DAYCARE),
  entry('11:45', 'food', { name: 'Pasta', amount: 'all' }, DAYCARE),
  entry('15:00', 'food', { name: 'Apple slices' }, DAYCARE),
  entry('15:10', 'mood', { value: 5 }, DAYCARE),
  entry('15:30', 'note', { text: 'Mia sang along at circle time!' }, DAYCARE),
  entry('16:30', 'milestone', { name: 'Climbed the slide by herself' }),
  entry('16:20', 'activity', { name: 'Park' }),
  entry('16:35', 'photo', { caption: 'Top of the slide' }),
  entry('17:45', 'food', { name: 'Chicken and rice', amount: 'half' }),
  entry('17:50', 'food', { name: 'Broccoli', amount: 'none' }),
  entry('18:30', 'routine', { name: 'Bath' }),
  entry('19:05', 'routine', { name: 'Bedtime story' }),
  entry('19:10', 'bottle', { amountMl: 180, contents: 'formula' }),
  entry('19:30-06:10', 'sleep'),
  entry('12:00', 'food', { name: 'pasta, peas' }, { daysAgo: 2 }),
  entry('17:30', 'food', { name: 'PASTA' }, { daysAgo: 5 }),
];

const unwell = [
  entry('02:10', 'healthObs', { temperatureC: 38.9, text: 'Probably an ear infection' }),
  ...each('02:20 08:30 14:30', 'medication', { name: 'Calpol', dose: '2.5 ml', note: 'For the fever' }),
  entry('02:30', 'mood', { value: 1 }),
  entry('07:30', 'bottle', { amountMl: 80, contents: 'formula', note: 'Not drinking enough' }),
  entry('09:00-11:40', 'sleep'),
  entry('12:00', 'food', { name: 'Toast', amount: 'refused' }),
  entry('13:00', 'mood', { value: 2 }),
  entry('14:00', 'healthObs', { temperatureC: 38.4 }),
  entry('16:00', 'healthObs', { text: 'Pulling at his ear' }),
  entry('16:30', 'mood', { value: 4 }),
  entry('18:00', 'medication', { name: 'reflux meds' }),
  entry('18:20', 'note', { text: 'Cuddled on the sofa with Daddy and watched the rain.' }),
  entry('18:45', 'sleep'),
];

const preschooler = [
  entry('07:30', 'food', { name: 'French toast', amount: '2 slices' }),
  ...each('08:00 12:30 18:00', 'potty', { outcome: 'success' }),
  entry('10:15', 'potty', { outcome: 'accident' }),
  entry('10:00', 'activity', { name: 'Went to the zoo with Grandpa' }),
  entry('12:15', 'food', { name: 'Mac and cheese' }),
  entry('14:00', 'activity', { name: 'Blocks', note: 'Built a tower taller than the dog' }),
  entry('15:00', 'mood', { value: 3 }),
  entry('12:00', 'milestone', { name: 'Kicks a ball', dateOnly: true }),
  entry('12:00', 'milestone', { name: 'Puts two words together', dateOnly: true }),
  ...each('10:20 10:40', 'photo'),
  entry('11:00', 'photo', { caption: 'Waving at the penguins' }),
  entry('19:20', 'note', { text: 'Said "night night moon" at the window' }),
];

const pumping = [
  ...each('06:00 12:00 21:00', 'pumping', { amountMl: 110 }),
  entry('06:20', 'milkStorage', { amountMl: 110, location: 'fridge' }),
  entry('21:20', 'milkStorage', { amountMl: 150, location: 'freezer' }),
  ...each('07:00 10:00 13:00 16:00 19:00', 'bottle', { amountMl: 118.3, contents: 'breastmilk' }),
  ...each('08:00 11:00', 'activity', { name: 'Tummy time' }),
];

const twin = (amountMl) => [
  ...each('06:30 10:30 14:30 18:30', 'bottle', { amountMl, contents: 'formula' }),
  ...each('08:30-09:45 12:30-14:00 19:15-05:40', 'sleep'),
  entry('16:00', 'activity', { name: 'Walk' }),
];
const twins = [...of(MIA, twin(150)), ...of(LEO, twin(170))];

export const SAMPLE_DAYS = {
  newborn: day(LEO, newborn),
  'toddler at daycare': day(MIA, toddler),
  'no sex set': day(ROBIN, toddler),
  'one bottle': day(MIA, [entry('14:05', 'bottle', { amountMl: 90 })]),
  'one diaper': day(ROBIN, [entry('08:10', 'diaper', { kind: 'both' })]),
  'one private note': day(MIA, [entry('08:10', 'note', { text: 'The rash is from the eggs.' })]),
  'sixty entries': day(MIA, [...newborn, ...toddler, ...pumping.slice(0, 10)]),
  unwell: day(LEO, unwell),
  preschooler: day(ROBIN, preschooler),
  'first twin': { child: MIA, entries: twins },
  'second twin': { child: LEO, entries: twins },
  imperial: day(MIA, [...pumping, newborn[22]], { units: 'imperial' }),
  '24-hour clock': day(LEO, unwell, { hour12: false }),
};

export const request = (more) => ({
  kind: 'today',
  child: MIA,
  date: DATE,
  timeZone: ZONE,
  units: 'metric',
  ...more,
});
