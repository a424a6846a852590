import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readChildForm } from '../../src/rules/children.js';
import { formValues, readEntryForm } from '../../src/rules/entryForm.js';
import { isRunning, nursingMinutes, nursingStart } from '../../src/rules/timers.js';
import { TRACKERS } from '../../src/rules/trackers.js';
import { readQuantity } from '../../src/rules/units.js';

const now = '2027-05-04T12:00:00.000Z';
const fill = (base, typed = {}, units = 'metric') =>
  readEntryForm(base, { ...formValues(base, units), ...typed }, { units, now });
const fresh = (type, typed, units) => fill({ type, startAt: now, data: {} }, typed, units);
const stored = (entry) => ({ id: 'e1', childId: 'mia', ...entry });

test('a quantity is read as people type it', () => {
  const cases = {
    ' 120 ': 120,
    '120ML': 120,
    '120 mls': 120,
    '90,5': 90.5,
    '.5': 0.5,
    '120.': 120,
    '4½': 4.5,
    '4 1/2': 4.5,
    '0,125': 0.125,
  };
  for (const [text, ml] of Object.entries(cases))
    assert.equal(readQuantity('volume', text, 'metric'), ml, text);
  assert.equal(readQuantity('volume', '4 oz', 'metric').toFixed(1), '118.3');
  assert.equal(readQuantity('weight', '3.487', 'metric'), 3.487);
  assert.equal(readQuantity('weight', '2740 g', 'metric'), 2.74);
  assert.equal(readQuantity('temperature', '100.4°F', 'metric').toFixed(1), '38.0');
});

test('text that means two numbers, or none, gets a message', () => {
  assert.equal(
    fresh('bottle', { amountMl: '1,200' }).errors.amountMl,
    '“1,200” could mean 1200 or 1.2. Type the one you mean.',
  );
  for (const amountMl of ['12abc', '1e2', '0x10', '1.2.3', '4 5', 'Infinity', '-', '3 kg']) {
    assert.equal(fresh('bottle', { amountMl }).errors.amountMl, 'That is not a number of ml.', amountMl);
  }
  for (const amountMl of ['-5', '500.1', '900'])
    assert.match(fresh('bottle', { amountMl }).errors.amountMl, /between 0 and 500 ml/);
  for (const amountMl of ['0', '500']) assert.deepEqual(fresh('bottle', { amountMl }).errors, {});
});

test('an empty form names what it needs, by its label', () => {
  const needs = Object.fromEntries(
    TRACKERS.map(({ type }) => [type, Object.values(fresh(type).errors).join()]),
  );
  assert.deepEqual(needs, {
    bottle: 'Amount is needed.',
    nursing: 'Choose the side.',
    pumping: 'Amount is needed.',
    milkStorage: 'Amount is needed.',
    food: 'Food is needed.',
    sleep: '',
    diaper: '',
    potty: 'Choose the outcome.',
    activity: 'Activity is needed.',
    routine: 'Routine is needed.',
    mood: 'Choose the mood.',
    healthObs: 'Fill in at least one of observation and temperature.',
    medication: 'Medicine is needed.',
    measurement: 'Fill in at least one of weight, length and head.',
    milestone: 'Milestone is needed.',
    photo: '',
    note: 'Note is needed.',
  });
});

test('times are checked', () => {
  const sleep = (startAt, endAt) => fresh('sleep', { startAt, endAt }).errors;
  assert.deepEqual(sleep(now, now), { endAt: 'The end must come after the start.' });
  assert.match(sleep('2027-05-03T11:00:00.000Z', now).endAt, /more than 24 hours/);
  assert.match(sleep(now, '2027-05-04T13:01:00.000Z').endAt, /future/);
  assert.match(sleep(now, 'unfinished').endAt, /full date and time/);
  assert.match(sleep('', '').startAt, /full date and time/);
  assert.match(
    fresh('medication', { name: 'Iron', nextDueAt: now }).errors.nextDueAt,
    /later than this dose/,
  );
  assert.match(fresh('note', { text: 'x'.repeat(5001) }).errors.text, /5000 characters at most/);
});

test('a field that was not touched keeps its stored value, in either unit system', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const property = (amountMl, weightKg, lengthCm, units) => {
    for (const [type, data] of [
      ['bottle', { amountMl }],
      ['measurement', { weightKg, lengthCm }],
    ]) {
      const { entry, errors } = fill(stored({ type, startAt: now, data }), { note: 'edited' }, units);
      assert.deepEqual([entry.data, errors], [{ ...data, note: 'edited' }, {}]);
    }
  };
  fc.assert(
    fc.property(
      number(0, 500),
      number(0.3, 80),
      number(15, 220),
      fc.constantFrom('metric', 'imperial'),
      property,
    ),
    { seed: 1 },
  );
});

test('stored milk gets its use-by date, which thawing shortens and freezing never revives', () => {
  const bag = (location, startAt) =>
    stored(fresh('milkStorage', { amountMl: '90', location, startAt }).entry);
  const expiry = (base, typed) => fill(base, typed).entry.data.expiresAt;
  assert.equal(expiry(bag('fridge', now)), '2027-05-08T12:00:00.000Z');
  assert.match(expiry(bag('freezer', now)), /^2027-11-04/);
  assert.equal(
    expiry(bag('fridge', now), { startAt: '2027-05-03T12:00:00.000Z' }),
    '2027-05-07T12:00:00.000Z',
  );
  assert.equal(
    expiry(bag('fridge', now), { expiresAt: '2027-05-06T00:00:00.000Z' }),
    '2027-05-06T00:00:00.000Z',
  );

  const thawed = fill(bag('freezer', '2027-04-01T12:00:00.000Z'), { location: 'fridge' }).entry;
  assert.equal(thawed.data.expiresAt, '2027-05-05T12:00:00.000Z');
  assert.equal(expiry(thawed, { location: 'freezer' }), thawed.data.expiresAt);
  assert.equal(expiry(thawed, { expiresAt: '' }), thawed.data.expiresAt);

  const nearlyOld = bag('freezer', '2026-11-04T20:00:00.000Z');
  assert.equal(expiry(nearlyOld, { location: 'fridge' }), nearlyOld.data.expiresAt);
  assert.equal(expiry(nearlyOld, { location: 'fridge', expiresAt: '' }), nearlyOld.data.expiresAt);
  const old = bag('fridge', '2027-04-01T12:00:00.000Z');
  assert.equal(expiry(old, { location: 'freezer' }), old.data.expiresAt);
  assert.match(expiry(bag('fridge', now), { location: 'freezer' }), /^2027-11-04/);
});

test('a nursing keeps its side, minutes and end in step', () => {
  const start = '2027-05-04T11:00:00.000Z';
  const both = fresh('nursing', { startAt: start, side: 'L', minutesLeft: '8', minutesRight: '11' }).entry;
  assert.deepEqual([both.data.side, both.endAt], ['both', '2027-05-04T11:19:00.000Z']);
  assert.equal(fresh('nursing', { side: 'L', minutesRight: '9' }).entry.data.side, 'R');
  assert.deepEqual(fresh('nursing', { side: 'L', minutesLeft: '90' }).errors, {});

  const left = stored(fresh('nursing', { startAt: start, side: 'L', minutesLeft: '8' }).entry);
  assert.deepEqual(fill(left, { side: 'R' }).entry.data, { side: 'R', minutesLeft: 0, minutesRight: 8 });
  assert.equal(fill(left, { startAt: '2027-05-04T10:00:00.000Z' }).entry.endAt, '2027-05-04T10:08:00.000Z');

  const running = stored(nursingStart('L', now));
  const earlier = fill(running, { startAt: '2027-05-04T11:45:00.000Z' }).entry;
  assert.deepEqual([isRunning(earlier), nursingMinutes(earlier, now)], [true, 15]);
  assert.equal(isRunning(fill(running, { minutesLeft: '12' }).entry), false);
});

test('the child form checks names and dates', () => {
  const errors = (values) =>
    readChildForm({ name: 'Mia', birthDate: '2027-02-03', visibleTrackers: [], ...values }, '2027-05-04')
      .errors;
  assert.deepEqual(errors({ dueDate: '2027-03-31' }), {});
  assert.deepEqual(errors({ name: '  ' }), { name: 'Name is needed.' });
  assert.match(errors({ birthDate: '2027-05-05' }).birthDate, /future/);
  assert.match(errors({ birthDate: '2027-02-30' }).birthDate, /a day, a month and a year/);
  assert.match(errors({ dueDate: '2028-03-31' }).dueDate, /too far/);
});
