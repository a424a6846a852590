import { Refusal } from '../../rules/Refusal.js';
import { FORMAT_VERSION, KEYS } from './layout.js';
import { currentMember, selfOf } from './queries.js';
import { placeRecord } from './shelves.js';

const isReady = (view) => {
  const [format, member] = [view.get(KEYS.format), currentMember(view)];
  if (format?.version > FORMAT_VERSION) {
    throw new Refusal('This record was saved by a newer version of the app. Update the app to open it.');
  }
  return Boolean(format && member);
};

/** Gives the phone a family and a parent of its own, so that every entry has an author from the start. */
const foundFamily = (view) => {
  if (isReady(view)) return;
  view.set(KEYS.format, { version: FORMAT_VERSION });
  if (currentMember(view)) return;
  const { familyId = view.newId(), memberId = view.newId() } = selfOf(view);
  const updatedAt = view.now;
  view.set(KEYS.self, { familyId, memberId });
  placeRecord(view, 'family', {
    id: familyId,
    name: 'Our family',
    ownerId: memberId,
    createdAt: updatedAt,
    updatedAt,
  });
  placeRecord(view, 'member', {
    id: memberId,
    familyId,
    userId: memberId,
    displayName: 'Parent',
    role: 'parent',
    childIds: [],
    status: 'active',
    updatedAt,
  });
};

/** Only a first launch writes, so a record still opens on a full disk. */
export const openRecord = async (store) => {
  if (!(await store.read(isReady))) await store.write(foundFamily);
};
