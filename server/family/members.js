import { manages } from '../../src/rules/roles.js';
import { nextStamp } from '../../src/rules/stamps.js';
import { HttpError } from '../http/errors.js';
import { findMember, requireParent } from './membership.js';

export const reviseMember = async ({ save, now }, member, changes) => {
  const revised = { ...member, ...changes, updatedAt: nextStamp(member, now) };
  await save('member', revised);
  return revised;
};

const targetOf = async ({ db, family }, memberId) => {
  const target = await findMember(db, family.id, memberId);
  if (!target) throw new HttpError(404, 'There is no such member.', { unknownMember: true });
  if (target.userId === family.ownerId) throw new HttpError(403, 'The owner cannot be changed or removed.');
  return target;
};

const lapseInvitesBy = async (ledger, inviter) => {
  const { db, family } = ledger;
  const invites = await db
    .selectFrom('invites')
    .select('memberId')
    .where('familyId', '=', family.id)
    .where('invitedBy', '=', inviter.id)
    .execute();
  for (const { memberId } of invites) {
    const invited = await findMember(db, family.id, memberId);
    if (invited.status === 'invited') await reviseMember(ledger, invited, { status: 'removed' });
  }
};

export const changeMember = async (ledger, memberId, changes) => {
  requireParent(ledger.member);
  const target = await targetOf(ledger, memberId);
  if (target.status === 'removed') throw new HttpError(409, 'This member has been removed.');
  const changed = await reviseMember(ledger, target, changes);
  if (!manages(changed)) await lapseInvitesBy(ledger, changed);
  return changed;
};

export const removeMember = async (ledger, memberId) => {
  if (memberId !== ledger.member.id) requireParent(ledger.member);
  const target = await targetOf(ledger, memberId);
  if (target.status === 'removed') return;
  await reviseMember(ledger, target, { status: 'removed' });
  await lapseInvitesBy(ledger, target);
};

/** When each member's phone last pulled, by member id. */
export const lastSyncTimes = async ({ db, family, member }) => {
  requireParent(member);
  const accounts = await db.selectFrom('accounts').selectAll().where('familyId', '=', family.id).execute();
  return Object.fromEntries(accounts.map(({ memberId, lastSyncedAt }) => [memberId, lastSyncedAt]));
};
