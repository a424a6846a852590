import { manages } from '../../rules/roles.js';
import { inBatches } from '../store/createStore.js';
import { finishErasing } from '../store/erase.js';
import { requeueAll } from '../store/mend.js';
import { currentMember } from '../store/queries.js';
import { linkOf, reviseLink } from './link.js';
import { WRITE_RECORDS, mergeChange, readChange } from './merge.js';
import { dropUnshared } from './tidy.js';

const OWED = { access: { tidy: true }, restored: { resend: true } };

/** Stores a page in small writes, so that a tap never waits long. The cursor moves with the last one. */
const storePage = async ({ store, photoFiles }, asked, { changes, cursor, restart }) => {
  const batches = changes.length ? inBatches(changes, WRITE_RECORDS) : [[]];
  for (const batch of batches) {
    const readable = batch.map(readChange).filter(Boolean);
    const deletedPhotos = await store.write((view) => {
      // Another tab has stored this page already.
      if (linkOf(view).cursor !== asked.cursor) return [];
      if (batch === batches.at(-1)) {
        const { receipt } = linkOf(view);
        reviseLink(view, { ...OWED[restart], cursor, receipt: receipt === asked.receipt ? null : receipt });
      }
      return readable.filter((change) => mergeChange(view, change));
    });
    for (const { record } of deletedPhotos) await photoFiles.remove(record.id);
  }
};

const repeatRemovals = async ({ api, store, familyId }, removals) => {
  for (const memberId of manages(await store.read(currentMember)) ? removals : []) {
    await api.removeMember(familyId, memberId).catch((failure) => {
      if (!failure.unknownMember) throw failure;
    });
  }
  await store.write((view) => reviseLink(view, { removals: [] }));
};

const doOwedWork = async (connection) => {
  const { store } = connection;
  const { removals, tidy, resend } = await store.read(linkOf);
  if (removals.length) await repeatRemovals(connection, removals);
  if (tidy) {
    await dropUnshared(connection);
    await store.write((view) => reviseLink(view, { tidy: false }));
  }
  if (resend) {
    await requeueAll({
      ...store,
      write: (change) => store.write((view) => change({ ...view, resending: true })),
    });
    await store.write((view) => reviseLink(view, { resend: false }));
  }
};

/** Brings the phone level with the server. With nothing new, it writes nothing. */
export const pullAll = async (connection) => {
  const { api, store, photoFiles } = connection;
  await finishErasing(store, photoFiles);
  let page;
  do {
    const asked = await store.read(linkOf);
    page = await api.pull(asked.cursor, asked.receipt);
    if (page.cursor !== asked.cursor || page.restart || asked.receipt)
      await storePage(connection, asked, page);
  } while (page.more);
  await finishErasing(store, photoFiles);
  await doOwedWork(connection);
};
