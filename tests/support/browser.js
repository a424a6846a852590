// Browser tests drive the production build as a parent would, on a phone-sized page.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, afterEach, before } from 'node:test';
import { launchChromium } from '../../scripts/chromium.js';
import { startSite } from './site.js';

export const NOW = '2027-05-04T15:00:00Z';
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB', timezoneId: 'UTC' };

/**
 * Call once in a test file. Gives `openPhone(options)`, which opens the app in a fresh profile whose
 * clock runs from `now`. A test fails if a page throws or contacts another host.
 */
export const setUpPhones = (webRoot) => {
  let site, browser;
  const [contexts, faults] = [[], []];
  before(async () => ([site, browser] = await Promise.all([startSite(webRoot), launchChromium()])));
  afterEach(async () => {
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    assert.deepEqual(faults.splice(0), []);
  });
  after(() => Promise.all([browser.close(), site.stop()]));

  return async ({ now = NOW, path = '', prepare, ...options } = {}) => {
    const context = await browser.newContext({ ...PHONE, ...options });
    contexts.push(context);
    context.setDefaultTimeout(20_000);
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(site.url)) faults.push(request.url());
    });
    if (now) await context.clock.install({ time: new Date(now) });
    await prepare?.(context);
    const page = await context.newPage();
    await page.goto(new URL(path, site.url).href);
    return page;
  };
};

const byRole = (role) => (page, name) => page.getByRole(role, { name, exact: true });
export const [button, tab, radio, checkbox, toggle] = ['button', 'tab', 'radio', 'checkbox', 'switch'].map(
  byRole,
);
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
export const snapshot = (page) => page.getByRole('region', { name: 'Snapshot' });
export const entryRows = (page) => page.getByRole('list', { name: 'Entries' }).getByRole('button');

/** Waits until the text is in view in a page or a part of it. */
export const sees = (scope, text) => scope.getByText(text).filter({ visible: true }).first().waitFor();

/** Waits until a locator matches exactly that many elements. */
export const counts = async (locator, count) => {
  if (count) await locator.nth(count - 1).waitFor();
  await locator.nth(count).waitFor({ state: 'detached' });
};

export const onboard = async (page, { name = 'Mia', birthDate = '2026-11-01', dueDate, also = [] } = {}) => {
  await button(page, 'Continue').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Birth date').fill(birthDate);
  if (dueDate) await field(page, 'Due date').fill(dueDate);
  await button(page, 'Continue').click();
  for (const tracker of also) await checkbox(page, tracker).click();
  await button(page, 'Start').click();
  await snapshot(page).waitFor();
  return page;
};

export const addChild = async (page, name, birthDate = '2026-11-01') => {
  await tab(page, 'Settings').click();
  await button(page, 'Add a child').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Birth date').fill(birthDate);
  await button(page, 'Save').click();
  await tab(page, 'Today').click();
};

/** Logs from Today through the form. A value of true chooses the option of that name. */
export const log = async (page, tracker, values) => {
  await button(page, `Log ${tracker}`).click();
  for (const [name, value] of Object.entries(values)) {
    await (value === true ? radio(page, name).click() : field(page, name).fill(value));
  }
  await button(page, 'Save').click();
  await snapshot(page).waitFor();
};

export const chooseFile = async (page, buttonName, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
};

/** Every value in one of the page's databases: 'care-record', 'care-photos' or 'care-keys'. */
export const storedIn = (page, database) =>
  page.evaluate(async (name) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some((db) => db.name === name)) return {};
    const db = await done(indexedDB.open(name));
    const table = db.transaction(db.objectStoreNames[0]).objectStore(db.objectStoreNames[0]);
    const [keys, values] = await Promise.all([done(table.getAllKeys()), done(table.getAll())]);
    db.close();
    return Object.fromEntries(keys.map((key, i) => [key, values[i]]));
  }, database);

/** Fails on anything that axe rates serious or critical. */
export const assertAccessible = async (page) => {
  await page.evaluate(readFileSync('node_modules/axe-core/axe.min.js', 'utf8'));
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  assert.deepEqual(
    serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    [],
  );
};
