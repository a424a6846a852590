import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DISCLAIMER } from '../../src/constants/disclaimer.js';
import { packHtml } from '../../src/rules/pack/html.js';
import {
  NOW,
  assertAccessible,
  button,
  checkbox,
  counts,
  field,
  log,
  onboard,
  radio,
  sees,
  setUpPhones,
  tab,
} from '../support/browser.js';
import { pdfText } from '../support/pdfText.js';

const openPhone = setUpPhones();
const MARKUP = 'Is <b>this</b> & that &amp; fine?';

// Headless Chromium shows no print dialog, so each frame's `print` hands over its HTML instead.
const prepare = (context) =>
  context.addInitScript(() => {
    const append = Element.prototype.append;
    Element.prototype.append = function (node, ...rest) {
      node?.addEventListener?.(
        'load',
        () => {
          if (node.contentWindow) node.contentWindow.print = () => (globalThis.printed = node.srcdoc);
        },
        true,
      );
      append.call(this, node, ...rest);
    };
  });

const addVisit = async (page, time, provider) => {
  await button(page, 'Add a visit').click();
  await field(page, 'Time').fill(time);
  await field(page, 'Provider').fill(provider);
  await button(page, 'Save').click();
};

const openPack = async (options) => {
  const page = await onboard(await openPhone({ prepare, ...options }));
  await log(page, 'note', { Note: 'Pulls at her left ear' });
  await tab(page, 'Growth').click();
  await button(page, 'Visit Pack').click();
  await addVisit(page, '2027-05-10T09:30', 'Dr Okafor');
  return page;
};

const ask = async (page, text) => {
  await field(page, 'Question').fill(text);
  await button(page, 'Add question').click();
  await checkbox(page, text).waitFor();
};

const pdfPages = async (page, html, format = 'Letter') => {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const text = await pdfText(paper, await paper.pdf({ format }));
  return { paper, pages: text.map((one) => one.replace(/\s+/g, ' ')) };
};

const exported = async (page) => {
  await button(page, 'Export PDF').click();
  const html = await (await page.waitForFunction(() => globalThis.printed)).jsonValue();
  return (await pdfPages(page, html)).pages;
};

test('acceptance 9: the PDF lists 2 questions and 1 observation', async () => {
  const page = await openPack();
  await sees(page, DISCLAIMER);
  await ask(page, 'When can she try eggs?');
  await ask(page, MARKUP);
  await button(page, 'Pin observations').click();
  await page.getByRole('checkbox', { name: /^Pulls at her left ear/ }).click();
  await button(page, 'Done').click();
  const pages = await exported(page);
  assert.equal(pages.length, 1);
  for (const text of ['When can she try eggs?', MARKUP, 'Pulls at her left ear', 'Dr Okafor', DISCLAIMER]) {
    assert.ok(pages[0].includes(text), text);
  }
});

test('a pack of several pages has the disclaimer on each, and loses no word', async () => {
  const page = await openPack();
  const words = Array.from({ length: 600 }, (_, i) => `word${i}`);
  await button(page, 'Add an observation').click();
  await field(page, 'Observation').fill(words.join(' ').replace(/9 /g, '9\n'));
  await button(page, 'Save').click();
  await field(page, 'Question').fill('Typed and never added');
  const pages = await exported(page);
  assert.ok(pages.length > 1);
  pages.forEach((text) => assert.ok(text.includes(DISCLAIMER)));
  assert.deepEqual(pages.join(' ').match(/word\d+/g), words);
  assert.match(pages[0], /Typed and never added/);
});

test('no text overruns its page, so the disclaimer does not rely on the printer repeating it', async () => {
  const page = await openPhone();
  const texts = [
    'W'.repeat(5000),
    'MUM WOW '.repeat(600),
    'a\n'.repeat(200),
    '咳嗽😀'.repeat(900),
    'Ждём щи '.repeat(600),
    'good dog '.repeat(550),
  ];
  const html = packHtml({
    child: { name: 'W'.repeat(60), birthDate: '2026-11-01' },
    visit: { kind: 'therapy', at: NOW, provider: 'W'.repeat(200), notes: texts[1] },
    questions: Array.from({ length: 100 }, (_, i) => ({ text: `Question ${i}`, answered: i % 2 })),
    entries: texts.map((text) => ({ type: 'note', startAt: NOW, data: { text } })),
    prefs: { units: 'metric', timeZone: 'UTC' },
  });
  const { paper, pages } = await pdfPages(page, html, 'A4');
  const boxes = await paper
    .locator('table')
    .evaluateAll((all) => all.map((one) => [one.scrollWidth, one.offsetHeight]));
  assert.equal(pages.length, boxes.length);
  // The tightest fit is a page scaled to fill the width of Letter paper.
  boxes.forEach(([width, height]) =>
    assert.ok(width === boxes[0][0] && height / width < 11 / 8.5, `${width} by ${height}`),
  );
});

test('each appointment keeps its own questions, and a visit can be edited and deleted', async () => {
  const page = await openPack();
  await ask(page, 'Eggs?');
  await checkbox(page, 'Eggs?').click();
  await button(page, 'Delete Eggs?').click();
  await button(page, 'Undo').click();
  await sees(page, /^Answered$/);
  await addVisit(page, '2027-06-01T11:00', 'Sam');
  await radio(page, '1 Jun 2027, 11:00').click();
  await sees(page, 'Pediatric visit · Sam');
  await counts(checkbox(page, 'Eggs?'), 0);

  await field(page, 'Question').fill('Half a thought');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Development Hub').click();
  await page.getByRole('button', { name: /Dr Okafor/ }).click();
  await button(page, 'Edit visit').click();
  await radio(page, 'Specialist').click();
  await button(page, 'Save').click();
  await sees(page, 'Specialist visit · Dr Okafor');
  await button(page, 'Edit visit').click();
  await field(page, 'Note').fill('Cancelled');
  await button(page, 'Delete').click();
  await button(page, 'Delete visit').click();
  await sees(page, 'Upcoming visits');
  await counts(page.getByRole('button', { name: /Dr Okafor/ }), 0);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Visit Pack is accessible in ${colorScheme}`, async () => {
    const page = await openPack({ colorScheme });
    await ask(page, 'Eggs?');
    await button(page, 'Pin observations').click();
    await page.getByRole('checkbox', { name: /^Pulls/ }).click();
    await assertAccessible(page);
    await button(page, 'Done').click();
    await button(page, 'Remove Pulls at her left ear').waitFor();
    await assertAccessible(page);
    await button(page, 'Edit visit').click();
    await field(page, 'Provider').waitFor();
    await assertAccessible(page);
  });
}
