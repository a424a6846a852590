import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MINUTE, instantOf, toIso, toMs } from '../../src/rules/days.js';
import { composeStory } from '../../src/rules/story/compose.js';
import { findConclusions } from '../../src/rules/story/limit.js';
import { dayTotals, entriesOfDay, sleepMinutes, volumeOf } from '../../src/rules/totals.js';
import { TRACKERS, isQuantity } from '../../src/rules/trackers.js';
import { quantityText } from '../../src/rules/units.js';
import { clockText } from '../../src/rules/wording.js';
import { DATE, entry, request } from '../support/sampleDays.js';

const CONCLUSIONS = readFileSync(new URL('../cases/story-limit/starter.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .filter(({ conclusion }) => conclusion)
  .map(({ text }) => text);
const FOODS = ['pasta', 'peas', 'banana', 'toast', 'yogurt', 'rice'];
const REMARKS = ['Laughed at the ducks.', 'Waved at the bus!', 'Built a tower with Grandpa.'];
const HARMLESS = {
  'food name': FOODS,
  'food amount': ['all', 'half', 'none'],
  'activity name': ['Tummy time', 'Park', 'Went swimming'],
  'routine name': ['Bath', 'Brushed teeth'],
  'medication name': ['Calpol', 'Vitamin D drops'],
  'medication dose': ['one drop', 'half a tablet'],
  'medication note': [''],
  'measurement note': [''],
  'healthObs note': [''],
  'healthObs text': [''],
};

const harmless = (type, key) => fc.constantFrom(...(HARMLESS[`${type} ${key}`] ?? REMARKS));
const anyText = (type, key) => fc.oneof(harmless(type, key), fc.constantFrom(...CONCLUSIONS), fc.string());

const dataOf = ({ type, fields }, textOf) => {
  const valueOf = (field) => {
    if (field.kind === 'text') return textOf(type, field.key);
    if (field.kind === 'choice') return fc.constantFrom(...field.options.map(({ value }) => value));
    return fc.integer({ min: Math.ceil(field.min), max: Math.min(field.max, 240) });
  };
  const shown = fields.filter((f) => !f.hidden && (isQuantity(f) || ['text', 'choice'].includes(f.kind)));
  return fc.record(Object.fromEntries(shown.map((field) => [field.key, valueOf(field)])), {
    requiredKeys: [],
  });
};

/** Requests whose entries spill over the days around, belong to two children, and are sometimes deleted. */
const requests = (textOf) => {
  const drafts = TRACKERS.map((tracker) =>
    fc.record({
      type: fc.constant(tracker.type),
      data: dataOf(tracker, textOf),
      minute: fc.oneof({ arbitrary: fc.nat(1439), weight: 4 }, fc.integer({ min: -12_000, max: 2000 })),
      length: tracker.ends ? fc.option(fc.integer({ min: 1, max: 700 })) : fc.constant(null),
      childId: fc.constantFrom('mia', 'mia', 'mia', 'twin'),
      deleted: fc.constantFrom(false, false, false, false, true),
      source: fc.constantFrom('home', 'home', 'daycare'),
    }),
  );
  return fc
    .record({
      kind: fc.constantFrom('today', 'evening'),
      child: fc.record({
        id: fc.constant('mia'),
        name: fc.constantFrom('Mia', 'Will', 'Hope', 'Zoë', 'Mary Jane'),
        sex: fc.constantFrom('female', 'male', undefined),
      }),
      date: fc.constantFrom(DATE, '2027-03-14', '2027-10-31'),
      timeZone: fc.constantFrom('America/Denver', 'Europe/Madrid', 'Asia/Kolkata'),
      units: fc.constantFrom('metric', 'imperial'),
      hour12: fc.boolean(),
      entries: fc.array(fc.oneof(...drafts), { maxLength: 40, size: 'max' }),
    })
    .map((made) => {
      const at = (minute) => toIso(toMs(instantOf(`${made.date}T00:00`, made.timeZone)) + minute * MINUTE);
      const entries = made.entries.map(({ minute, length, ...rest }, i) => ({
        ...rest,
        id: `e${i}`,
        startAt: at(minute),
        endAt: length && at(minute + length),
      }));
      return { ...made, entries };
    });
};

const forAll = (textOf, check) =>
  fc.assert(
    fc.property(requests(textOf), (made) => {
      check(composeStory(made), made, entriesOfDay(made.entries, 'mia', made.date, made.timeZone));
    }),
    { seed: 20270504, numRuns: 150 },
  );

const subsetsOf = (items) => items.reduce((sets, item) => sets.flatMap((set) => [set, [...set, item]]), [[]]);
const numbersIn = (text) => text.match(/\d+(\.\d+)?/g) ?? [];
const TIME = /\d\d?:\d\d/g;

test('no draft is itself blocked, whatever was typed', () => {
  forAll(anyText, ({ text }) => {
    assert.deepEqual(findConclusions(text), []);
    for (const conclusion of CONCLUSIONS)
      assert.ok(!text.toLowerCase().includes(conclusion.toLowerCase().slice(0, -1)));
  });
});

test('a conclusion in any typed field stays out of the draft and is counted', () => {
  const fields = TRACKERS.flatMap(({ type, fields: own }) =>
    [...own.filter(({ kind }) => kind === 'text').map(({ key }) => key), 'note'].map((key) => [type, key]),
  );
  CONCLUSIONS.forEach((conclusion, i) => {
    const [type, key] = fields[i % fields.length];
    const compose = (typed) =>
      composeStory(
        request({
          kind: 'evening',
          entries: [0, 1, 2].map((daysAgo) => entry('12:00', type, { [key]: typed }, { daysAgo })),
        }),
      );
    const { text, leftOut } = compose(conclusion);
    assert.equal(
      text.replace(/was offered something to eat/, 'had something to eat for lunch'),
      compose('').text,
    );
    assert.equal(leftOut, 1);
  });
});

test('a harmless day loses nothing and reads cleanly', () => {
  forAll(harmless, ({ text, empty, leftOut }, { child }, day) => {
    assert.equal(leftOut, 0);
    assert.equal(empty, day.length === 0);
    assert.ok(empty || text.includes(child.name), text);
    assert.doesNotMatch(
      text,
      /undefined|null|NaN|false| {2}| [.,]|\.\.|\(\)|\b1 (hour|minute|bottle)s|\bone \w+ changes/,
    );
    if (!child.sex) assert.doesNotMatch(text, /\b(she|he|her|his)\b/i);
  });
});

test('the order of the entries changes nothing', () => {
  forAll(anyText, (story, made) => {
    assert.deepEqual(composeStory({ ...made, entries: [...made.entries].reverse() }), story);
  });
});

test('deleted entries, siblings and other days never appear, the repeat flag aside', () => {
  forAll(anyText, ({ text }, made, day) => {
    const own = made.entries.filter(({ childId, deleted }) => childId === 'mia' && !deleted);
    assert.equal(composeStory({ ...made, entries: own }).text, text);
    assert.ok(text.startsWith(composeStory({ ...made, entries: day }).text));
  });
});

test("every time, food and quotation comes from the day's entries", () => {
  forAll(harmless, ({ text: whole }, made, day) => {
    const text = whole.split('Looking back')[0];
    const times = day
      .flatMap(({ startAt, endAt }) => [startAt, endAt ?? startAt])
      .map((at) => clockText(at, made).split(' ')[0]);
    const typed = day.flatMap(({ data }) => Object.values(data));
    for (const time of text.match(TIME) ?? []) assert.ok(times.includes(time), time);
    for (const food of FOODS)
      assert.ok(!new RegExp(`\\b${food}\\b`).test(text) || typed.includes(food), food);
    for (const [, quotation] of text.matchAll(/“(.*?)”/g)) assert.ok(typed.includes(quotation), quotation);
  });
});

test("every number is a value, a count or a sum of the day's entries", () => {
  forAll(harmless, ({ text }, { units }, day) => {
    const figures = TRACKERS.flatMap(({ type, fields }) =>
      subsetsOf(day.filter((one) => one.type === type)).flatMap((set) => {
        const values = fields
          .filter((field) => isQuantity(field) && set[0]?.data[field.key] !== undefined)
          .map(({ kind, key }) => quantityText(kind, set[0].data[key], units));
        const lengths = [sleepMinutes(set), dayTotals(set).nursingMinutes].flatMap((m) => [
          m,
          m % 60,
          Math.floor(m / 60),
        ]);
        return [set.length, quantityText('volume', volumeOf(set), units), ...values, ...lengths];
      }),
    );
    const known = new Set(numbersIn(figures.join(' ')));
    for (const number of numbersIn(text.split('Looking back')[0].replace(TIME, '')))
      assert.ok(known.has(number), `${number} in ${text}`);
  });
});

test("the Evening Story's feed totals are the Snapshot's", () => {
  forAll(anyText, (_, made, day) => {
    const { text } = composeStory({ ...made, kind: 'evening' });
    const { bottles, bottleMl, nursings, nursingMinutes, foods } = dayTotals(day);
    const wanted = [
      bottles && `${bottles} bottle`,
      bottleMl && `(${quantityText('volume', bottleMl, made.units)})`,
      nursings && `${nursings} nursing session`,
      nursingMinutes && `(${nursingMinutes} minute`,
      foods && `served ${['once', 'twice'][foods - 1] ?? `${foods} times`}`,
    ];
    for (const words of wanted.filter(Boolean)) assert.ok(text.includes(words), `${words} in ${text}`);
  });
});
