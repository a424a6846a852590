// Speaks the sync protocol directly, with records as the data model defines them.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { buildServer } from '../../server/buildServer.js';
import { newDatabase } from './databases.js';

const START = '2027-05-04T08:00:00.000Z';
export const at = (minutes) => new Date(Date.parse(START) + minutes * 60_000).toISOString();

const FIELDS = {
  child: { name: 'Mia', birthDate: '2026-06-01', visibleTrackers: ['bottle'], archived: false },
  entry: { type: 'bottle', startAt: START, data: { amountMl: 120, contents: 'formula' }, source: 'home' },
  photo: { localPath: 'sealed', cipherKeyRef: 'photoKey', takenAt: START },
  story: {
    kind: 'today',
    date: '2027-05-04',
    text: 'A calm day.',
    status: 'approved',
    approvedBy: 'someone',
    approvedAt: START,
  },
  milestone: { templateKey: 'smiles', ageBandMonths: 2, note: '' },
  goal: { title: 'Rolls over', status: 'active', evidenceIds: [] },
  visit: { kind: 'pediatric', at: START, provider: 'Dr Lee', notes: '' },
  visitPack: { observationEntryIds: [], questions: [{ text: 'Naps?', answered: false }] },
  scanImport: { sourceKind: 'photo', rawText: 'Nap 12:30-14:00', candidates: [], importedAt: START },
};
export const PUSHED = Object.keys(FIELDS);

export const sample = (entity, fields) => ({
  id: randomUUID(),
  updatedAt: START,
  ...FIELDS[entity],
  ...fields,
});
export const upsert = (entity, record) => ({ entity, recordId: record.id, op: 'upsert', record });
export const remove = (entity, id, updatedAt) => ({
  entity,
  recordId: id,
  op: 'delete',
  record: { id, updatedAt },
});

/** `target` is a built server, or the address of a running one. Gives `{ status, body, headers }`. */
export const request = async (target, method, url, { token, body, headers: more } = {}) => {
  const bytes = Buffer.isBuffer(body);
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body !== undefined && { 'content-type': bytes ? 'application/octet-stream' : 'application/json' }),
    ...more,
  };
  const payload = bytes || typeof body === 'string' ? body : JSON.stringify(body);
  const read = (status, replyHeaders, raw) => ({
    status,
    headers: replyHeaders,
    body: replyHeaders['content-type']?.includes('json') ? JSON.parse(raw) : raw,
  });
  if (typeof target !== 'string') {
    const reply = await target.inject({ method, url, headers, payload });
    return read(reply.statusCode, reply.headers, reply.rawPayload);
  }
  const reply = await fetch(target + url, { method, headers, body: payload });
  return read(reply.status, Object.fromEntries(reply.headers), Buffer.from(await reply.arrayBuffer()));
};

export const signUp = async (target, credential = randomUUID()) => {
  const { token, userId } = (await request(target, 'POST', '/auth/session', { body: { credential } })).body;
  const user = { target, credential, token, userId };
  user.call = (method, url, body) => request(user.target, method, url, { token, body });
  user.push = async (...items) => (await user.call('POST', '/sync/push', { items })).body.results;
  user.pull = async (since = '') => (await user.call('GET', `/sync/pull?since=${since}`)).body;
  user.pullAll = async (since) => {
    let page = await user.pull(since);
    const changes = [...page.changes];
    while (page.more) {
      page = await user.pull(page.cursor);
      changes.push(...page.changes);
    }
    return { changes, cursor: page.cursor };
  };
  return user;
};

/** An owner with two children. `add(role, childIds)` invites a member, who joins. */
export const newFamily = async (target) => {
  const [owner, id] = [await signUp(target), randomUUID()];
  const founding = { id, name: 'The Parks', memberId: randomUUID(), displayName: 'Ana' };
  owner.member = (await owner.call('POST', '/families', founding)).body.member;
  const [mia, leo] = [sample('child'), sample('child', { name: 'Leo' })];
  await owner.push(upsert('child', mia), upsert('child', leo));
  const path = `/families/${id}`;
  const invite = async (role, childIds = [], by = owner) =>
    (await by.call('POST', `${path}/invites`, { role, displayName: role, childIds })).body;
  const add = async (role, childIds) => {
    const [{ code }, user] = [await invite(role, childIds), await signUp(target)];
    user.member = (await user.call('POST', `${path}/members/accept`, { code })).body.member;
    return user;
  };
  const entry = (by, fields) => sample('entry', { childId: mia.id, authorId: by.member.id, ...fields });
  return { id, path, founding, owner, mia, leo, invite, add, entry };
};

/** A server on a new database that lasts as long as the test, with one family. */
export const serverWithFamily = async (t, options) => {
  const server = await buildServer({ database: await newDatabase(), ...options });
  t.after(() => server.close());
  return { server, ...(await newFamily(server)) };
};

/** The real program in a process of its own, on a free port. Gives `{ address, pid, kill }`. */
export const spawnServer = async ({ folder = '', url = '' }, ...flags) => {
  const main = fileURLToPath(new URL('../../server/main.js', import.meta.url));
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: folder, DATABASE_URL: url };
  const child = spawn(process.execPath, [main, ...flags], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
  const kill = () => {
    child.kill('SIGKILL');
    return exited;
  };
  return { address: /http\S+/.exec(line)[0], pid: child.pid, kill };
};
