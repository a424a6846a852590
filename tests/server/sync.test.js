import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { at, remove, sample, serverWithFamily, upsert } from '../support/protocol.js';

const statuses = (results) => results.map(({ status }) => status);
const idsOf = (changes) => changes.map(({ recordId }) => recordId);

test('the later version wins, the server wins a tie, and a repeat changes nothing', async (t) => {
  const { owner, entry } = await serverWithFamily(t);
  const bottle = entry(owner, { updatedAt: at(5) });
  const version = (amountMl, updatedAt) => upsert('entry', { ...bottle, data: { amountMl }, updatedAt });
  await owner.push(upsert('entry', bottle));
  const { cursor } = await owner.pull();
  const results = await owner.push(
    upsert('entry', bottle),
    version(10, at(5)),
    version(20, '2027-05-04T10:04:00+02:00'),
  );
  assert.deepEqual(statuses(results), ['stale', 'stale', 'stale']);
  assert.equal(results[1].current.record.data.amountMl, 120);
  assert.deepEqual(await owner.pull(cursor), { changes: [], cursor, more: false, restart: null });
  assert.deepEqual(statuses(await owner.push(version(30, at(6)))), ['saved']);
});

test('an old entry pushed late reaches a phone that has pulled since', async (t) => {
  const { owner, entry } = await serverWithFamily(t);
  await owner.push(upsert('entry', entry(owner, { updatedAt: at(180) })));
  const [{ cursor }, early] = [await owner.pull(), entry(owner)];
  await owner.push(upsert('entry', early));
  assert.deepEqual(idsOf((await owner.pull(cursor)).changes), [early.id]);
});

test('a bad item is refused alone, with a reason', async (t) => {
  const { owner, mia, leo, entry } = await serverWithFamily(t);
  const bottle = entry(owner);
  await owner.push(upsert('entry', bottle));
  const bad = [
    upsert('entry', entry(owner, { data: { amountMl: 900 } })),
    upsert('entry', entry(owner, { childId: 'unknown' })),
    upsert('entry', entry(owner, { updatedAt: 'soon' })),
    upsert('entry', entry(owner, { extra: JSON.parse('['.repeat(50) + ']'.repeat(50)) })),
    upsert('entry', { ...bottle, childId: leo.id, updatedAt: at(1) }),
    upsert('entry', { ...bottle, type: 'pumping', updatedAt: at(1) }),
    upsert('story', sample('story', { childId: mia.id, status: 'draft' })),
    upsert('visitPack', sample('visitPack', { visitId: 'unknown' })),
    upsert('child', { ...mia, deleted: 'no', updatedAt: at(1) }),
    upsert('member', { ...owner.member, updatedAt: at(1) }),
    upsert('constructor', bottle),
    { ...upsert('entry', bottle), recordId: 'other' },
    { ...upsert('entry', bottle), op: 'merge' },
    { ...upsert('entry', bottle), record: null },
    { ...upsert('entry', bottle), recordId: 'a\u0000b' },
    null,
  ];
  const results = await owner.push(
    ...bad,
    upsert(
      'entry',
      entry(owner, { startAt: '2099-01-01T00:00:00Z', data: { amountMl: 5, note: 'a\u0000\ud800' } }),
    ),
  );
  assert.deepEqual(statuses(results), [...bad.map(() => 'refused'), 'saved']);
  assert.ok(results.slice(0, -1).every(({ reason }) => reason));
});

test('a tombstone keeps child, type and author only, and a later version undoes it', async (t) => {
  const { owner, mia, add, entry } = await serverWithFamily(t);
  const sitter = await add('caregiver', [mia.id]);
  const bottle = entry(sitter);
  await sitter.push(upsert('entry', bottle), remove('entry', bottle.id, at(1)));
  const { op, record } = (await sitter.pull()).changes.at(-1);
  assert.equal(op, 'delete');
  assert.deepEqual(record, {
    id: bottle.id,
    childId: mia.id,
    type: 'bottle',
    authorId: sitter.member.id,
    updatedAt: at(1),
    deleted: true,
  });
  const again = [
    upsert('entry', bottle),
    upsert('entry', { ...bottle, updatedAt: at(2) }),
    remove('entry', 'unknown', at(2)),
  ];
  assert.deepEqual(statuses(await sitter.push(...again)), ['stale', 'saved', 'saved']);
  assert.deepEqual(statuses(await owner.push(remove('goal', 'unknown', at(2)))), ['saved']);
});

test('deleting a child is final, whatever the times say, and erases all that is theirs', async (t) => {
  const { server, owner, mia, leo, add, entry } = await serverWithFamily(t);
  const sitter = await add('caregiver', [mia.id]);
  const [bottle, visit] = [entry(owner), sample('visit', { childId: mia.id })];
  const pack = sample('visitPack', { visitId: visit.id });
  const theirs = [upsert('entry', bottle), upsert('visit', visit), upsert('visitPack', pack)];
  await owner.push(...theirs, upsert('entry', entry(owner, { childId: leo.id })));
  assert.deepEqual(statuses(await owner.push(remove('child', mia.id, at(-999)))), ['saved']);
  const late = await owner.push(upsert('child', { ...mia, updatedAt: at(999) }), ...theirs);
  assert.deepEqual(new Set(statuses(late)), new Set(['refused']));
  const left = await server.db.selectFrom('records').select('id').where('childId', '=', mia.id).execute();
  assert.deepEqual(left, [{ id: mia.id }]);
  const seen = (await sitter.pull()).changes.filter(
    ({ entity }) => entity !== 'member' && entity !== 'family',
  );
  assert.deepEqual(
    seen.map(({ recordId, op }) => [recordId, op]),
    [[mia.id, 'delete']],
  );
});

test('a change of access restarts the pull', async (t) => {
  const { path, owner, mia, leo, add } = await serverWithFamily(t);
  const sitter = await add('caregiver', [mia.id]);
  const { cursor } = await sitter.pull();
  await owner.call('PATCH', `${path}/members/${sitter.member.id}`, { childIds: [leo.id] });
  const page = await sitter.pull(cursor);
  assert.equal(page.restart, 'access');
  assert.deepEqual(idsOf(page.changes.filter(({ entity }) => entity === 'child')), [leo.id]);
  assert.equal((await sitter.pull(page.cursor)).restart, null);
});

test('pages are bounded by count and by size', async (t) => {
  const { owner, mia, entry } = await serverWithFamily(t);
  const many = (length, make) => Array.from({ length }, make);
  const { cursor } = await owner.pull();
  await owner.push(
    ...many(60, () =>
      upsert('scanImport', sample('scanImport', { childId: mia.id, rawText: 'x'.repeat(50_000) })),
    ),
  );
  for (let i = 0; i < 3; i += 1) await owner.push(...many(400, () => upsert('entry', entry(owner))));
  const first = await owner.pull(cursor);
  assert.ok(first.more && first.changes.length < 60);
  assert.equal((await owner.pull(first.cursor)).changes.length, 1000);
  assert.equal(new Set(idsOf((await owner.pullAll(cursor)).changes)).size, 1260);
});

test('pushes made at once skip no change', async (t) => {
  const { owner, add, entry } = await serverWithFamily(t);
  const writers = [owner, await add('parent'), await add('caregiver'), await add('caregiver')];
  const [sent, seen] = [new Set(), new Set()];
  let { cursor } = await owner.pull();
  let writing = true;
  const pushes = Promise.all(
    writers.map(async (writer, index) => {
      for (let i = 0; i < 15; i += 1) {
        const items = Array.from({ length: 1 + ((i * 7 + index) % 12) }, () =>
          upsert('entry', entry(writer)),
        );
        idsOf(await writer.push(...items)).forEach((id) => sent.add(id));
      }
    }),
  ).finally(() => (writing = false));
  for (let last = false; !last;) {
    last = !writing;
    const page = await owner.pullAll(cursor);
    idsOf(page.changes).forEach((id) => seen.add(id));
    cursor = page.cursor;
    await setImmediate();
  }
  await pushes;
  assert.deepEqual(seen, sent);
});
