import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { minutesBetween, wallTime } from '../../src/rules/days.js';
import { duplicateOf } from '../../src/rules/scan/duplicates.js';
import { parseReport } from '../../src/rules/scan/parse.js';
import { readReports, scoreReports } from '../support/reportScore.js';

// Every set is model-written and model-labelled.
const SETS = ['daycare-reports.jsonl', 'daycare-reports-2.jsonl', 'daycare-reports-3.jsonl'];
const reportsOf = (name) => readReports(new URL(`../cases/${name}`, import.meta.url));

const timeZone = 'Europe/Madrid';
const parse = (text) => parseReport(text, { reportDate: '2027-05-04', timeZone });
const clock = (instant) => instant && wallTime(instant, timeZone).slice(11);
const brief = (text) =>
  parse(text).map(({ type, startAt, endAt, data }) =>
    [type, clock(startAt), clock(endAt), ...Object.values(data)].filter((part) => part !== null).join(' '),
  );

for (const name of SETS) {
  test(`${name}: 90% of the entries are found, and 95% of the offers are right`, () => {
    const { found, right, misses } = scoreReports(reportsOf(name));
    assert.ok(found >= 0.9 && right >= 0.95, misses.join('\n'));
  });
}

const REWRITES = {
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'Windows line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
  'old Mac line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'blank lines': (text) => text.replaceAll('\n', '\n \n'),
  'no blank lines': (text) => text.replace(/(\r?\n)+/g, '\n'),
  'a title': (text) => `\ufeffSunny Days Daycare - Daily Report\n\n${text}`,
  'hyphens for dashes': (text) => text.replace(/[–—]/g, '-'),
};

for (const [name, rewrite] of Object.entries(REWRITES)) {
  test(`${name}: the entries stay the same`, () => {
    const lowered = (text) => brief(text).map((line) => line.toLowerCase());
    for (const { id, text } of SETS.flatMap(reportsOf))
      assert.deepEqual(lowered(rewrite(text)), lowered(text), id);
  });
}

test('field case 18: a sleep may cross midnight, and a nap may cross noon', () => {
  const [nap, night] = parse('Sleep 23:20-00:50\nNap 12:45-2:10');
  assert.equal(minutesBetween(nap.startAt, nap.endAt), 85);
  assert.equal(minutesBetween(night.startAt, night.endAt), 90);
  assert.equal(wallTime(night.endAt, timeZone), '2027-05-05T00:50');
});

test('spaces that recognition lost change nothing', () => {
  assert.deepEqual(brief('Diaper9:10amWet\nBottle10:05120mlformula\nNap12:30-14:00\n14:10dirty diaper'), [
    'diaper 09:10 wet',
    'bottle 10:05 120 formula',
    'sleep 12:30 14:00',
    'diaper 14:10 dirty',
  ]);
});

test('a missing value is left out, and an impossible one is passed on as read', () => {
  assert.deepEqual(brief('Bottle 9:00\nBottle 9:30 offered 6 oz\nBottle 10:00 5\nDiaper 11:00\nNap 12:30'), [
    'bottle 09:00',
    'bottle 09:30',
    'bottle 10:00',
    'diaper 11:00',
    'sleep 12:30',
  ]);
  assert.deepEqual(brief('Bottle 10:05 900 ml\nBottle 11:05 1200 ml'), [
    'bottle 10:05 900',
    'bottle 11:05 1200',
  ]);
  assert.deepEqual(brief('Lunch: pasta\nBottle 25:70 120 ml'), []);
});

test('any text gives well-formed candidates', () => {
  const words = fc.constantFrom(
    ...'nap bottle wet lunch woke temp at - to 9 12:30 7pm 0:00 4 oz ml , | \n \t'.split(' '),
  );
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(words, { size: 'medium' }).map((parts) => parts.join(' ')),
  );
  fc.assert(
    fc.property(texts, (text) =>
      parse(text).every(
        ({ startAt, endAt }) =>
          wallTime(startAt, timeZone).startsWith('2027-05-04') && (!endAt || endAt > startAt),
      ),
    ),
    { seed: 5, numRuns: 300 },
  );
  for (const text of ['', null, '1'.repeat(60_000), 'a, '.repeat(20_000)]) assert.deepEqual(parse(text), []);
});

test('a duplicate has the same type and starts within 10 minutes', () => {
  const home = { type: 'bottle', startAt: '2027-05-04T10:00:00.000Z' };
  const at = (time, type = 'bottle') => ({ type, startAt: `2027-05-04T${time}:00.000Z` });
  for (const time of ['09:50', '10:05', '10:10']) assert.equal(duplicateOf(at(time), [home]), home);
  assert.equal(duplicateOf(at('10:11'), [home]), undefined);
  assert.equal(duplicateOf(at('10:00', 'diaper'), [home]), undefined);
  assert.equal(duplicateOf(at('10:00'), [{ ...home, deleted: true }]), undefined);
});
