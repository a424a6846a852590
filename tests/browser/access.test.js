import { test } from 'node:test';
import {
  addChild,
  assertAccessible,
  button,
  checkbox,
  field,
  log,
  onboard,
  sees,
  setUpPhones,
  tab,
} from '../support/browser.js';

const openPhone = setUpPhones();

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on the core screens, ${colorScheme}`, async () => {
    const page = await openPhone({ colorScheme });
    const visit = async (control, text) => {
      await control.click();
      await sees(page, text);
      await assertAccessible(page);
    };
    await sees(page, 'Welcome');
    await assertAccessible(page);
    await visit(button(page, 'Continue'), 'Add first child');
    await visit(button(page, 'Continue'), 'Name is needed.');
    await button(page, 'Back').click();
    await onboard(page, { also: ['Stored milk'] });
    await visit(tab(page, 'Timeline'), 'Nothing recorded yet');
    await tab(page, 'Today').click();
    await log(page, 'stored milk', { Amount: '90' });
    await visit(button(page, 'See milk'), 'Use by');
    await button(page, 'Back').click();
    await addChild(page, 'Leo');
    await visit(button(page, 'Wet diaper'), 'Leo: wet diaper');
    await button(page, 'Log bottle').click();
    await checkbox(page, 'Mia').click();
    await visit(button(page, 'Save'), 'Amount is needed.');
    await field(page, 'Amount').fill('120');
    await button(page, 'Save').click();
    await visit(tab(page, 'Timeline'), '1 diaper');
    await visit(button(page, 'Add entry'), 'Add an entry');
    await button(page, 'Cancel').click();
    await visit(tab(page, 'Settings'), 'Units');
    await tab(page, 'Today').click();
    await visit(button(page, 'Story'), 'Draft');
    await visit(button(page, 'Approve'), 'Approved by');
    await visit(button(page, 'Memories'), 'May 2027');
  });
}
