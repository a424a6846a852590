import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChild,
  assertAccessible,
  button,
  chooseFile,
  counts,
  entryRows,
  field,
  log,
  onboard,
  radio,
  sees,
  setUpPhones,
  storedIn,
  tab,
} from '../support/browser.js';

const openPhone = setUpPhones();

/** Gives what `capture` makes of a page that shows the HTML. */
const render = async (page, html, capture) => {
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 700, height: 400 });
  await paper.setContent(`<body style="font: 22px/1.6 sans-serif; margin: 30px">${html}</body>`);
  const buffer = await capture(paper);
  await paper.close();
  return buffer;
};
const picture = async (page, html) => ({
  name: 'report.png',
  mimeType: 'image/png',
  buffer: await render(page, html, (paper) => paper.screenshot()),
});
const pdf = async (page, html) => ({
  name: 'report.pdf',
  mimeType: 'application/pdf',
  buffer: await render(page, html, (paper) => paper.pdf()),
});
const textFile = (text) => ({ name: 'report.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });

// Written column by column, as some report makers do.
const TABLE = `<div style="display: flex; gap: 70px"><div>09:10<br>10:05<br>11:30</div>
  <div>Diaper<br>Bottle<br>Lunch</div><div>Wet<br>120 ml<br>Pasta</div></div>`;
const TABLE_ROWS = ['Diaper, 09:10, Wet', 'Bottle, 10:05, 120 ml', 'Food, 11:30, Pasta'];

const openScan = async (options) => {
  const page = await onboard(await openPhone(options));
  await button(page, 'Scan report').click();
  return page;
};
const scanAgain = async (page, file) => {
  await tab(page, 'Today').click();
  await button(page, 'Scan report').click();
  await chooseFile(page, 'Document', file);
};

const candidate = (page, name) => page.getByRole('checkbox', { name });
const isTicked = (page, name, checked) => page.getByRole('checkbox', { name, checked }).waitFor();
const edit = (page, name) => page.getByRole('button', { name: `Edit ${name}` }).click();
const namesOf = async (locator) => {
  await locator.first().waitFor();
  return locator.evaluateAll((all) => all.map((one) => one.getAttribute('aria-label')));
};
const scansIn = async (page) =>
  Object.entries(await storedIn(page, 'care-record'))
    .filter(([key]) => key.startsWith('shelf/scanImport/'))
    .flatMap(([, value]) => JSON.parse(value) ?? []);

test('acceptance 5: a photo that lists a nap imports a sleep, badged as daycare', async () => {
  const page = await openScan();
  await chooseFile(page, 'Photo library', await picture(page, '<h2>Daily report</h2>Nap 12:30–14:00'));
  await page.getByRole('progressbar', { name: 'Reading the report' }).waitFor();
  await isTicked(page, 'Sleep, 12:30, 1 h 30 min, until 14:00', true);
  await button(page, 'Import').dblclick();
  assert.deepEqual(await namesOf(entryRows(page)), ['Sleep, 12:30, 1 h 30 min, until 14:00, Daycare']);

  const [scan, ...others] = await scansIn(page);
  assert.deepEqual([scan.sourceKind, scan.candidates.length, others], ['screenshot', 1, []]);
  assert.match(scan.rawText, /Daily report/);
});

test('acceptance 6: a bottle 5 minutes after a home bottle starts unticked, and says why', async () => {
  const page = await onboard(await openPhone());
  await log(page, 'bottle', { Amount: '120', Time: '2027-05-04T10:00' });
  await button(page, 'Scan report').click();
  await chooseFile(page, 'Photo library', await picture(page, 'Bottle 10:05 120 ml<br>Bottle 13:00 90 ml'));
  await isTicked(page, 'Bottle, 10:05', false);
  await isTicked(page, 'Bottle, 13:00', true);
  await sees(page, 'Possible duplicate of the home bottle at 10:00.');

  await candidate(page, 'Bottle, 10:05').click();
  await button(page, 'Import').click();
  await counts(entryRows(page), 3);
  await button(page, 'Undo').click();
  await counts(entryRows(page), 1);
  assert.deepEqual(await scansIn(page), []);
});

test('a table is read row by row, from a PDF and from a tilted picture', async () => {
  const page = await openScan();
  const tilted = `<div style="rotate: 2deg">${TABLE}</div>`;
  for (const file of [await pdf(page, TABLE), await picture(page, tilted)]) {
    await chooseFile(page, 'Document', file);
    assert.deepEqual(await namesOf(candidate(page)), TABLE_ROWS);
    await button(page, 'Back').click();
  }
});

test('an incomplete or out-of-range candidate stays unticked until it is put right', async () => {
  const page = await openScan();
  await chooseFile(page, 'Document', textFile('9:00 Bottle 900 ml\n10:00 Diaper\n11:00 Bottle\nNap 12:30'));
  await sees(page, '0 of 4 ticked');
  for (const reason of [/between 0 and 500/, 'Choose the kind', 'Amount is needed', 'End time is needed']) {
    await sees(page, reason);
  }
  assert.ok(await button(page, 'Import').isDisabled());

  await candidate(page, 'Bottle, 09:00').click();
  await field(page, 'Amount').fill('90');
  await edit(page, 'Diaper');
  await radio(page, 'Dirty').click();
  await button(page, 'Import').click();
  assert.deepEqual(await namesOf(entryRows(page)), [
    'Diaper, 10:00, Dirty, Daycare',
    'Bottle, 09:00, 90 ml, Daycare',
  ]);
});

test('another report date keeps the edits, rechecks duplicates and is where the Timeline lands', async () => {
  const page = await onboard(await openPhone());
  await log(page, 'bottle', { Amount: '120', Time: '2027-05-03T10:00' });
  await button(page, 'Scan report').click();
  await chooseFile(page, 'Document', textFile('10:05 Bottle 120 ml\n11:00 Bottle 60 ml\n17:00 Diaper wet'));
  await isTicked(page, 'Bottle, 10:05', true);
  await isTicked(page, 'Diaper, 17:00', false);
  await edit(page, 'Bottle, 11:00');
  await field(page, 'Time').fill('2027-05-04T11:20');
  await button(page, 'Type, Bottle').click();
  await button(page, 'Pumping').click();

  await field(page, 'Report date').fill('2027-05-05');
  await sees(page, 'Choose today or an earlier day.');
  assert.ok(await button(page, 'Import').isDisabled());
  await field(page, 'Report date').fill('2027-05-03');
  await isTicked(page, 'Bottle, 10:05', false);
  await isTicked(page, 'Diaper, 17:00', true);

  await button(page, 'Add missing').click();
  await button(page, 'Food').click();
  await field(page, 'Food').fill('Pear');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Import').click();
  await button(page, 'Choose a day, showing Yesterday').waitFor();
  await counts(entryRows(page), 4);
  const [diaper, food, pumping] = await namesOf(entryRows(page));
  assert.deepEqual([diaper, pumping], ['Diaper, 17:00, Wet, Daycare', 'Pumping, 11:20, 60 ml, Daycare']);
  assert.match(food, /Pear, Daycare/);
});

test('a second scan of a report doubles nothing, even what was corrected, but serves a twin', async () => {
  const page = await onboard(await openPhone());
  const report = textFile('9:10 Diaper wet\n10:05 Bottle 120 ml\nNap 12:30-14:00');
  await scanAgain(page, report);
  await edit(page, 'Bottle');
  await field(page, 'Time').fill('2027-05-04T11:05');
  await button(page, 'Import').click();
  await counts(entryRows(page), 3);

  await scanAgain(page, report);
  await sees(page, 'Possible duplicate of the daycare bottle at 11:05.');
  await sees(page, '0 of 3 ticked for Mia');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await addChild(page, 'Leo');
  await scanAgain(page, report);
  await sees(page, '3 of 3 ticked for Leo');
});

test('an unreadable file gives "No entries found", and a way to add by hand', async () => {
  const page = await onboard(await openPhone());
  const buffer = Buffer.from('not what it claims to be');
  for (const file of [
    { name: 'broken.png', mimeType: 'image/png', buffer },
    { name: 'broken.pdf', mimeType: 'application/pdf', buffer },
    await picture(page, ''),
    await pdf(page, '<div style="border: 90px solid grey"></div>'),
  ]) {
    if (await button(page, 'Back').count()) await button(page, 'Back').click();
    await scanAgain(page, file);
    await sees(page, 'No entries found');
  }
  await button(page, 'Add by hand').click();
  await button(page, 'Diaper').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await tab(page, 'Timeline').click();
  assert.match((await namesOf(entryRows(page)))[0], /^Diaper.*Daycare$/);
});

test('a report past the limits is refused with its reason', async () => {
  const page = await openScan();
  for (const [file, reason] of [
    [{ name: 'huge.png', mimeType: 'image/png', buffer: Buffer.alloc(25_000_001) }, 'over 25 MB'],
    [await pdf(page, '<p style="break-after: page">Nap</p>'.repeat(11)), 'more than 10 pages'],
    [textFile('x'.repeat(50_001)), 'more than 50,000 characters'],
    [textFile('9:10 Diaper wet\n'.repeat(101)), 'more than 100 entries'],
  ]) {
    await chooseFile(page, 'Document', file);
    await sees(page, reason);
  }
});

test('the readers are fetched on first use only, and then work offline', async () => {
  const page = await openScan();
  const files = [await picture(page, TABLE), await pdf(page, TABLE)];
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  assert.equal(await page.evaluate(() => caches.match('/readers/pdf.js', { ignoreSearch: true })), undefined);

  await page.context().setOffline(true);
  await chooseFile(page, 'Document', files[0]);
  await sees(page, 'go online for the first scan');
  for (const offline of [false, true]) {
    await page.context().setOffline(offline);
    for (const file of files) {
      await chooseFile(page, 'Document', file);
      await counts(candidate(page), 3);
      await button(page, 'Back').click();
    }
    await page.reload();
    await button(page, 'Scan report').click();
  }
});

for (const colorScheme of ['light', 'dark']) {
  test(`scanning and its review are accessible in ${colorScheme}`, async () => {
    const page = await onboard(await openPhone({ colorScheme }));
    await log(page, 'bottle', { Amount: '120', Time: '2027-05-04T10:00' });
    await scanAgain(page, textFile('Nothing to report'));
    await sees(page, 'No entries found');
    await assertAccessible(page);
    await chooseFile(page, 'Document', textFile('9:00 Bottle 900 ml\n10:05 Bottle 90 ml\nNap 12:30-14:00'));
    await edit(page, 'Sleep');
    await assertAccessible(page);
  });
}
