// The three ways in which a phone comes to share a record: founding a family, an invite and a recovery code.
import { familyServer } from '../../api/familyServer.js';
import { parseInvite, parseRecoveryCode, parseServerAddress } from '../../rules/invitations.js';
import { checkRecord } from '../../rules/records.js';
import { Refusal } from '../../rules/Refusal.js';
import { KEYS } from '../store/layout.js';
import { currentMember, listRecords, selfOf } from '../store/queries.js';
import { dropRecord, placeRecord } from '../store/shelves.js';
import { photoKeyOf } from '../photoKey.js';
import { accountFor, readAccount, saveAccount, savePhotoKey, signIn } from './account.js';
import { familyOf, linkOf } from './link.js';

const newLink = (view, server, more) =>
  view.set(KEYS.link, { id: view.newId(), server, cursor: null, removals: [], awaited: [], ...more });

/** The phone's own family and member ids become the shared ones, so its entries keep their author. */
export const foundingOf = (view, displayName) => {
  const { familyId, memberId } = selfOf(view);
  checkRecord('member', { ...currentMember(view), displayName });
  return { id: familyId, name: familyOf(view)?.name ?? 'Our family', memberId, displayName };
};

export const turnOnSharing = async (phone, { server: address, displayName }) => {
  const { store, secrets } = phone;
  const server = parseServerAddress(address);
  if (!server) throw new Refusal('Enter the server’s address, such as https://family.example.org.');
  if (await store.read(linkOf)) throw new Refusal('Sharing is already on.');
  const founding = await store.read((view) => foundingOf(view, displayName.trim()));
  const account = await signIn(await accountFor(phone, server, founding.id));
  const member = checkRecord('member', (await familyServer(account).createFamily(founding)).member);
  await saveAccount(secrets, account);
  await photoKeyOf(phone);
  await store.write((view) => {
    if (selfOf(view).familyId !== founding.id) throw new Refusal('This record has been deleted.');
    if (familyOf(view)) placeRecord(view, 'family', { ...familyOf(view), ownerId: member.userId });
    placeRecord(view, 'member', member);
    newLink(view, server);
  });
};

/** A record that is already on the phone is never merged into another family's, nor dropped. */
const requireRoom = (view, server, familyId = selfOf(view).familyId) => {
  const link = linkOf(view);
  const hasRoom = link
    ? link.server === server && selfOf(view).familyId === familyId
    : listRecords(view, 'child').length === 0;
  if (hasRoom) return;
  throw new Refusal(
    'This phone already holds a record, and two cannot be merged. Export it if you want to keep it, then use “Delete all data” and try again.',
    { hasRecord: true },
  );
};

const becomeMember = async ({ store, secrets }, account, photoKey, reply) => {
  const member = checkRecord('member', reply.member);
  const checkRoom = (view) => requireRoom(view, account.server, member.familyId);
  await store.read(checkRoom);
  await saveAccount(secrets, account);
  await savePhotoKey(secrets, photoKey);
  await store.write((view) => {
    checkRoom(view);
    const [{ familyId, memberId }, link] = [selfOf(view), linkOf(view)];
    if (link && memberId === member.id) return;
    if (!link) dropRecord(view, 'family', familyId);
    dropRecord(view, 'member', memberId);
    view.set(KEYS.self, { familyId: member.familyId, memberId: member.id });
    placeRecord(view, 'member', member);
    newLink(view, account.server, link && { formerId: memberId, resend: true, tidy: true });
  });
};

/** Joining the same family again is for a member whom a restored server has forgotten. They keep their record. */
export const joinFamily = async (phone, text) => {
  const { store, secrets } = phone;
  const invite = parseInvite(text);
  if (!invite) throw new Refusal('That is not a whole invite link. Copy all of it and try again.');
  const { server, familyId, code, photoKey } = invite;
  await store.read((view) => requireRoom(view, server, familyId));
  const known = (await store.read(linkOf)) && (await readAccount(secrets, server));
  const account = await signIn(known || (await accountFor(phone, server, code)));
  await becomeMember(phone, account, photoKey, await familyServer(account).accept(familyId, code));
};

export const restoreAccount = async (phone, text) => {
  const recovery = parseRecoveryCode(text);
  if (!recovery) throw new Refusal('That is not a whole recovery code. Copy all of it and try again.');
  const { server, credential, photoKey } = recovery;
  await phone.store.read((view) => requireRoom(view, server));
  const account = await signIn({ server, credential });
  const reply = await familyServer(account)
    .membership()
    .catch((failure) => {
      throw failure.notMember ? new Refusal('The family server does not know this recovery code.') : failure;
    });
  await becomeMember(phone, account, photoKey, reply);
};
