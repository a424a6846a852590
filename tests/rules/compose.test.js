import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MILESTONES } from '../../src/data/milestones.js';
import { instantOf } from '../../src/rules/days.js';
import { STORY_MAX } from '../../src/rules/records.js';
import { composeStory } from '../../src/rules/story/compose.js';
import { findConclusions } from '../../src/rules/story/limit.js';
import { nursingStart } from '../../src/rules/timers.js';
import { ENTRY_TYPES } from '../../src/rules/trackers.js';
import { DATE, MIA, SAMPLE_DAYS, ZONE, entry, request } from '../support/sampleDays.js';

const story = (entries, more) => composeStory(request({ entries, ...more }));
const today = (entries, more) => story(entries, more).text;
const evening = (entries, more) => today(entries, { kind: 'evening', ...more });
const meals = (...names) => names.map((name, daysAgo) => entry('12:00', 'food', { name }, { daysAgo }));

test('a day at daycare is told in order, in about 150 words', () => {
  const { text, empty, leftOut } = composeStory(request(SAMPLE_DAYS['toddler at daycare']));
  assert.match(text, /^Mia (began|started) the day with a 120 ml bottle at 6:20\./);
  assert.match(text, /At daycare she had two naps, 2 hours 10 minutes in all, and pasta for lunch\./);
  assert.match(text, /at 4:30 pm: “Climbed the slide by herself\.”/);
  assert.match(text, /at 7:30 and slept until 6:10 the next morning/);
  assert.doesNotMatch(text, /last 7 days|feeds came to/);
  const { length } = text.split(/\s+/);
  assert.ok(length > 120 && length < 180, `${length} words`);
  assert.deepEqual([empty, leftOut], [false, 0]);
});

test('every sample day names its child and would pass approval', () => {
  for (const day of Object.values(SAMPLE_DAYS)) {
    const { text } = composeStory(request({ ...day, kind: 'evening' }));
    assert.ok(text.includes(day.child.name), text);
    assert.deepEqual(findConclusions(text), []);
  }
});

test('every tracker has wording, even for an entry with no data', () => {
  for (const type of ENTRY_TYPES) {
    const text = today([{ ...entry('14:00', type), data: undefined, endAt: undefined }]);
    assert.match(text, /Mia/, type);
    assert.doesNotMatch(text, /undefined|null|NaN|false|day\. $/, type);
  }
});

test('an empty day says so, and its Evening Story still flags a repeat', () => {
  assert.deepEqual(story([]), { text: 'Nothing recorded yet', empty: true, leftOut: 0 });
  const earlier = meals('soup', 'pasta', 'pasta', 'pasta').slice(1);
  assert.equal(today(earlier), 'Nothing recorded yet');
  assert.equal(story(earlier, { kind: 'evening' }).empty, true);
  assert.match(evening(earlier), /^Nothing recorded yet\.\s.*pasta .* 3 times in the last 7 days\.$/s);
});

test('nursing over midnight is one feed of 22 minutes on the day it began', () => {
  const entries = [entry('23:52-00:14', 'nursing', { side: 'L' })];
  assert.match(today(entries), /nursed for 22 minutes at 11:52/);
  assert.match(evening(entries), /1 nursing session \(22 minutes\)/);
  assert.equal(story(entries, { date: '2027-05-05' }).empty, true);
});

test('a running nursing timer counts up to now', () => {
  const running = { ...entry('02:05', 'nursing'), ...nursingStart('L', instantOf(`${DATE}T02:05`, ZONE)) };
  assert.match(evening([running], { now: instantOf(`${DATE}T02:24`, ZONE) }), /\(19 minutes\)/);
  assert.doesNotMatch(evening([running]), /minute/);
});

test('units, the clock and articles follow the settings', () => {
  const entries = [
    entry('19:05', 'bottle', { amountMl: 236.59 }),
    entry('14:00', 'healthObs', { temperatureC: 38 }),
    entry('10:00', 'measurement', { weightKg: 3.62 }),
  ];
  const text = today(entries, { units: 'imperial', hour12: false });
  for (const words of ['an 8 oz bottle at 19:05', '100.4 °F at 14:00', '8 lb 0 oz'])
    assert.ok(text.includes(words), text);
});

test('she and he are used only when the sex is set', () => {
  assert.doesNotMatch(composeStory(request(SAMPLE_DAYS['no sex set'])).text, /\b(she|he|her|his)\b/i);
  assert.match(composeStory(request(SAMPLE_DAYS.newborn)).text, /\bhe\b/);
});

test('with no sex set, the name does not open every sentence', () => {
  const child = { ...MIA, sex: undefined };
  const text = today(SAMPLE_DAYS['first twin'].entries, { child });
  assert.ok(text.match(/Mia/g).length <= text.split('\n\n').length, text);
  assert.match(text, /came a nap from 8:30/);
  assert.match(text, /Sleep came at 7:15 and lasted until 5:40 the next morning\./);
});

test('wording varies from child to child', () => {
  const { entries } = SAMPLE_DAYS['toddler at daycare'];
  const texts = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    today(
      entries.map((one) => ({ ...one, childId: id })),
      { child: { ...MIA, id } },
    ),
  );
  assert.ok(new Set(texts).size >= 3);
});

test('foods repeat whatever their case, spacing, plural or place in a list', () => {
  assert.match(
    evening(meals('Pasta', 'peas, pasta', ' PASTA and ham')),
    /pasta was on Mia’s menu 3 times in/,
  );
  assert.match(
    evening(meals('Sweet potatoes', 'sweet  potato', 'sweetpotato')),
    /3 times in the last 7 days/,
  );
  assert.match(evening(meals('berry', 'Berries', 'toast with berries')), /3 times in the last 7 days/);
  assert.match(evening(meals('Mac and cheese', 'mac & cheese', 'mac and cheese')), /mac and cheese was on/);
  assert.doesNotMatch(evening(meals('pasta, pasta', 'pasta', 'peas')), /last 7 days/);
});

test('the last 7 days are the date and the six before it', () => {
  const pasta = (daysAgo) => entry('00:00', 'food', { name: 'pasta' }, { daysAgo });
  assert.match(evening([0, 3, 6].map(pasta)), /3 times in the last 7 days/);
  assert.doesNotMatch(evening([-1, 0, 3, 7].map(pasta)), /last 7 days/);
});

test('a food that was refused is not said to be eaten', () => {
  assert.match(today([entry('08:00', 'food', { name: 'Peas', amount: 'None' })]), /was offered peas/);
  assert.match(
    today([entry('08:00', 'food', { name: 'Peas', amount: 'refused, reflux' })]),
    /was offered peas/,
  );
});

test('an unwell day gives measures and medicines, and counts the text that it left out', () => {
  const { text, leftOut } = composeStory(request(SAMPLE_DAYS.unwell));
  assert.match(text, /38\.9 °C at 2:10 am/);
  assert.match(text, /Calpol \(2\.5 ml\)/);
  assert.doesNotMatch(text, /infection|fever|reflux|enough|\bear\b/i);
  assert.equal(leftOut, 7);
});

test('a health observation is never quoted, however harmless', () => {
  const { text, leftOut } = story([entry('09:00', 'healthObs', { text: 'Laughed at the ducks' })]);
  assert.doesNotMatch(text, /ducks/);
  assert.equal(leftOut, 1);
});

test('a milestone from the checklist has no time', () => {
  const text = today([
    entry('12:00', 'milestone', { name: 'Waves goodbye', dateOnly: true, note: 'To Grandma' }),
  ]);
  assert.match(text, /“Waves goodbye\.”.*“To Grandma\.”/);
  assert.doesNotMatch(text, /\d/);
});

const ticked = ({ templateKey, skill }, more) =>
  entry('12:00', 'milestone', { name: skill, templateKey, dateOnly: true, ...more });

test('every ticked skill is quoted, alone or beside another', () => {
  MILESTONES.forEach((template, i) => {
    const days = [[template], [template, MILESTONES.at(i - 1)]].map((day) => day.map((one) => ticked(one)));
    for (const entries of [...days, [ticked(template, { dateOnly: false })]]) {
      const { text, leftOut } = story(entries);
      assert.ok(text.includes(`“${template.skill}`), `${template.skill}: ${text}`);
      assert.deepEqual([leftOut, findConclusions(text)], [0, []]);
    }
  });
});

test('text typed on a ticked skill is checked like any other', () => {
  const template = MILESTONES.find(({ skill }) => skill === 'Makes noises that are not cries');
  for (const typed of [
    { name: 'Probably reflux' },
    { note: 'Probably reflux' },
    { templateKey: undefined },
  ]) {
    const { text, leftOut } = story([ticked(template, typed)]);
    assert.doesNotMatch(text, /reflux/);
    assert.equal(leftOut, 1);
  }
});

test('a long note is cut at the end of a sentence', () => {
  const text = today([entry('09:00', 'note', { text: 'We fed the ducks at the pond. '.repeat(150) })]);
  assert.match(text, /pond\.” There is more in the Timeline\.$/);
  assert.ok(text.length < 800);
});

test('the fullest day still fits in a story', () => {
  const entries = Array.from({ length: 680 }, (_, i) => {
    const words = `${i} big red apples from the garden and ${i} little green peas from the farm`;
    const data = { name: words, text: words, caption: words, note: words, amountMl: 100, value: 1 + (i % 5) };
    const time = `${String(i % 24).padStart(2, '0')}:${10 + (i % 50)}`;
    return entry(time, ENTRY_TYPES[i % 17], data, { source: i % 5 ? 'home' : 'daycare' });
  });
  const text = evening(entries);
  assert.ok(text.length < STORY_MAX);
  assert.match(text, /40 bottles \(4000 ml\)/);
});
