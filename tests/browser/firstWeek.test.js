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
  log,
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
  await field(page, 'Right side').fill('12');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: /^Mia/ }).click();
  await button(page, 'Reopen').click();
  assert.equal(await field(page, 'Right side').inputValue(), '12');
  await button(page, 'Save').click();
  await sees(page, 'Leonardo: nursing saved, Right · 12 min');
});

const SMALL = { viewport: { width: 320, height: 568 } };

/** Waits until the middle of an element is on the screen with nothing over it. */
const showsUncovered = async (locator) =>
  locator.page().waitForFunction(
    (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2));
    },
    await locator.elementHandle(),
  );

test('a refused save scrolls to the field that is wrong', async () => {
  const page = await twins(SMALL);
  await button(page, 'Log medication').click();
  await field(page, 'Time').fill('2027-05-05T15:00');
  await field(page, 'Medicine').fill('Iron drops');
  await button(page, 'Save').click();
  await showsUncovered(page.getByText('That is more than 1 hour in the future.'));
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await tab(page, 'Settings').click();
  await button(page, 'Add a child').click();
  await checkbox(page, 'Photo').click();
  await button(page, 'Save').click();
  await showsUncovered(page.getByText('Name is needed.'));
});

test('on a small phone, the last side is named and a blocked story shows its way out', async () => {
  const page = await twins(SMALL);
  await log(page, 'nursing', { Right: true, 'Right side': '10' });
  const side = button(page, 'Nurse right, last side').getByText(/right/i);
  assert.ok(await side.evaluate((text) => text.scrollWidth <= text.clientWidth));
  await button(page, 'Story').click();
  await button(page, 'Edit').click();
  await field(page, 'Story text').fill('He laughed. He probably has reflux.');
  await button(page, 'Approve').click();
  await showsUncovered(button(page, 'Move to a health observation'));
});
