import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DISCLAIMER } from '../../src/constants/disclaimer.js';
import {
  assertAccessible,
  button,
  checkbox,
  counts,
  entryRows,
  field,
  onboard,
  radio,
  sees,
  setUpPhones,
  tab,
} from '../support/browser.js';

const openPhone = setUpPhones();
const LAUGHS = 'Laughs out loud';

const openGrowth = async (options, child) => {
  const page = await onboard(await openPhone(options), child);
  await tab(page, 'Growth').click();
  return page;
};

const measure = async (page, time, weight) => {
  await button(page, 'Add measurement').click();
  await field(page, 'Weight').fill(weight);
  await field(page, 'Time').fill(time);
  await button(page, 'Save').click();
};

const isTicked = (page, name, checked) => page.getByRole('checkbox', { name, checked }).waitFor();

test('acceptance 1: a child born 8 weeks early has a corrected age 8 weeks less', async () => {
  const page = await openGrowth(
    { now: '2027-05-26T09:00:00Z', viewport: { width: 320, height: 568 } },
    { birthDate: '2027-02-03', dueDate: '2027-03-31' },
  );
  await sees(page, /^Age 16 weeks$/);
  await sees(page, /^Corrected age 8 weeks$/);
  await sees(page, 'Around 2 months');
  const { y, height } = await page.getByText(DISCLAIMER).boundingBox();
  assert.ok(y > 0 && y + height < 568);
});

test('the chart spaces measurements by their dates, and follows the units', async () => {
  const page = await openGrowth();
  await measure(page, '2027-02-09T09:00', '6');
  await measure(page, '2026-11-01T09:00', '3.5');
  await measure(page, '2026-11-11T09:00', '3.7');
  const chart = page.getByRole('img', {
    name: /3 measurements, from 3.5 kg on 1 Nov 2026 to 6 kg on 9 Feb 2027/,
  });
  const line = await chart.locator('path').nth(1).getAttribute('d');
  const [a, b, c] = line.slice(1).split('L').map(parseFloat);
  assert.ok(Math.abs((b - a) / (c - a) - 0.1) < 0.005);

  await tab(page, 'Settings').click();
  await radio(page, 'Imperial').click();
  await tab(page, 'Growth').click();
  await sees(page, 'Latest: 13 lb 4 oz');
  await button(page, 'All measurements').click();
  await page.getByRole('button', { name: /^13 lb 4 oz/ }).click();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await sees(page, 'Latest: 8 lb 3 oz');
});

test('a ticked milestone is in the story and the Timeline, and the checklist follows its entry', async () => {
  const page = await openGrowth({ now: '2027-05-04T06:00:00Z' });
  await checkbox(page, LAUGHS).click();
  await isTicked(page, LAUGHS, true);
  await tab(page, 'Today').click();
  await button(page, 'Story').click();
  await sees(page, /laughs out loud/i);
  await button(page, 'Back').click();

  await tab(page, 'Timeline').click();
  await button(page, `Milestone, ${LAUGHS}`).click();
  await field(page, 'Date').fill('2027-05-05');
  await button(page, 'Save').click();
  await sees(page, 'Choose today or an earlier day.');
  await field(page, 'Date').fill('2027-05-03');
  await field(page, 'Note').fill('At the dog');
  await button(page, 'Save').click();
  await tab(page, 'Growth').click();
  await sees(page, '3 May 2027 · At the dog');

  await checkbox(page, LAUGHS).click();
  await button(page, 'Undo').click();
  await sees(page, '3 May 2027 · At the dog');

  await tab(page, 'Timeline').click();
  await button(page, 'Previous day').click();
  await entryRows(page).click();
  await button(page, 'Delete').click();
  await tab(page, 'Growth').click();
  await isTicked(page, LAUGHS, false);
});

test('a goal keeps its status, evidence and visits, and can be renamed and deleted', async () => {
  const page = await openGrowth();
  await button(page, 'Development Hub').click();
  await button(page, 'Add a goal').click();
  await button(page, 'Save').click();
  await sees(page, 'Title is needed.');
  await field(page, 'Title').fill('Sits alone');
  await button(page, 'Save').click();
  await button(page, 'Sits alone, Active').click();
  await radio(page, 'Paused').click();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Five seconds');
  await button(page, 'Save').click();
  await button(page, 'Add a visit').click();
  await radio(page, 'Therapy').click();
  await field(page, 'Time').fill('2027-04-10T09:00');
  await button(page, 'Save').click();
  await sees(page, 'Therapy visit');

  const evidence = page.getByRole('button', { name: /^Five seconds/ });
  await evidence.click();
  await button(page, 'Delete').click();
  await sees(page, 'Photos, notes and other entries');
  await button(page, 'Undo').click();
  await evidence.waitFor();

  await button(page, 'Edit goal').click();
  await field(page, 'Title').fill('Sits up');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Sits up, Paused').click();
  await button(page, 'Edit goal').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete goal').click();
  await sees(page, 'Past visits');
  await counts(button(page, 'Sits up, Paused'), 0);
});

for (const colorScheme of ['light', 'dark']) {
  test(`Growth Leaf and the Development Hub are accessible in ${colorScheme}`, async () => {
    const page = await openGrowth({ colorScheme }, { dueDate: '2026-12-01' });
    await measure(page, '2027-02-09T09:00', '6');
    await checkbox(page, 'Studies own hands').click();
    await isTicked(page, 'Studies own hands', true);
    await assertAccessible(page);
    await button(page, 'Development Hub').click();
    await button(page, 'Add a goal').click();
    await field(page, 'Title').fill('Sits alone');
    await assertAccessible(page);
    await button(page, 'Save').click();
    await button(page, 'Sits alone, Active').waitFor();
    await assertAccessible(page);
    await button(page, 'Sits alone, Active').click();
    await sees(page, 'Evidence');
    await assertAccessible(page);
  });
}
