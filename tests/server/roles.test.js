import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  PUSHED,
  at,
  newFamily,
  remove,
  request,
  sample,
  serverWithFamily,
  signUp,
  upsert,
} from '../support/protocol.js';

const SEALED = Buffer.from([1, 2, 3, 0, 255]);
const statuses = (results) => results.map(({ status }) => status);

const oneOfEach = (childId, authorId) => {
  const visit = sample('visit', { childId });
  const own = {
    child: { id: childId, updatedAt: at(1) },
    visit,
    visitPack: { visitId: visit.id },
    entry: { childId, authorId },
  };
  return PUSHED.map((entity) => upsert(entity, sample(entity, own[entity] ?? { childId })));
};

const EXPECTED = {
  parent: { adds: PUSHED, reads: PUSHED, changesOthers: true },
  relative: { adds: ['photo'], reads: ['child', 'entry', 'photo', 'story'] },
  caregiver: { adds: ['entry'], reads: ['child', 'entry', 'photo', 'story'] },
};

for (const [role, { adds, reads, changesOthers }] of Object.entries(EXPECTED)) {
  test(`what a ${role} reads, adds, edits and deletes, for every entity`, async (t) => {
    const { owner, mia, leo, add } = await serverWithFamily(t);
    const user = await add(role, [mia.id]);
    const [seen, unseen] = [mia, leo].map(({ id }) => oneOfEach(id, owner.member.id));
    await owner.push(...seen, ...unseen);

    const pulled = new Set((await user.pullAll()).changes.map(({ recordId }) => recordId));
    for (const { entity, recordId } of seen)
      assert.equal(pulled.has(recordId), reads.includes(entity), entity);
    for (const { entity, recordId } of unseen) assert.equal(pulled.has(recordId), role === 'parent', entity);

    const added = await user.push(
      ...oneOfEach('new-child', user.member.id).slice(0, 1),
      ...oneOfEach(mia.id, user.member.id).slice(1),
    );
    assert.deepEqual(
      PUSHED.filter((_, i) => added[i].status === 'saved'),
      adds,
    );

    for (const { entity, recordId, record } of [...seen, ...unseen].reverse()) {
      const results = await user.push(
        upsert(entity, { ...record, updatedAt: at(5) }),
        remove(entity, recordId, at(6)),
      );
      for (const { status, current } of results) {
        assert.equal(status, changesOthers ? 'saved' : 'refused', entity);
        if (!changesOthers) assert.equal(Boolean(current), pulled.has(recordId), entity);
      }
    }
  });
}

test('each role adds only its own types, in its own name, for its own children', async (t) => {
  const { owner, mia, leo, add, entry } = await serverWithFamily(t);
  const [sitter, gran] = [await add('caregiver', [mia.id]), await add('relative')];
  const note = { type: 'note', data: { text: 'Hello' } };
  const tries = [
    [sitter, entry(sitter), 'saved'],
    [sitter, entry(sitter, note), 'refused'],
    [sitter, entry(sitter, { childId: leo.id }), 'refused'],
    [sitter, entry(owner), 'refused'],
    [gran, entry(gran, { ...note, childId: leo.id }), 'saved'],
    [gran, entry(gran), 'refused'],
    [owner, entry(sitter), 'saved'],
  ];
  for (const [user, record, expected] of tries) {
    assert.deepEqual(statuses(await user.push(upsert('entry', record))), [expected]);
    if (expected === 'saved')
      assert.deepEqual(statuses(await user.push(remove('entry', record.id, at(1)))), ['saved']);
  }
});

test('a caregiver may end anyone’s sleep, and change nothing else of it', async (t) => {
  const { owner, add, entry } = await serverWithFamily(t);
  const sitter = await add('caregiver');
  const sleep = entry(owner, { type: 'sleep', data: {} });
  await owner.push(upsert('entry', sleep));
  const results = await sitter.push(
    upsert('entry', { ...sleep, endAt: at(40), updatedAt: at(40) }),
    upsert('entry', { ...sleep, startAt: at(1), endAt: at(40), updatedAt: at(41) }),
    upsert('entry', { ...sleep, authorId: sitter.member.id, updatedAt: at(42) }),
    remove('entry', sleep.id, at(43)),
  );
  assert.deepEqual(statuses(results), ['saved', 'refused', 'refused', 'refused']);
});

test('every route, for every kind of caller', async (t) => {
  const { server, path, owner, mia, add } = await serverWithFamily(t);
  const photo = sample('photo', { childId: mia.id, remoteKey: 'key-1' });
  await owner.push(upsert('photo', photo));
  await owner.call('PUT', '/photos/key-1', SEALED);
  const removed = await add('parent');
  await owner.call('DELETE', `${path}/members/${removed.member.id}`);

  const callers = {
    nobody: [
      { call: (method, url, body) => request(server, method, url, { token: 'wrong', body }) },
      Array(10).fill(401),
    ],
    stranger: [await signUp(server), Array(10).fill(403)],
    removed: [await signUp(server, removed.credential), Array(10).fill(403)],
    neighbour: [(await newFamily(server)).owner, [200, 200, 200, 404, 404, 403, 403, 403, 403, 403]],
    caregiver: [await add('caregiver'), [200, 200, 200, 200, 403, 403, 403, 403, 403, 403]],
    relative: [await add('relative'), [200, 200, 200, 200, 403, 403, 403, 403, 403, 403]],
    parent: [await add('parent'), [200, 200, 200, 200, 200, 200, 200, 200, 200, 403]],
    owner: [owner, Array(10).fill(200)],
  };
  for (const [name, [user, expected]] of Object.entries(callers)) {
    const target = `${path}/members/${(await add('relative')).member.id}`;
    const routes = [
      ['GET', '/membership'],
      ['GET', '/sync/pull'],
      ['POST', '/sync/push', { items: [] }],
      ['GET', '/photos/key-1'],
      ['PUT', '/photos/key-1', SEALED],
      ['GET', `${path}/last-synced`],
      ['POST', `${path}/invites`, { role: 'parent', displayName: 'Sam', childIds: [] }],
      ['PATCH', target, { role: 'caregiver' }],
      ['DELETE', target],
      ['DELETE', path],
    ];
    for (const [index, route] of routes.entries()) {
      const { status, body } = await user.call(...route);
      assert.equal(status, expected[index], `${name}: ${route[0]} ${route[1]}`);
      assert.equal(body.purge, name === 'removed' ? true : undefined);
    }
  }
});

test('another family’s ids reach nothing', async (t) => {
  const { server, owner, mia, entry, founding } = await serverWithFamily(t);
  const bottle = entry(owner);
  await owner.push(upsert('entry', bottle));
  const before = await owner.pullAll();
  const other = await newFamily(server);
  const results = await other.owner.push(
    upsert('entry', { ...bottle, updatedAt: at(1) }),
    upsert('entry', { ...bottle, childId: other.mia.id }),
    remove('child', mia.id, at(2)),
  );
  assert.deepEqual(statuses(results), ['refused', 'saved', 'saved']);
  assert.equal(results[0].current, undefined);
  assert.equal((await other.owner.call('DELETE', `${other.path}/members/${owner.member.id}`)).status, 404);
  assert.equal((await (await signUp(server)).call('POST', '/families', founding)).status, 403);
  assert.deepEqual(await owner.pullAll(), before);
});

test('photo bytes follow their record', async (t) => {
  const { server, owner, mia, leo, add } = await serverWithFamily(t);
  const gran = await add('relative', [mia.id]);
  const photo = (childId, remoteKey) => sample('photo', { childId, remoteKey });
  const [hidden, own] = [photo(leo.id, 'hidden'), photo(mia.id, 'own')];
  await owner.push(upsert('photo', hidden));
  await owner.call('PUT', '/photos/hidden', SEALED);
  assert.deepEqual(
    statuses(await gran.push(upsert('photo', own), upsert('photo', photo(mia.id, 'hidden')))),
    ['saved', 'refused'],
  );
  assert.equal((await gran.call('GET', '/photos/hidden')).status, 403);
  assert.equal((await gran.call('GET', '/photos/own')).status, 404);
  assert.equal((await gran.call('PUT', '/photos/own', SEALED)).status, 200);
  assert.deepEqual((await owner.call('GET', '/photos/own')).body, SEALED);
  await gran.push(remove('photo', own.id, at(1)));
  await owner.push(remove('child', leo.id, at(1)));
  assert.deepEqual(await server.db.selectFrom('photos').selectAll().execute(), []);
});
