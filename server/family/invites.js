import { randomUUID } from 'node:crypto';
import { DAY, toIso, toMs } from '../../src/rules/days.js';
import { listMembers } from '../db/records.js';
import { hashOf, randomText } from '../db/secrets.js';
import { HttpError } from '../http/errors.js';
import { LIMITS } from '../http/limits.js';
import { reviseMember } from './members.js';
import { bindAccount, findMember, requireMember, requireParent } from './membership.js';

export const createInvite = async ({ db, family, member, save, now }, wanted) => {
  requireParent(member);
  const present = (await listMembers(db, family.id)).filter(({ status }) => status !== 'removed');
  if (present.length >= LIMITS.members) {
    throw new HttpError(409, `A family has ${LIMITS.members} members and invites at most.`);
  }
  const [familyId, memberId, code] = [family.id, randomUUID(), randomText(16)];
  const expiresAt = toIso(toMs(now) + LIMITS.inviteDays * DAY);
  await save('member', {
    id: memberId,
    familyId,
    userId: null,
    ...wanted,
    status: 'invited',
    updatedAt: now,
  });
  await db
    .insertInto('invites')
    .values({ familyId, codeHash: hashOf(code), memberId, invitedBy: member.id, expiresAt })
    .execute();
  return { memberId, code };
};

export const acceptInvite = async (ledger, account, familyId, code) => {
  const { db, family, now } = ledger;
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('codeHash', '=', hashOf(code))
    .executeTakeFirst();
  const invited = invite && (await findMember(db, familyId, invite.memberId));
  if (invited?.userId === account.id) {
    return requireMember(db, { familyId, memberId: invited.id }, family);
  }
  if (invited?.status !== 'invited' || invite.expiresAt <= now) {
    throw new HttpError(403, 'This invite is wrong, used or expired. Ask a parent for a new one.');
  }
  await bindAccount(db, account.id, invited);
  return reviseMember(ledger, invited, { userId: account.id, status: 'active' });
};
