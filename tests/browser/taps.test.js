// Taps are counted from Today until the entry is saved and shown.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChild,
  button,
  checkbox,
  counts,
  entryRows,
  field,
  log,
  onboard,
  radio,
  sees,
  setUpPhones,
  snapshot,
  tab,
} from '../support/browser.js';
import { storedRecords } from '../support/family.js';

const openPhone = setUpPhones();

const start = async (...siblings) => {
  const page = await onboard(await openPhone(), { also: ['Pumping'] });
  for (const name of siblings) await addChild(page, name);
  await radio(page, /^Mia/).click();
  return page;
};

/** Does a job, and checks that it took that many taps, no key and no scrolling. */
const takes = async (page, taps, job) => {
  await page.evaluate(() => {
    window.effort = { pointerdown: 0, keydown: 0, input: 0, scroll: 0 };
    window.count ??= ({ type }) => (window.effort[type] += 1);
    for (const type of Object.keys(window.effort)) addEventListener(type, window.count, true);
  });
  await job();
  assert.deepEqual(await page.evaluate(() => window.effort), {
    pointerdown: taps,
    keydown: 0,
    input: 0,
    scroll: 0,
  });
};

const tapThenSee = async (page, names, text) => {
  for (const name of names) await button(page, name).tap();
  await sees(snapshot(page), text);
};

test('the same bottle takes 1 tap, another usual amount 3, and "15 minutes ago" 1 more', async () => {
  const page = await start();
  await log(page, 'bottle', { Amount: '90', Time: '2027-05-04T08:00' });
  await log(page, 'bottle', { Amount: '120', Time: '2027-05-04T11:00' });
  await takes(page, 4, () => tapThenSee(page, ['Log bottle', '120 ml', '15 min ago', 'Save'], '15 min ago'));
  await takes(page, 1, () => tapThenSee(page, ['Repeat bottle, 120 ml'], '4 bottles, 450 ml'));
  await takes(page, 3, () => tapThenSee(page, ['Log bottle', '90 ml', 'Save'], '5 bottles, 540 ml'));
});

test('a diaper takes 1 tap, names the child, moves no button and can be undone', async () => {
  const page = await start();
  const places = () =>
    Promise.all(['Dirty diaper', 'Start sleep', 'Log note'].map((name) => button(page, name).boundingBox()));
  const before = await places();
  await takes(page, 1, () => tapThenSee(page, ['Wet diaper'], '1 wet · 0 dirty'));
  await takes(page, 1, () => tapThenSee(page, ['Dirty diaper'], '1 wet · 1 dirty'));
  await sees(page, 'Mia: dirty diaper');
  assert.deepEqual(await places(), before);
  await tapThenSee(page, ['Undo'], '1 wet · 0 dirty');
});

test('each timer step takes 1 tap, and timers survive a restart', async () => {
  const page = await start();
  await takes(page, 1, () => tapThenSee(page, ['Start sleep'], 'Asleep since 15:00'));
  await takes(page, 1, () => tapThenSee(page, ['Nurse left'], 'still running'));
  await page.clock.fastForward('08:00');
  await takes(page, 1, () => tapThenSee(page, ['Switch to right'], 'Left 8 min'));
  await page.reload();
  await snapshot(page).waitFor();
  await page.clock.fastForward('11:00');
  await sees(snapshot(page), 'Left 8 min · Right 11 min · still running');
  await takes(page, 1, () => tapThenSee(page, ['Stop nursing'], /Right 11 min$/));
  await button(page, 'Nurse right, last side').waitFor();
  await takes(page, 1, () => tapThenSee(page, ['End sleep'], 'Awake since 15:19'));
});

test('a double tap makes one entry, and does not end the timer that it started', async () => {
  const page = await start();
  // With the clock held, the second tap is as quick on a slow machine as on a fast one.
  await page.clock.pauseAt('2027-05-04T15:05:00Z');
  for (const name of ['Wet diaper', 'Start sleep', 'Nurse left'])
    await button(page, name).dblclick({ delay: 100 });
  await button(page, 'Stop nursing').waitFor();
  const entries = await storedRecords(page, 'entry');
  assert.deepEqual(
    entries.map(({ type, endAt }) => [type, endAt]),
    [
      ['diaper', null],
      ['sleep', null],
      ['nursing', null],
    ],
  );
});

test('a twin takes 1 tap more, and each child’s last feed and timer take none', async () => {
  const page = await start('Leo');
  await log(page, 'bottle', { Amount: '120', Time: '2027-05-04T13:30' });
  await sees(radio(page, /^Mia/), 'Fed 1 h 30 min ago');
  await sees(radio(page, /^Leo/), 'No feed logged');
  await takes(page, 2, () => tapThenSee(page, ['Start sleep', 'Also for Leo'], 'Asleep'));
  await sees(radio(page, /^Leo/), 'Asleep 0 min');
  await takes(page, 4, async () => {
    await button(page, 'Log bottle').tap();
    await checkbox(page, 'Leo').tap();
    await tapThenSee(page, ['120 ml', 'Save'], '2 bottles');
  });
  await sees(radio(page, /^Leo/), 'Fed just now');
  await button(page, 'Undo').tap();
  await sees(radio(page, /^Leo/), 'No feed logged');
});

test('field case 10: three quick taps on Save make one entry for each chosen child', async () => {
  const page = await start('Leo');
  for (const [twins, total] of [
    [false, 1],
    [true, 3],
  ]) {
    await button(page, 'Log bottle').click();
    await field(page, 'Amount').fill('95');
    if (twins) await checkbox(page, 'Leo').click();
    await button(page, 'Save').evaluate((save) => [1, 2, 3].forEach(() => save.click()));
    await snapshot(page).waitFor();
    assert.equal((await storedRecords(page, 'entry')).length, total);
  }
});

test('field case 15: triplets get a diaper each, and pumped milk is counted once', async () => {
  const page = await start('Leo', 'Ada');
  await tapThenSee(page, ['Wet diaper', 'Also for Leo', 'Also for Ada'], '1 wet');
  await sees(page, 'Mia, Leo and Ada: wet diaper');
  await button(page, 'Log pumping').click();
  await field(page, 'Amount').fill('150');
  await counts(page.getByRole('checkbox'), 0);
  await button(page, 'Save').click();
  await snapshot(page).waitFor();
  const entries = await storedRecords(page, 'entry');
  assert.equal(
    new Set(entries.filter(({ type }) => type === 'diaper').map(({ childId }) => childId)).size,
    3,
  );
  assert.deepEqual(
    entries.filter(({ type }) => type === 'pumping').map(({ data }) => data.amountMl),
    [150],
  );
});

test('twins are each asked for their own dose', async () => {
  const page = await start('Leo');
  await button(page, 'Log medication').click();
  await field(page, 'Medicine').fill('Iron');
  await field(page, 'Dose').fill('1 ml');
  await checkbox(page, 'Leo').click();
  assert.equal(await field(page, 'Dose for Leo').inputValue(), '');
  await field(page, 'Dose for Leo').fill('0.8 ml');
  await button(page, 'Save').click();
  await tab(page, 'Timeline').click();
  await sees(entryRows(page), 'Iron · 1 ml');
  await radio(page, 'Leo').click();
  await sees(entryRows(page), 'Iron · 0.8 ml');
});
