import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { scratchFolder } from '../support/databases.js';
import { request, sample, serverWithFamily, signUp, upsert } from '../support/protocol.js';

const MB = 1024 * 1024;

test('malformed and oversized requests get a 4xx with a message', async (t) => {
  const { path, owner, mia, entry } = await serverWithFamily(t);
  await owner.push(upsert('photo', sample('photo', { childId: mia.id, remoteKey: 'key' })));
  const cases = [
    [400, 'POST', '/auth/session', { credential: 'short' }],
    [400, 'POST', '/auth/session'],
    [413, 'POST', '/auth/session', { credential: 'x'.repeat(MB) }],
    [400, 'POST', '/families', { id: '../x' }],
    [400, 'POST', `${path}/invites`, { role: 'boss', displayName: 'Sam', childIds: [] }],
    [400, 'POST', `${path}/members/accept`, { code: 5 }],
    [400, 'PATCH', `${path}/members/someone`, {}],
    [400, 'DELETE', `${path}/members/a%00b`],
    [400, 'DELETE', '/families/a%00b'],
    [400, 'GET', '/photos/a%00b'],
    [400, 'POST', '/sync/push', '{"items": ['],
    [400, 'POST', '/sync/push', '{"items": [], "__proto__": {}}'],
    [400, 'POST', '/sync/push', { items: {} }],
    [400, 'POST', '/sync/push', { items: Array(501).fill(upsert('entry', entry(owner))) }],
    [413, 'POST', '/sync/push', { items: ['x'.repeat(8 * MB)] }],
    [415, 'POST', '/sync/push', Buffer.from('{}')],
    [400, 'GET', '/sync/pull?since=yesterday'],
    [400, 'GET', '/sync/pull?since=1&since=2'],
    [400, 'PUT', '/photos/key', Buffer.alloc(0)],
    [415, 'PUT', '/photos/key', { bytes: 1 }],
    [413, 'PUT', '/photos/key', Buffer.alloc(10 * MB + 1)],
    [404, 'GET', '/nothing'],
  ];
  for (const [expected, ...call] of cases) {
    const { status, body } = await owner.call(...call);
    assert.equal(status, expected, `${call[0]} ${call[1]}`);
    assert.ok(body.message);
  }
  assert.equal((await owner.call('PUT', '/photos/key', Buffer.alloc(10 * MB))).status, 200);
});

test('too frequent requests get 429 and a time to wait', async (t) => {
  const limits = { requestsPerMinute: 20, signInsPerMinute: 2, joinsPerMinute: 2 };
  const { server, path, owner } = await serverWithFamily(t, { limits });
  const guesser = await signUp(server);
  const lastOf = async (times, ...call) => {
    for (let i = 1; i < times; i += 1) await guesser.call(...call);
    return guesser.call(...call);
  };
  assert.equal((await lastOf(1, 'POST', '/auth/session', { credential: owner.credential })).status, 429);
  assert.equal((await lastOf(3, 'POST', `${path}/members/accept`, { code: 'guess' })).status, 429);
  assert.equal((await owner.call('GET', '/sync/pull')).status, 200);
  const { status, headers } = await lastOf(20, 'GET', '/sync/pull');
  assert.equal(status, 429);
  assert.ok(headers['retry-after'] > 0);
});

test('a page on another origin can call the API and read its refusals', async (t) => {
  const { server } = await serverWithFamily(t);
  const { status, headers } = await request(server, 'OPTIONS', '/sync/push');
  assert.equal(status, 204);
  assert.match(headers['access-control-allow-headers'], /authorization/);
  assert.equal((await request(server, 'GET', '/sync/pull')).headers['access-control-allow-origin'], '*');
});

test('the browser app is served beside the API', async (t) => {
  const webRoot = scratchFolder();
  mkdirSync(join(webRoot, '_expo'));
  const files = {
    'index.html': '<html>',
    '_expo/app.js': 'app',
    '_expo/app.js.br': brotliCompressSync('app'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
  const { server } = await serverWithFamily(t, { webRoot });
  const get = (url) => request(server, 'GET', url, { headers: { 'accept-encoding': 'gzip, br' } });
  for (const { body, headers } of [await get('/'), await get('/join?family=a&code=b')]) {
    assert.deepEqual([String(body), headers['cache-control']], ['<html>', 'no-cache']);
    assert.match(headers['content-security-policy'], /default-src 'self'/);
  }
  const { headers } = await get('/_expo/app.js');
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['cache-control'], /immutable/);
  const missing = await get('/_expo/gone.js');
  assert.deepEqual([missing.status, missing.headers['cache-control']], [404, 'no-cache']);
});
