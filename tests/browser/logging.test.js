import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRACKERS } from '../../src/rules/trackers.js';
import {
  addChild,
  button,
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
  toggle,
} from '../support/browser.js';

const openPhone = setUpPhones();
const start = async (child, options) => onboard(await openPhone(options), child);
const row = (page, name) => entryRows(page).and(page.getByRole('button', { name }));

test('acceptance 2: a hidden tracker leaves Today, and its entries stay in the Timeline', async () => {
  const page = await start();
  await button(page, 'Wet diaper').click();
  await sees(snapshot(page), 'Diapers');
  await tab(page, 'Settings').click();
  await toggle(page, 'Show diapers').click();
  await tab(page, 'Today').click();
  await counts(snapshot(page).getByText('Diapers'), 0);
  await counts(button(page, 'Log diaper').or(button(page, 'Wet diaper')), 0);
  await tab(page, 'Timeline').click();
  await counts(row(page, /Diaper.*Wet/), 1);
});

test('acceptance 4: a bottle of 900 ml is blocked with a range message', async () => {
  const page = await start();
  await button(page, 'Log bottle').click();
  await field(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await sees(page, 'Amount must be between 0 and 500 ml.');
  await button(page, 'Back').click();
  await tab(page, 'Timeline').click();
  await sees(page, 'Nothing recorded yet');
  await button(page, 'Reopen').click();
  assert.equal(await field(page, 'Amount').inputValue(), '900');
});

test('every type is logged through the one form, and is all there after a reload', async () => {
  const also = TRACKERS.filter(({ usual }) => !usual).map(({ label }) => label);
  const page = await start({ also });
  const typed = [
    ['bottle', { Amount: '120', Formula: true }, '120 ml · Formula'],
    ['nursing', { 'Left side': '8', 'Right side': '11' }, 'Left 8 min · Right 11 min'],
    ['pumping', { Amount: '90,5' }, '90.5 ml'],
    ['stored milk', { Amount: '60', Freezer: true }, '60 ml · Freezer'],
    ['food', { Food: 'Pasta', Amount: 'half' }, 'Pasta · half'],
    ['sleep', { Time: '2027-05-04T12:30', 'End time': '2027-05-04T14:00' }, '1 h 30 min, until 14:00'],
    ['diaper', { Both: true }, 'Wet and dirty'],
    ['potty', { Attempt: true }, 'Attempt'],
    ['activity', { Activity: 'Tummy time' }, 'Tummy time'],
    ['routine', { Routine: 'Bath' }, 'Bath'],
    ['mood', { Happy: true }, 'Happy'],
    ['health observation', { Observation: 'Coughed twice', Temperature: '37,8' }, 'Coughed twice · 37.8 °C'],
    ['medication', { Medicine: 'Iron', Dose: '1 ml' }, 'Iron · 1 ml'],
    ['measurement', { Weight: '4,35', Head: '38' }, '4.35 kg · head 38 cm'],
    ['milestone', { Milestone: 'First smile' }, 'First smile'],
    ['note', { Note: '<b>Grandma</b> & co' }, '<b>Grandma</b> & co'],
  ];
  for (const [tracker, values] of typed) await log(page, tracker, values);
  await page.reload();
  await tab(page, 'Timeline').click();
  await counts(entryRows(page), typed.length);
  for (const [, , value] of typed) await counts(row(page, value), 1);
  assert.match(await entryRows(page).last().innerText(), /Sleep · 12:30/);
  await radio(page, 'Food').click();
  await counts(entryRows(page), 1);
});

test('an entry is edited, moved to another day and child, deleted and brought back', async () => {
  const page = await start();
  await log(page, 'bottle', { Amount: '100' });
  await addChild(page, 'Leo');
  await radio(page, /^Mia/).click();
  await tab(page, 'Settings').click();
  await radio(page, 'Imperial').click();
  await tab(page, 'Timeline').click();
  await row(page, '3.38 oz').click();
  await field(page, 'Time').fill('2027-05-03T09:00');
  await radio(page, 'Leo').click();
  await button(page, 'Save').click();
  await button(page, 'Previous day').click();
  await counts(entryRows(page), 0);
  await radio(page, 'Leo').click();
  await row(page, '09:00').click();
  await button(page, 'Delete').click();
  await sees(page, 'Leo: bottle deleted');
  await button(page, 'Undo').click();

  const { x, y, width } = await row(page, '09:00').boundingBox();
  const touch = await page.context().newCDPSession(page);
  for (const [type, left] of [
    ['touchStart', 20],
    ['touchMove', 50],
    ['touchMove', 120],
    ['touchMove', 220],
    ['touchEnd'],
  ]) {
    await touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: left ? [{ x: x + width - left, y: y + 20 }] : [],
    });
  }
  await counts(entryRows(page), 0);
  await button(page, 'Undo').click();
  await tab(page, 'Settings').click();
  await radio(page, 'Metric').click();
  await tab(page, 'Timeline').click();
  await counts(row(page, '100 ml'), 1);
});

test('typed words are not lost without a question, by the app’s Back or the browser’s', async () => {
  const page = await start();
  await button(page, 'Log note').click();
  await field(page, 'Note').fill('First laugh');
  await page.goBack();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Note').inputValue(), 'First laugh');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await sees(snapshot(page), '0 today');
});

test('Today ticks, and turns at midnight', async () => {
  const page = await start({}, { now: '2027-05-04T23:00:00Z' });
  await log(page, 'bottle', { Amount: '120', Time: '2027-05-04T23:00' });
  await button(page, 'Start sleep').click();
  await page.clock.fastForward('40:00');
  await sees(snapshot(page), '40 min ago');
  await sees(snapshot(page), '1 bottle, 120 ml');
  await page.clock.fastForward('06:30:00');
  await sees(page, /Wed,? 5 May/);
  await counts(snapshot(page).getByText('1 bottle'), 0);
  await button(page, 'End sleep').click();
  await sees(snapshot(page), 'Woke at 06:10');
});

test('a sleep left running for over 16 hours asks when it ended', async () => {
  const page = await start();
  await log(page, 'sleep', { Time: '2027-05-03T20:00' });
  await button(page, 'End sleep').click();
  await sees(page, 'When did it end?');
  await field(page, 'End time').fill('2027-05-04T06:00');
  await button(page, 'Save').click();
  await sees(snapshot(page), 'Woke at 06:00');
});

test('a medicine is due until it is given or stopped, and shows its last dose', async () => {
  const page = await start();
  await log(page, 'medication', {
    Medicine: 'Iron',
    Dose: '1 ml',
    Time: '2026-12-01T09:00',
    'Next dose due': '2027-05-04T18:00',
  });
  await sees(snapshot(page), 'Iron, due 18:00');
  await button(page, 'Record dose of Iron').click();
  await field(page, 'Dose').waitFor();
  await sees(page, /Last dose 1 ml, .*2026, 09:00, by Parent/);
  assert.equal(await field(page, 'Dose').inputValue(), '');
  await button(page, '+4 h').click();
  await button(page, 'Save').click();
  await sees(snapshot(page), 'Iron, due 19:00');
  await button(page, 'Stop Iron').click();
  await counts(button(page, 'Stop Iron'), 0);
});

test('stored milk is listed oldest first, flagged when expired, and used once', async () => {
  const page = await start({ also: ['Stored milk'] });
  await log(page, 'stored milk', { Amount: '80' });
  await log(page, 'stored milk', { Amount: '50', Time: '2027-04-29T09:00' });
  await sees(snapshot(page), '1 expired');
  await button(page, 'See milk').click();
  await sees(page, 'Expired Yesterday, 09:00');
  await page.getByRole('button', { name: /^Used/ }).first().dblclick({ delay: 40 });
  await sees(page, '50 ml marked as used');
  await counts(page.getByRole('button', { name: /^Used 80 ml/ }), 1);
});
