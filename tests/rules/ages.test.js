import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MILESTONES } from '../../src/data/milestones.js';
import { ageText, describeAges, monthsBetween, usesCorrectedAge } from '../../src/rules/ages.js';
import { middayOf } from '../../src/rules/days.js';
import { MEASURES, ageAxis, growthPoints, valueTicks } from '../../src/rules/growth.js';
import { bandFor } from '../../src/rules/milestones.js';

const EARLY = { birthDate: '2027-02-03', dueDate: '2027-03-31' };

test('field case 16: corrected age counts from the due date', () => {
  assert.deepEqual(describeAges(EARLY, '2027-02-17'), {
    age: '2 weeks',
    corrected: '6 weeks before due date',
  });
  assert.deepEqual(describeAges(EARLY, '2027-05-26'), { age: '16 weeks', corrected: '8 weeks' });
});

test('field case 16: born 20 days early gets no correction, and 21 does', () => {
  const dueOn = (dueDate) => usesCorrectedAge({ birthDate: '2027-02-03', dueDate }, '2027-05-26');
  assert.deepEqual(['2027-02-23', '2027-02-24', '2027-01-05', null].map(dueOn), [false, true, false, false]);
});

test('field case 17: the last day of a short month completes the month', () => {
  assert.equal(monthsBetween('2028-01-30', '2028-02-28'), 0);
  assert.equal(monthsBetween('2028-01-30', '2028-02-29'), 1);
  assert.equal(ageText('2028-02-29', '2030-02-28'), '2 years');
});

test('correction ends 24 months after birth', () => {
  assert.match(describeAges(EARLY, '2029-02-02').corrected, /^22 months/);
  assert.deepEqual(describeAges(EARLY, '2029-02-03'), { age: '2 years', corrected: null });
});

test('the checklist opens on the band that the corrected age has reached', () => {
  const dates = ['2027-02-17', '2027-07-30', '2027-07-31', '2029-02-02', '2029-02-03', '2040-01-01'];
  assert.deepEqual(
    dates.map((date) => bandFor(EARLY, date)),
    [2, 2, 4, 18, 24, 60],
  );
  assert.equal(bandFor({ birthDate: EARLY.birthDate }, '2027-08-03'), 6);
  assert.equal(new Set(MILESTONES.map(({ templateKey }) => templateKey)).size, 96);
});

test('a date stands at local noon, but today never runs ahead of the clock', () => {
  const now = '2027-05-03T19:30:00.000Z';
  assert.equal(middayOf('2027-05-04', 'Pacific/Auckland', now), now);
  assert.equal(middayOf('2027-05-03', 'Pacific/Auckland', now), '2027-05-03T00:00:00.000Z');
});

test('the chart’s axes hold every point, in the chosen units', () => {
  const weigh = (date, weightKg) => ({ startAt: `${date}T09:00:00Z`, data: { weightKg } });
  const all = [
    weigh('2027-02-03', 2),
    weigh('2027-02-10'),
    weigh('2027-02-17', 2.2),
    weigh('2030-02-01', 14),
  ];
  const points = growthPoints(all, MEASURES[0], EARLY, { units: 'imperial', timeZone: 'UTC' });
  assert.deepEqual(
    points.map(({ days, value }) => [days, value]),
    [
      [0, 4.41],
      [14, 4.85],
      [1094, 30.86],
    ],
  );
  assert.deepEqual(ageAxis(points).ticks, [0, 12, 24, 36]);
  assert.deepEqual(valueTicks(points), [0, 10, 20, 30, 40]);
  assert.deepEqual(ageAxis(points.slice(0, 1)), { name: 'weeks', days: 7, ticks: [0, 1, 2, 3, 4] });
  assert.ok(valueTicks(points.slice(0, 1)).length > 1);
});
