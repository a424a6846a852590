import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { buildServer } from '../../server/buildServer.js';
import { checkChange } from '../../src/rules/changes.js';
import { newDatabase, scratchFolder } from '../support/databases.js';
import { PUSHED, newFamily, signUp, spawnServer, upsert } from '../support/protocol.js';

test('killing the server mid-push loses nothing that it acknowledged, and keeps no half push', async (t) => {
  const database = await newDatabase();
  const first = await spawnServer(database);
  t.after(first.kill);
  const { owner, entry } = await newFamily(first.address);
  const acknowledged = [];
  const pushUntilKilled = async () => {
    for (;;) {
      acknowledged.push(
        ...(await owner.push(...Array.from({ length: 100 }, () => upsert('entry', entry(owner))))),
      );
      if (acknowledged.length >= 500) first.kill();
    }
  };
  await Promise.allSettled([pushUntilKilled(), pushUntilKilled(), pushUntilKilled()]);
  await first.kill();

  const second = await spawnServer(database);
  t.after(second.kill);
  owner.target = second.address;
  const entries = (await owner.pullAll()).changes.filter(({ entity }) => entity === 'entry');
  const kept = new Set(entries.map(({ recordId }) => recordId));
  assert.ok(acknowledged.length >= 500 && acknowledged.every(({ recordId }) => kept.has(recordId)));
  assert.equal(kept.size % 100, 0);
});

test('a restored server says so, even after its numbers have caught up', async (t) => {
  const database = await newDatabase();
  const open = async (which) => {
    const server = await buildServer({ database: which });
    t.after(() => server.close());
    return server;
  };
  const { owner, entry } = await newFamily(await open(database));
  const old = await owner.pull();
  await owner.target.close();
  const backup = await newDatabase(database);

  owner.target = await open(database);
  const { receipt } = (await owner.call('POST', '/sync/push', { items: [upsert('entry', entry(owner))] }))
    .body;
  const { cursor } = await owner.pull(old.cursor);

  owner.target = await open(backup);
  assert.equal((await owner.pull(cursor)).restart, 'restored');
  await owner.push(upsert('entry', entry(owner)), upsert('entry', entry(owner)));
  const page = await owner.pull(cursor);
  assert.deepEqual([page.restart, page.changes.length], ['restored', old.changes.length + 2]);
  assert.equal((await owner.pull(old.cursor)).restart, null);
  assert.equal((await owner.pull(`${old.cursor}&receipt=${receipt}`)).restart, 'restored');
});

test('a database of release 0.1 opens whole', async (t) => {
  const file = join(scratchFolder(), 'family.sqlite');
  copyFileSync(new URL('../fixtures/server-0.1.sqlite', import.meta.url), file);
  const server = await buildServer({ database: { file } });
  t.after(() => server.close());
  const [owner, sitter, removed] = await Promise.all(
    ['owner', 'sitter', 'removed'].map((name) => signUp(server, name.padEnd(32, '.'))),
  );
  const { changes } = await owner.pullAll();
  changes.forEach(checkChange);
  assert.equal(changes.length, 16);
  assert.deepEqual(new Set(changes.map(({ entity }) => entity)), new Set(['family', 'member', ...PUSHED]));
  assert.equal(changes.filter(({ op }) => op === 'delete').length, 2);
  assert.equal(String((await sitter.call('GET', '/photos/photo')).body), 'sealed bytes');
  assert.equal((await removed.pull()).purge, true);
});
