import { HttpError } from '../http/errors.js';
import { bindAccount, noLongerAMember, requireMember } from './membership.js';

const taken = () => new HttpError(403, 'That family belongs to someone else.');

const repeatedByOwner = async (db, account, family) => {
  if (family.erased && account.familyId === family.id) throw noLongerAMember();
  if (family.ownerId !== account.id) throw taken();
  return requireMember(db, account, family);
};

export const createFamily = async ({ db, family, save, now }, account, wanted) => {
  if (family) return repeatedByOwner(db, account, family);
  const { id, name, memberId, displayName } = wanted;
  const created = await db
    .insertInto('families')
    .values({ id, ownerId: account.id, seq: 0, tag: '', erased: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new HttpError(409, 'That family was created a moment ago. Try again.');
  const member = {
    id: memberId,
    familyId: id,
    userId: account.id,
    displayName,
    role: 'parent',
    childIds: [],
    status: 'active',
    updatedAt: now,
  };
  await bindAccount(db, account.id, member);
  await save('family', { id, name, ownerId: account.id, createdAt: now, updatedAt: now });
  await save('member', member);
  return member;
};

/** Leaves only the family's id, so that every member's phone can be told to purge. */
export const eraseFamily = async ({ db, family, member }) => {
  if (member.userId !== family.ownerId) throw new HttpError(403, 'Only the owner can erase the family.');
  for (const table of ['records', 'photos', 'invites', 'tags']) {
    await db.deleteFrom(table).where('familyId', '=', family.id).execute();
  }
  await db.updateTable('families').set({ erased: 1 }).where('id', '=', family.id).execute();
};
