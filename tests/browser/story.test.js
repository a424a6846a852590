import assert from 'node:assert/strict';
import { test } from 'node:test';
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
  tab,
} from '../support/browser.js';

const openPhone = setUpPhones();

// Headless Chromium has no voice. This one notes what it is given, and speaks until it is stopped.
const withVoice = (context) =>
  context.addInitScript(() => {
    window.voice = { said: [], stops: 0 };
    speechSynthesis.getVoices = () => [{ voiceURI: 'Test', lang: 'en-GB', localService: true }];
    speechSynthesis.cancel = () => (window.voice.stops += 1);
    speechSynthesis.speak = (utterance) => {
      window.voice.said.push(utterance.text);
      setTimeout(() => utterance.onstart({}));
    };
  });

const openStory = async (options) => {
  const page = await onboard(await openPhone(options));
  await log(page, 'bottle', { Amount: '120', Time: '2027-05-04T06:20' });
  await button(page, 'Story').click();
  return page;
};

const rewrite = async (page, text) => {
  await button(page, 'Edit').click();
  await field(page, 'Story text').fill(text);
};

test('acceptance 7: the Evening Story mentions a food logged on three days this week', async () => {
  const page = await onboard(await openPhone());
  for (const [day, Food] of [
    ['04-29', 'Pasta'],
    ['05-02', 'pasta, peas'],
    ['05-04', 'pasta'],
  ]) {
    await log(page, 'food', { Food, Time: `2027-${day}T12:00` });
  }
  await button(page, 'Story').click();
  await tab(page, 'Evening Story').click();
  await sees(page, /pasta.* 3 times in the last 7 days/i);
});

test('acceptance 8: a parent edits and approves the story, finds it in Memories, and Play reads it', async () => {
  const page = await openStory({ prepare: withVoice });
  await rewrite(page, 'Mia drank 120 ml. Then we all sang.');
  await button(page, 'Approve').click();
  await sees(page, 'Approved by Parent');
  await page.reload();
  await button(page, 'Story').click();
  await button(page, 'Memories').click();
  await button(page, 'Open').waitFor();
  await sees(page, 'Mia drank 120 ml. Then we all sang.');
  assert.deepEqual(await page.evaluate(() => window.voice), { said: [], stops: 0 });
  await button(page, 'Play').click();
  await page.waitForFunction(() => window.voice.said.length === 2);
  assert.deepEqual(await page.evaluate(() => window.voice.said), [
    'Mia drank 120 milliliters.',
    'Then we all sang.',
  ]);
  await button(page, 'Back').click();
  await page.waitForFunction(() => window.voice.stops === 1);
});

test('with no voice, Play says so', async () => {
  const page = await openStory();
  await button(page, 'Play').click();
  await sees(page, 'This device has no voice to read aloud with.');
  await button(page, 'Play').waitFor();
});

test('a conclusion blocks Approve, and one tap keeps it as a health observation', async () => {
  const page = await openStory();
  await rewrite(page, 'We fed the ducks. Probably an ear infection.');
  await button(page, 'Approve').click();
  await sees(page, '“Probably an ear infection.”');
  await button(page, 'Move to a health observation').click();
  await sees(page, 'Kept as a health observation');
  assert.equal(await field(page, 'Story text').inputValue(), 'We fed the ducks.');
  await button(page, 'Approve').click();
  await sees(page, 'Approved by Parent');
  await button(page, 'Back').click();
  await tab(page, 'Timeline').click();
  await sees(entryRows(page), 'Probably an ear infection.');
});

test('an edit survives a restart and new entries, stays out of Memories, and Discard can be undone', async () => {
  const page = await openStory();
  await rewrite(page, 'My own words.');
  await button(page, 'Back').click();
  await log(page, 'note', { Note: 'She has reflux.' });
  await page.reload();
  await button(page, 'Story').click();
  await sees(page, 'My own words.');
  await sees(page, '1 note was left out');
  await button(page, 'Discard').click();
  await sees(page, 'This draft was discarded');
  await button(page, 'Undo').click();
  await sees(page, 'My own words.');
  await button(page, 'Rewrite from the entries').click();
  await sees(page, /120 ml bottle/);
  await counts(page.getByText('reflux').filter({ visible: true }), 0);
  await button(page, 'Memories').click();
  await sees(page, 'No memories yet');
});

test('before 4 am an empty day cannot be approved, and yesterday’s story is offered', async () => {
  const page = await openStory({ now: '2027-05-05T02:00:00Z' });
  await sees(page, 'Nothing recorded yet');
  await counts(button(page, 'Approve'), 0);
  await button(page, 'Open yesterday’s story').click();
  await sees(page, /120 ml bottle/);
  await rewrite(page, 'word '.repeat(2001));
  await sees(page, 'A story can be 10000 characters at most.');
});

test('twins each have their own story and their own edit', async () => {
  const page = await onboard(await openPhone());
  await log(page, 'bottle', { Amount: '120' });
  await addChild(page, 'Leo');
  await log(page, 'bottle', { Amount: '90' });
  await button(page, 'Story').click();
  await rewrite(page, 'All about Leo.');
  await radio(page, 'Mia').click();
  await sees(page, /120 ml bottle/);
  await counts(field(page, 'Story text'), 0);
  await radio(page, 'Leo').click();
  await sees(page, 'All about Leo.');
});
