import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  HOUR,
  MINUTE,
  dayRange,
  inRange,
  instantOf,
  localDate,
  shiftDate,
  toIso,
  toMs,
  wallTime,
} from '../../src/rules/days.js';
import { sleepMinutes } from '../../src/rules/totals.js';

const zones = fc.constantFrom(
  'UTC',
  'America/Denver',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
);
const instants = fc
  .integer({ min: 0, max: 365 * 96 })
  .map((quarter) => Date.UTC(2027, 0, 1) + quarter * 15 * MINUTE);

test('every instant lies in its own local day, and days follow on without a gap', () => {
  const property = (instant, timeZone) => {
    const date = localDate(instant, timeZone);
    assert.equal(date, new Intl.DateTimeFormat('sv', { timeZone }).format(instant));
    assert.ok(inRange(instant, dayRange(date, timeZone)));
    assert.equal(dayRange(date, timeZone).until, dayRange(shiftDate(date, 1), timeZone).from);
    const wall = wallTime(instant, timeZone);
    assert.equal(wallTime(instantOf(wall, timeZone), timeZone), wall);
  };
  fc.assert(fc.property(instants, zones, property), { seed: 2, numRuns: 500 });
});

test('days are short or long when the clocks change, at midnight too', () => {
  const hours = (date, zone) => (toMs(dayRange(date, zone).until) - toMs(dayRange(date, zone).from)) / HOUR;
  assert.deepEqual([hours('2027-03-14', 'America/Denver'), hours('2027-11-07', 'America/Denver')], [23, 25]);
  assert.deepEqual(
    [hours('2027-09-05', 'America/Santiago'), hours('2027-04-03', 'America/Santiago')],
    [23, 25],
  );
  assert.equal(instantOf('2027-11-07T01:10', 'America/Denver'), '2027-11-07T07:10:00.000Z');
  assert.equal(instantOf('2027-03-14T02:30', 'America/Denver'), '2027-03-14T09:30:00.000Z');
});

test('total sleep is the number of minutes that any sleep covers', () => {
  const spans = fc.array(fc.tuple(fc.integer({ min: 0, max: 600 }), fc.integer({ min: 1, max: 180 })));
  const property = (naps) => {
    const covered = new Set(naps.flatMap(([start, length]) => Array.from({ length }, (_, i) => start + i)));
    const sleeps = naps.map(([start, length]) => ({
      type: 'sleep',
      startAt: toIso(start * MINUTE),
      endAt: toIso((start + length) * MINUTE),
    }));
    assert.equal(sleepMinutes(sleeps), covered.size);
  };
  fc.assert(fc.property(spans, property), { seed: 3 });
});
