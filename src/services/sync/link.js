// The link ties this phone's record to a family server. Without one, sharing is off and nothing is sent.
//
//   id, server       a new id for each link
//   cursor, receipt  how far the phone has pulled, and its latest write that no cursor covers yet
//   resend, tidy     work owed after the last page of a pull
//   removals         members whose removal the server has forgotten
//   awaited          children and visits that the server lacked when their records were sent
//   formerId         this member's id before a restored server forgot them
import { familyServer } from '../../api/familyServer.js';
import { Refusal } from '../../rules/Refusal.js';
import { KEYS } from '../store/layout.js';
import { currentMember, selfOf } from '../store/queries.js';
import { findRecord } from '../store/shelves.js';
import { readAccount } from './account.js';

export const linkOf = (view) => view.get(KEYS.link);

export const reviseLink = (view, changes) => view.set(KEYS.link, { ...linkOf(view), ...changes });

export const addToLink = (view, list, id) =>
  reviseLink(view, { [list]: [...new Set([...linkOf(view)[list], id])] });

export const familyOf = (view) => findRecord(view, 'family', selfOf(view).familyId);

export const isOwner = (view, member = currentMember(view)) =>
  Boolean(member?.userId) && member.userId === familyOf(view)?.ownerId;

export class SharingOff extends Refusal {
  constructor() {
    super('Sharing is off on this phone.');
  }
}

/**
 * Gives `{ api, store, photoFiles, familyId, server }` for talking to the family's server. Its store works
 * only while this link lasts, so a reply that arrives after "Delete all data" cannot bring anything back.
 */
export const connect = async ({ store, secrets, photoFiles }) => {
  const [link, { familyId }] = await store.read((view) => [linkOf(view), selfOf(view)]);
  if (!link) throw new SharingOff();
  const { id, server } = link;
  const whileLinked = (task) => (view) => {
    if (linkOf(view)?.id !== id) throw new SharingOff();
    return task(view);
  };
  return {
    api: familyServer({ server, token: (await readAccount(secrets, server))?.token }),
    store: {
      ...store,
      read: (query) => store.read(whileLinked(query)),
      write: (change) => store.write(whileLinked(change)),
    },
    photoFiles,
    familyId,
    server,
  };
};
