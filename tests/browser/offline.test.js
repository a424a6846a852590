import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
  button,
  counts,
  entryRows,
  field,
  log,
  onboard,
  sees,
  setUpPhones,
  snapshot,
  tab,
} from '../support/browser.js';

// A copy of the build, so that a test can publish a new version of it.
const webRoot = mkdtempSync(join(tmpdir(), 'care-web-'));
cpSync('dist', webRoot, { recursive: true });
const openPhone = setUpPhones(webRoot);
after(() => rmSync(webRoot, { recursive: true }));

const installed = async () => {
  const page = await onboard(await openPhone());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
};

test('after one visit the app opens with no network, logs at once and approves a story', async () => {
  const page = await installed();
  await page.context().setOffline(true);
  await page.reload();
  await log(page, 'bottle', { Amount: '120' });
  await sees(snapshot(page), '1 bottle, 120 ml');
  await button(page, 'Story').click();
  await button(page, 'Approve').click();
  await sees(page, 'Approved by Parent');
});

test('two tabs see and keep each other’s entries', async () => {
  const first = await onboard(await openPhone());
  const second = await first.context().newPage();
  await second.goto(first.url());
  await snapshot(second).waitFor();
  await Promise.all([button(first, 'Wet diaper').click(), button(second, 'Dirty diaper').click()]);
  for (const page of [first, second]) await sees(snapshot(page), '1 wet · 1 dirty');
});

test('on a full disk a save says so, shows nothing and keeps what was typed', async () => {
  const page = await onboard(await openPhone());
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await button(page, 'Wet diaper').click();
  await sees(page, 'could not be saved');
  await counts(snapshot(page).getByText('1 wet'), 0);
  await button(page, 'Log note').click();
  await field(page, 'Note').fill('First laugh');
  await button(page, 'Save').click();
  await sees(page, 'could not be saved');
  await page.evaluate(() => window.freeSpace());
  await button(page, 'Save').click();
  await tab(page, 'Timeline').click();
  await sees(entryRows(page), 'First laugh');
  await counts(entryRows(page), 1);
});

test('a new version is picked up, with the record as it was', async () => {
  const page = await installed();
  await button(page, 'Wet diaper').click();
  await sees(snapshot(page), '1 wet');
  const publish = (name, from, to) => {
    readdirSync(webRoot)
      .filter((file) => file.startsWith(`${name}.`))
      .forEach((file) => rmSync(join(webRoot, file)));
    writeFileSync(join(webRoot, name), readFileSync(join(webRoot, name), 'utf8').replace(from, to));
  };
  publish('index.html', '<title>', '<title>Next ');
  publish('sw.js', /"index.html",revision:"/, '$&next');
  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.updated = true)),
  );
  await page.reload();
  await page.waitForFunction(() => window.updated);
  await page.reload();
  assert.match(await page.title(), /^Next /);
  await sees(snapshot(page), '1 wet');
});
