// What a family with twins meets in its first week: input that must outlast surprises, and a small screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChild,
  button,
  checkbox,
  counts,
  entryRows,
  field,
  onboard,
  radio,
  sees,
  setUpPhones,
  snapshot,
  tab,
} from '../support/browser.js';

const openPhone = setUpPhones();

/** Mia and Leonardo, with Leonardo chosen. */
const twins = async (options) => {
  const page = await onboard(await openPhone(options));
  await addChild(page, 'Leonardo');
  return page;
};

const deleteElsewhere = async (page, name) => {
  const other = await page.context().newPage();
  await other.goto(page.url());
  await tab(other, 'Settings').click();
  await other.getByRole('button', { name: `${name}, Born` }).click();
  await button(other, 'Delete child').click();
  await button(other, `Delete ${name}`).click();
  await sees(other, `${name}’s record is deleted`);
  await other.close();
};

for (const [gone, left, dose] of [
  ['Mia', 'Leonardo', '0.6 ml'],
  ['Leonardo', 'Mia', '0.5 ml'],
]) {
  test(`a form for twins keeps ${left}’s own dose when ${gone} is deleted elsewhere`, async () => {
    const page = await twins();
    await button(page, 'Log medication').click();
    await checkbox(page, 'Mia').click();
    await field(page, 'Medicine').fill('Iron drops');
    await field(page, 'Dose for Mia').fill('0.5 ml');
    await field(page, 'Dose for Leonardo').fill('0.6 ml');
    await deleteElsewhere(page, gone);
    assert.equal(await field(page, 'Dose').inputValue(), dose);
    await button(page, 'Save').click();
    await sees(page, `${left}: medication saved, Iron drops · ${dose}`);
    await tab(page, 'Timeline').click();
    await counts(entryRows(page), 1);
  });
}

test('a note is never saved for the sibling of a child who has gone', async () => {
  const page = await twins();
  await button(page, 'Log note').click();
  await field(page, 'Note').fill('Rolled over');
  await deleteElsewhere(page, 'Leonardo');
  await sees(page, 'A child is no longer here');
  await button(page, 'Back').click();
  await snapshot(page).waitFor();
});

test('a half-filled visit outlasts the deletion of a sibling', async () => {
  const page = await twins();
  await tab(page, 'Growth').click();
  await button(page, 'Development Hub').click();
  await button(page, 'Add a visit').click();
  await field(page, 'Provider').fill('Dr Okafor');
  await deleteElsewhere(page, 'Mia');
  await field(page, 'Time').fill('2027-05-10T09:00');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /Dr Okafor/ }).waitFor();
});

test('Reopen brings a nursing back whole after a switch to the other twin', async () => {
  const page = await twins();
  await button(page, 'Log nursing').click();
  await radio(page, 'Right').click();
  await field(page, 'Minutes right').fill('12');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: /^Mia/ }).click();
  await button(page, 'Reopen').click();
  assert.equal(await field(page, 'Minutes right').inputValue(), '12');
  await button(page, 'Save').click();
  await sees(page, 'Leonardo: nursing saved, Right · 12 min');
});
