// Who the caller is in their family. An account points at one member, and still does after its removal.
import { toIso } from '../../src/rules/days.js';
import { manages } from '../../src/rules/roles.js';
import { findFamily, withLedger } from '../db/ledger.js';
import { findRow } from '../db/records.js';
import { HttpError } from '../http/errors.js';

const notAMember = () => new HttpError(403, 'This account is not in that family.', { notMember: true });

export const noLongerAMember = () => new HttpError(403, 'You are no longer in this family.', { purge: true });

export const findMember = async (db, familyId, memberId) =>
  (await findRow(db, familyId, 'member', memberId))?.record;

const activeMember = async (db, { familyId, memberId }) => {
  const member = familyId && (await findMember(db, familyId, memberId));
  return member?.status === 'active' ? member : null;
};

/** Refuses everyone but an active member of the family. Only a removal or an erasure says to purge. */
export const requireMember = async (db, account, family) => {
  if (!family) throw notAMember();
  const member = await activeMember(db, account);
  if (!member) throw noLongerAMember();
  if (member.familyId !== family.id) throw new HttpError(403, 'This account is in another family.');
  return member;
};

export const requireParent = (member) => {
  if (!manages(member)) throw new HttpError(403, 'Only a parent can do this.');
};

const familyIdOf = ({ account, params }) => {
  if (!account.familyId) throw notAMember();
  return params.familyId ?? account.familyId;
};

/** Gives `{ db, family, member }` for a request that only reads. */
export const readAsMember = async (request) => {
  const { db } = request.server;
  const family = await findFamily(db, familyIdOf(request));
  return { db, family, member: await requireMember(db, request.account, family) };
};

/** Runs `job` with the family's ledger and the time. */
export const writeToFamily = ({ server }, familyId, job) =>
  withLedger(server.db, familyId, (ledger) => job({ ...ledger, now: toIso(server.clock()) }));

/** The member is read inside the transaction, so no write slips in behind their removal. */
export const writeAsMember = (request, job) =>
  writeToFamily(request, familyIdOf(request), async (ledger) =>
    job({ ...ledger, member: await requireMember(ledger.db, request.account, ledger.family) }),
  );

/** Makes the account this member, unless it is active in a family already. */
export const bindAccount = async (db, accountId, { familyId, id }) => {
  const update = (values) => db.updateTable('accounts').set(values).where('id', '=', accountId);
  const locked = await update({ lastSyncedAt: null }).returningAll().executeTakeFirst();
  if (await activeMember(db, locked)) throw new HttpError(409, 'This account is already in a family.');
  await update({ familyId, memberId: id }).execute();
};
