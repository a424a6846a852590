import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newFamily, serverWithFamily, signUp } from '../support/protocol.js';

const WEEK = 7 * 86_400_000;
const accept = (user, path, code) => user.call('POST', `${path}/members/accept`, { code });

test('a credential opens one account, and no secret is stored as it is', async (t) => {
  const { server, owner, invite } = await serverWithFamily(t);
  const { code } = await invite('relative');
  assert.equal((await signUp(server, owner.credential)).userId, owner.userId);
  const tables = ['accounts', 'sessions', 'invites', 'records'];
  const stored = JSON.stringify(
    await Promise.all(tables.map((name) => server.db.selectFrom(name).selectAll().execute())),
  );
  for (const secret of [owner.credential, owner.token, code]) assert.ok(!stored.includes(secret));
});

test('founding is safe to repeat, and an account is in one family at a time', async (t) => {
  const { server, owner, founding } = await serverWithFamily(t);
  assert.deepEqual((await owner.call('POST', '/families', founding)).body.member, owner.member);
  assert.equal((await owner.call('POST', '/families', { ...founding, id: 'second' })).status, 409);
  const other = await newFamily(server);
  const { code } = await other.invite('parent');
  assert.equal((await accept(owner, other.path, code)).status, 409);
  assert.equal((await accept(await signUp(server), other.path, code)).status, 200);
});

test('a code is good once, for seven days, in its own family', async (t) => {
  let now = Date.parse('2027-05-04');
  const { server, path, invite } = await serverWithFamily(t, { clock: () => now });
  const [first, second] = [await invite('caregiver'), await invite('caregiver')];
  const users = [await signUp(server), await signUp(server)];
  now += WEEK - 1;
  const raced = await Promise.all(users.map((user) => accept(user, path, first.code)));
  assert.deepEqual(raced.map(({ status }) => status).sort(), [200, 403]);
  const [winner, loser] = raced[0].status === 200 ? users : users.reverse();

  const refusals = [
    await accept(loser, path, 'wrong'),
    await accept(loser, (await newFamily(server)).path, second.code),
    await accept(loser, '/families/none', second.code),
  ];
  now += 1;
  refusals.push(await accept(loser, path, second.code));
  for (const { status, body } of refusals) assert.deepEqual([status, body.purge], [403, undefined]);
  assert.equal((await accept(winner, path, first.code)).body.member.id, first.memberId);
});

test('invites lapse when their maker is removed or is no longer a parent', async (t) => {
  const { server, path, owner, invite, add } = await serverWithFamily(t);
  for (const [method, body] of [['DELETE'], ['PATCH', { role: 'relative' }]]) {
    const parent = await add('parent');
    const { code } = await invite('parent', [], parent);
    await owner.call(method, `${path}/members/${parent.member.id}`, body);
    assert.equal((await accept(await signUp(server), path, code)).status, 403);
  }
});

test('nobody changes or removes the owner', async (t) => {
  const { path, owner, add } = await serverWithFamily(t);
  const row = `${path}/members/${owner.member.id}`;
  for (const user of [owner, await add('parent')]) {
    assert.equal((await user.call('PATCH', row, { role: 'relative' })).status, 403);
    assert.equal((await user.call('DELETE', row)).status, 403);
  }
});

test('a member who leaves is told to purge, and comes back only by a new invite', async (t) => {
  const { server, path, invite } = await serverWithFamily(t);
  const [user, { code, memberId }] = [await signUp(server), await invite('caregiver')];
  await accept(user, path, code);
  assert.equal((await user.call('DELETE', `${path}/members/${memberId}`)).status, 200);
  assert.equal((await user.pull()).purge, true);
  assert.equal((await accept(user, path, code)).status, 403);
  assert.equal((await accept(user, path, (await invite('relative')).code)).status, 200);
  assert.ok((await user.pull()).changes.length);
});

test('erasing a family leaves no contents, and every member is told to purge', async (t) => {
  const { server, path, owner, add, founding } = await serverWithFamily(t);
  const sitter = await add('caregiver');
  await owner.call('DELETE', path);
  for (const { credential } of [owner, sitter])
    assert.equal((await (await signUp(server, credential)).pull()).purge, true);
  assert.equal((await owner.call('POST', '/families', founding)).body.purge, true);
  assert.deepEqual(await server.db.selectFrom('records').selectAll().execute(), []);
});

test('parents see when each member last synced', async (t) => {
  const now = '2027-05-04T08:00:00.000Z';
  const { path, owner, add } = await serverWithFamily(t, { clock: () => Date.parse(now) });
  const sitter = await add('caregiver');
  await sitter.pull();
  const { lastSynced } = (await owner.call('GET', `${path}/last-synced`)).body;
  assert.deepEqual(lastSynced, { [owner.member.id]: null, [sitter.member.id]: now });
});
