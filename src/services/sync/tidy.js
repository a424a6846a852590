import { ROLES, seesChild } from '../../rules/roles.js';
import { inBatches } from '../store/createStore.js';
import { finishErasing, forgetErasedRefusals, markForErasing } from '../store/erase.js';
import { parseKey } from '../store/layout.js';
import { currentMember, listRecords } from '../store/queries.js';
import { dropRecord, findRecord, findStored } from '../store/shelves.js';
import { WRITE_RECORDS } from './merge.js';

const isOrphanPack = (view, id) => {
  const pack = findRecord(view, 'visitPack', id);
  return pack && !findStored(view, 'visit', pack.visitId);
};

/** Takes off the phone what this member may no longer see, and packs whose visit went with its child. */
export const dropUnshared = async ({ store, photoFiles }) => {
  const keys = (await store.allKeys()).map(parseKey);
  const member = await store.read(currentMember);
  const isUnread = (entity) => !ROLES[member.role].reads.includes(entity);

  const doubtful = keys.filter(
    ({ area, entity }) => area === 'id' && (isUnread(entity) || entity === 'visitPack'),
  );
  for (const batch of inBatches(doubtful, WRITE_RECORDS)) {
    await store.write((view) => {
      for (const { entity, owner: id } of batch) {
        if (isUnread(entity) || isOrphanPack(view, id)) dropRecord(view, entity, id);
      }
    });
  }

  // Entries can arrive ahead of their child, so the shelves are asked as well as the list of children.
  const shelved = keys.filter(
    ({ area, entity, owner }) => area === 'shelf' && owner && entity !== 'visitPack',
  );
  await store.write((view) => {
    const listed = listRecords(view, 'child').map(({ id }) => id);
    for (const childId of new Set([...listed, ...shelved.map(({ owner }) => owner)])) {
      if (!seesChild(member, childId)) markForErasing(view, childId);
    }
    forgetErasedRefusals(view);
  });
  await finishErasing(store, photoFiles);
};
