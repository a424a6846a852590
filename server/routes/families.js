import * as v from 'valibot';
import { familyNameShape, idShape, ids, nameShape, roleShape } from '../../src/rules/records.js';
import { createFamily, eraseFamily } from '../family/families.js';
import { acceptInvite, createInvite } from '../family/invites.js';
import { changeMember, lastSyncTimes, removeMember } from '../family/members.js';
import { readAsMember, writeAsMember, writeToFamily } from '../family/membership.js';
import { checked } from '../http/input.js';

const FAMILY = v.object({ id: idShape, name: familyNameShape, memberId: idShape, displayName: nameShape });
const INVITE = v.object({ role: roleShape, displayName: nameShape, childIds: v.optional(ids, []) });
const ACCEPT = v.object({ code: v.pipe(v.string(), v.maxLength(200)) });
const CHANGE = v.pipe(
  v.object({ role: v.optional(roleShape), childIds: v.optional(ids) }),
  v.check(({ role, childIds }) => Boolean(role || childIds), 'Send a role, childIds or both.'),
);

export const familyRoutes = async (api) => {
  api.get('/membership', async (request) => ({ member: (await readAsMember(request)).member }));

  api.post('/families', async (request) => {
    const wanted = checked(FAMILY, request.body);
    const create = (ledger) => createFamily(ledger, request.account, wanted);
    return { member: await writeToFamily(request, wanted.id, create) };
  });

  api.delete('/families/:familyId', async (request) => {
    await writeAsMember(request, eraseFamily);
    return {};
  });

  api.post('/families/:familyId/invites', (request) =>
    writeAsMember(request, (ledger) => createInvite(ledger, checked(INVITE, request.body))),
  );

  api.post('/families/:familyId/members/accept', { onRequest: api.limitJoins }, async (request) => {
    const [{ familyId }, { code }] = [request.params, checked(ACCEPT, request.body)];
    const accept = (ledger) => acceptInvite(ledger, request.account, familyId, code);
    return { member: await writeToFamily(request, familyId, accept) };
  });

  api.patch('/families/:familyId/members/:memberId', async (request) => {
    const change = (ledger) => changeMember(ledger, request.params.memberId, checked(CHANGE, request.body));
    return { member: await writeAsMember(request, change) };
  });

  api.delete('/families/:familyId/members/:memberId', async (request) => {
    await writeAsMember(request, (ledger) => removeMember(ledger, request.params.memberId));
    return {};
  });

  api.get('/families/:familyId/last-synced', async (request) => ({
    lastSynced: await lastSyncTimes(await readAsMember(request)),
  }));
};
