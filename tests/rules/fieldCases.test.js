// Faults that users of other trackers reported, each with its right value.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayRange, instantOf, newestFirst } from '../../src/rules/days.js';
import { describeEntry } from '../../src/rules/describe.js';
import { formValues, readEntryForm } from '../../src/rules/entryForm.js';
import { snapshotCards } from '../../src/rules/snapshot.js';
import { nursingStart, sideMinutes, switchSide, isRunning } from '../../src/rules/timers.js';
import { dayTotals, entriesOfDay, volumeOf, wakingsIn } from '../../src/rules/totals.js';
import { quantityText } from '../../src/rules/units.js';
import { agoText, clockText, durationText } from '../../src/rules/wording.js';
import { careToday } from '../../src/services/store/care.js';
import { saveEntry } from '../../src/services/store/changes.js';
import { findRecord } from '../../src/services/store/shelves.js';
import { addChild, memoryStorage, openStore } from '../support/memoryStore.js';

const prefs = { units: 'metric', timeZone: 'Europe/Madrid', hour12: false, locale: 'en-GB' };
const at = (wall) => instantOf(`2027-${wall}`, prefs.timeZone);
const entry = (type, start, end, data = {}) => ({
  childId: 'mia',
  type,
  startAt: at(start),
  endAt: end && at(end),
  data,
});
const totalsOn = (date, entries) => dayTotals(entriesOfDay(entries, 'mia', `2027-${date}`, prefs.timeZone));

const typeInto = (type, typed, units = 'metric', now = at('05-04T08:00')) => {
  const base = { type, startAt: now, data: {} };
  return readEntryForm(base, { ...formValues(base, units), ...typed }, { units, now });
};

const cardsAt = async (now, entries) => {
  const store = await openStore();
  const child = await addChild(store, {
    id: 'mia',
    visibleTrackers: ['bottle', 'nursing', 'food', 'pumping', 'sleep'],
  });
  await store.write((view) => entries.forEach((one) => saveEntry(view, one)));
  const today = `2027-${now.slice(0, 5)}`;
  const care = await store.read((view) => careToday(view, child, today, prefs.timeZone));
  const cards = snapshotCards({ child, care, stock: [], members: [], today, prefs, now: at(now) });
  return Object.fromEntries(cards.map((card) => [card.title, card]));
};

test('field case 1: a night across the end of summer time is as long as it really was', () => {
  const { sleepMinutes } = totalsOn('10-30', [entry('sleep', '10-30T20:00', '10-31T06:30')]);
  assert.equal(durationText(sleepMinutes), '11 h 30 min');
});

test('field case 2: in the repeated hour, order follows the instant and an untouched time is kept', () => {
  const diaper = { id: 'a', type: 'diaper', startAt: '2027-11-07T07:40:00.000Z' };
  const bottle = {
    id: 'b',
    type: 'bottle',
    childId: 'mia',
    startAt: '2027-11-07T08:10:00.000Z',
    data: { amountMl: 90 },
  };
  assert.equal([diaper, bottle].sort(newestFirst)[0], bottle);
  assert.equal(clockText(bottle.startAt, { timeZone: 'America/Denver' }), '01:10');
  const saved = readEntryForm(bottle, formValues(bottle, 'metric'), {
    units: 'metric',
    now: '2027-11-07T09:00:00Z',
  });
  assert.deepEqual(saved, { entry: { ...bottle, endAt: null }, errors: {} });
});

test('field case 3: an overnight sleep counts on its first day and shows on the next', async () => {
  const night = [entry('sleep', '05-04T19:40', '05-05T06:10')];
  assert.equal(totalsOn('05-04', night).sleepMinutes, 630);
  assert.deepEqual(wakingsIn(night, dayRange('2027-05-04', prefs.timeZone)), []);
  const { Sleep } = await cardsAt('05-05T09:00', night);
  assert.deepEqual([Sleep.value, Sleep.lines], ['0 min', ['Woke at 06:10']]);
});

test('field case 4: nursing across midnight is one feed on its first day', () => {
  const feed = entry('nursing', '05-04T23:52', '05-05T00:14', { side: 'L' });
  const [first, next] = ['05-04', '05-05'].map((date) => totalsOn(date, [feed]));
  assert.deepEqual([first.nursings, first.nursingMinutes, next.nursings], [1, 22, 0]);
  assert.equal(describeEntry(feed, prefs), 'Left · 22 min');
});

test('field case 5: time since nursing is counted from its start, and says so', async () => {
  const card = (
    await cardsAt('05-04T11:00', [entry('nursing', '05-04T09:10', '05-04T09:45', { side: 'R' })])
  )['Last feed'];
  assert.equal(card.value, '1 h 50 min ago');
  assert.match(card.lines.join(), /counted from the start/);
});

test('field case 6: food and pumping are not the last feed, until a day passes with no milk', async () => {
  const entries = [
    entry('bottle', '05-04T13:30', null, { amountMl: 120 }),
    entry('food', '05-04T14:30', null, { name: 'pear' }),
    entry('pumping', '05-04T14:45', null, { amountMl: 90 }),
  ];
  const card = (await cardsAt('05-04T15:00', entries))['Last feed'];
  assert.equal(card.value, '1 h 30 min ago');
  assert.ok(card.lines.includes('Food: pear · 30 min ago'));
  assert.equal((await cardsAt('05-05T14:00', entries))['Last feed'].value, '23 h 30 min ago');
});

test('field case 7: overlapping naps are both kept and count once', async () => {
  const naps = [
    entry('sleep', '05-04T12:15', '05-04T13:30'),
    { ...entry('sleep', '05-04T12:40', '05-04T14:00'), source: 'daycare' },
  ];
  assert.equal(totalsOn('05-04', naps).sleepMinutes, 105);
  assert.equal((await cardsAt('05-04T15:00', naps)).Sleep.value, '1 h 45 min');
});

test('field case 8: a nursing timer keeps both sides through a restart', async () => {
  const storage = memoryStorage();
  const store = await openStore(storage);
  const child = await addChild(store);
  const started = { ...nursingStart('L', at('05-04T02:05')), childId: child.id };
  const { id } = await store.write((view) => saveEntry(view, switchSide(started, at('05-04T02:13'))));
  const timer = await (await openStore(storage)).read((view) => findRecord(view, 'entry', id));
  assert.deepEqual(sideMinutes(timer, at('05-04T02:24')), { minutesLeft: 8, minutesRight: 11 });
  assert.ok(isRunning(timer));
});

test('field case 9: one hour ahead saves and reads "just now"; a minute more is refused', () => {
  assert.deepEqual(typeInto('diaper', { startAt: at('05-04T09:00') }).errors, {});
  assert.equal(agoText(at('05-04T09:00'), at('05-04T08:00')), 'just now');
  assert.match(
    typeInto('diaper', { startAt: at('05-04T09:01') }).errors.startAt,
    /more than 1 hour in the future/,
  );
});

test('field case 11: ounces add up cleanly, and their range is given in ounces', () => {
  const bottle = (amountMl) => typeInto('bottle', { amountMl }, 'imperial');
  assert.equal(
    quantityText('volume', volumeOf([bottle('1.1').entry, bottle('2.2').entry]), 'imperial'),
    '3.3 oz',
  );
  assert.deepEqual(bottle('16.9').errors, {});
  assert.deepEqual(bottle('17').errors, { amountMl: 'Amount must be between 0 and 16.9 oz.' });
});

test('field case 12: pounds and ounces', () => {
  for (const weightKg of [
    ['7', '11'],
    ['7 lb 11 oz', ''],
  ]) {
    assert.equal(typeInto('measurement', { weightKg }, 'imperial').entry.data.weightKg.toFixed(3), '3.487');
  }
  assert.equal(quantityText('weight', 3.62, 'imperial'), '8 lb 0 oz');
  assert.deepEqual(typeInto('measurement', { weightKg: '2740' }).errors, {
    weightKg: 'Weight must be between 0.3 and 80 kg.',
  });
});

test('field case 13: a decimal comma', () => {
  assert.equal(typeInto('measurement', { weightKg: '4,35' }).entry.data.weightKg, 4.35);
  assert.equal(typeInto('healthObs', { temperatureC: '37,8' }).entry.data.temperatureC, 37.8);
});

test('field case 14: the clock follows the device, not the language', () => {
  assert.equal(clockText(at('05-04T19:05'), { ...prefs, locale: 'en-US' }), '19:05');
  assert.equal(clockText(at('05-04T19:05'), { ...prefs, hour12: true }), '7:05 PM');
  assert.equal(clockText(at('05-04T00:05'), { ...prefs, hour12: true }), '12:05 AM');
});
