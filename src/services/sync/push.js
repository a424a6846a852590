import { UNKNOWN_OWNER, changeOf, ownerOf } from '../../rules/changes.js';
import { mayEdit, mayEndSleep } from '../../rules/roles.js';
import { currentMember } from '../store/queries.js';
import { frontOfQueue, isQueueEmpty, reviseQueue } from '../store/queue.js';
import { findStored, placeRecord } from '../store/shelves.js';
import { addToLink, linkOf, reviseLink } from './link.js';
import { mergeChange, readChange } from './merge.js';
import { queueUpload } from './photos.js';
import { dismissRefused, keepRefused } from './refused.js';

const PUSH_CHARACTERS = 500_000;
const SENT_FIRST = ['visit', 'child'];

/** The record as it will be sent, or null if there is nothing to send. */
const outgoing = (view, { entity, recordId, resent }) => {
  const [stored, member, { formerId }] = [
    findStored(view, entity, recordId),
    currentMember(view),
    linkOf(view),
  ];
  if (!stored) return null;
  const record = formerId && stored.authorId === formerId ? { ...stored, authorId: member.id } : stored;
  return resent && !mayEdit(member, record) && !mayEndSleep(member, record) ? null : record;
};

/** The front of the queue as `{ item, record }`, children first, and no more than one request holds. */
const nextBatch = (view) => {
  let characters = 0;
  return frontOfQueue(view)
    .map((item) => ({ item, record: outgoing(view, item) }))
    .sort((a, b) => SENT_FIRST.indexOf(b.item.entity) - SENT_FIRST.indexOf(a.item.entity))
    .filter(({ record }) => (characters += JSON.stringify(record).length) <= PUSH_CHARACTERS);
};

const settleRefusal = (view, { item, record }, reason, current) => {
  const { entity, resent } = item;
  if (reason === UNKNOWN_OWNER) addToLink(view, 'awaited', ownerOf(entity, record).id);
  // A copy sent after a restore may be someone else's work, which their own phone will send.
  if (resent) return;
  keepRefused(view, entity, record, reason);
  if (current) placeRecord(view, entity, current.record);
  // The child's records were erased with it, and must be fetched again.
  if (current && entity === 'child' && record.deleted) reviseLink(view, { cursor: null });
};

const settle = (view, sent, { status, reason, current: change }) => {
  const [{ item, record }, current] = [sent, readChange(change)];
  // A record that changed during the push has a newer queue item, or has been erased.
  if (findStored(view, item.entity, record.id)?.updatedAt !== record.updatedAt) return;
  const deletesChild = item.entity === 'child' && record.deleted;
  const overtaken = current?.record.updatedAt >= record.updatedAt && !deletesChild;
  if (status === 'refused' && !overtaken) return settleRefusal(view, sent, reason, current);
  // The pull that follows brings a deletion, and removes the files that go with it.
  if (current && !current.record.deleted) mergeChange(view, current);
  dismissRefused(view, { entity: item.entity, record });
  if (item.entity === 'photo' && !record.deleted) queueUpload(view, record.id);
};

/** Sends one batch. Gives false if the queue was empty. */
export const pushBatch = async ({ api, store }) => {
  const batch = await store.read((view) => (isQueueEmpty(view) ? null : nextBatch(view)));
  if (!batch) return false;
  const sent = batch.filter(({ record }) => record);
  const reply =
    sent.length && (await api.push(sent.map(({ item, record }) => changeOf(item.entity, record))));
  const done = new Set(batch.map(({ item }) => item.id));
  await store.write((view) => {
    reviseQueue(view, (item) => !done.has(item.id) && item);
    if (!reply) return;
    reviseLink(view, { receipt: reply.receipt });
    sent.forEach((one, index) => settle(view, one, reply.results[index]));
  });
  return true;
};

export const countAttempt = (view) => {
  if (!isQueueEmpty(view)) reviseQueue(view, (item) => ({ ...item, attempts: item.attempts + 1 }));
};
