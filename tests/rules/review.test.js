import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inReadingOrder } from '../../src/rules/readingOrder.js';
import { candidatesOf, judgeCandidate, moveCandidates } from '../../src/rules/review.js';

const OPTIONS = { units: 'metric', now: '2027-05-04T20:00:00Z' };
const bottle = (startAt, amountMl = 118.29) => ({ type: 'bottle', startAt, endAt: null, data: { amountMl } });
const [CANDIDATE] = candidatesOf([bottle('2027-05-04T10:05:00.000Z')]);

test('a table that comes column by column is joined into rows, level or tilted', () => {
  const columns = [
    ['9:10 am', '10:05 am', '11:30 am'],
    ['Diaper change', 'Bottle feed', 'Lunch time'],
    ['Very wet', '120 ml', 'Some pasta'],
  ];
  for (const slope of [0, 0.06, -0.06]) {
    const box = (x, row, width) => {
      const height = 20 + Math.abs(slope) * width;
      return { x, y: 100 + 30 * row + slope * (x + width / 2) - height / 2, width, height };
    };
    const pieces = columns.flatMap((cells, column) =>
      cells.map((text, row) => ({
        text,
        ...box(400 * column, row, 160),
        words: [box(400 * column, row, 70), box(400 * column + 90, row, 70)],
      })),
    );
    assert.equal(
      inReadingOrder(pieces),
      '9:10 am\tDiaper change\tVery wet\n10:05 am\tBottle feed\t120 ml\n11:30 am\tLunch time\tSome pasta',
    );
  }
});

test('a moved candidate keeps its clock time across a change of the clocks', () => {
  const [moved] = moveCandidates([CANDIDATE], '2027-05-04', '2027-03-01', 'America/New_York');
  assert.equal(moved.found.startAt, '2027-03-01T11:05:00.000Z');
});

test('ticking one duplicate does not excuse another', () => {
  const ticked = { ...CANDIDATE, despite: 'known' };
  const home = bottle('2027-05-04T10:00:00.000Z');
  assert.ok(judgeCandidate(ticked, [{ ...home, id: 'known' }], OPTIONS).ticked);
  assert.ok(!judgeCandidate(ticked, [{ ...home, id: 'other' }], OPTIONS).ticked);
});

test('an untouched amount keeps its precision, and a range is given in the chosen units', () => {
  const imperial = { ...OPTIONS, units: 'imperial' };
  assert.equal(judgeCandidate(CANDIDATE, [], imperial).entry.data.amountMl, 118.29);
  const [tooMuch] = candidatesOf([bottle('2027-05-04T10:05:00.000Z', 900)]);
  assert.match(judgeCandidate(tooMuch, [], imperial).errors.amountMl, /oz/);
});

test('a half-typed time, or a new type that lacks its value, cannot be imported', () => {
  assert.ok(!judgeCandidate({ ...CANDIDATE, edits: { startAt: 'unfinished' } }, [], OPTIONS).ticked);
  for (const type of ['sleep', 'diaper', 'milkStorage', 'nursing', 'measurement']) {
    assert.ok(!judgeCandidate({ ...CANDIDATE, type }, [], OPTIONS).ticked, type);
  }
});
