// What a member can do once sharing is on. Each needs the network, except showing the recovery code.
import { formatRecoveryCode, inviteLinks } from '../../rules/invitations.js';
import { checkRecord } from '../../rules/records.js';
import { Refusal } from '../../rules/Refusal.js';
import { nextStamp } from '../../rules/stamps.js';
import { currentMember } from '../store/queries.js';
import { findRecord, placeRecord } from '../store/shelves.js';
import { photoKeyOf } from '../photoKey.js';
import { readAccount, saveAccount, signIn } from './account.js';
import { connect } from './link.js';

/** The server reads an empty list as every child, so here that must be asked for by name. */
const accessOf = ({ role, childIds }) => {
  if (role === 'parent' || childIds === 'all') return { role, childIds: [] };
  if (childIds?.length === 0) throw new Refusal('Choose at least one child.');
  return { role, childIds };
};

export const inviteMember = async (phone, { displayName, role, childIds = 'all' }) => {
  const { api, store, familyId, server } = await connect(phone);
  const wanted = { displayName: displayName.trim(), ...accessOf({ role, childIds }) };
  checkRecord('member', { ...(await store.read(currentMember)), ...wanted });
  const { memberId, code } = await api.invite(familyId, wanted);
  return { memberId, ...inviteLinks({ server, familyId, code, photoKey: await photoKeyOf(phone) }) };
};

export const changeAccess = async (phone, memberId, access) => {
  const { api, store, familyId } = await connect(phone);
  const { member } = await api.changeMember(familyId, memberId, accessOf(access));
  await store.write((view) => placeRecord(view, 'member', checkRecord('member', member)));
};

export const removeMember = async (phone, memberId) => {
  const { api, store, familyId } = await connect(phone);
  await api.removeMember(familyId, memberId).catch((failure) => {
    if (!failure.unknownMember) throw failure;
  });
  await store.write((view) => {
    const member = findRecord(view, 'member', memberId);
    if (member)
      placeRecord(view, 'member', { ...member, status: 'removed', updatedAt: nextStamp(member, view.now) });
  });
};

export const lastSynced = async (phone) => {
  const { api, familyId } = await connect(phone);
  return (await api.lastSynced(familyId)).lastSynced;
};

/** A purge in reply means that an earlier try worked, or that someone else was quicker. */
const thenWipe = async (phone, request) => {
  await request.catch((failure) => {
    if (!failure.purge) throw failure;
  });
  await phone.wipe();
};

export const leaveFamily = async (phone) => {
  const { api, store, familyId } = await connect(phone);
  await thenWipe(phone, api.removeMember(familyId, (await store.read(currentMember)).id));
};

export const eraseFamily = async (phone) => {
  const { api, familyId } = await connect(phone);
  await thenWipe(phone, api.eraseFamily(familyId));
};

const ownAccount = async (phone) => {
  const account = await readAccount(phone.secrets, (await connect(phone)).server);
  if (!account) throw new Refusal('This phone has lost its sign-in. Enter your recovery code to restore it.');
  return account;
};

export const recoveryCode = async (phone) =>
  formatRecoveryCode({ ...(await ownAccount(phone)), photoKey: await photoKeyOf(phone) });

export const signInAgain = async (phone) => saveAccount(phone.secrets, await signIn(await ownAccount(phone)));
