import { ServerFailure } from '../../api/ServerFailure.js';
import { currentMember } from '../store/queries.js';
import { foundingOf } from './joining.js';
import { SharingOff, connect, isOwner, linkOf } from './link.js';
import { uploadPhoto } from './photos.js';
import { pullAll } from './pull.js';
import { countAttempt, pushBatch } from './push.js';

/** A pull comes before and after every write, so the phone learns of a restore before it builds on one. */
const exchange = async (connection) => {
  do await pullAll(connection);
  while ((await pushBatch(connection)) || (await uploadPhoto(connection)));
};

/** A server restored to a day before sharing began has no family. The owner's phone founds it again. */
const exchangeOrRefound = async (connection) => {
  const { api, store } = connection;
  try {
    await exchange(connection);
  } catch (failure) {
    if (!failure.notMember || !(await store.read(isOwner))) throw failure;
    await api.createFamily(await store.read((view) => foundingOf(view, currentMember(view).displayName)));
    await exchange(connection);
  }
};

const outcomeOf = (failure) => {
  if (failure instanceof SharingOff) return 'off';
  if (failure.status === 401) return 'signIn';
  if (failure.notMember) return 'notMember';
  return failure instanceof ServerFailure && !failure.status ? 'offline' : 'failed';
};

const syncOrPurge = async (phone) => {
  const connection = await connect(phone);
  try {
    await exchangeOrRefound(connection);
    return 'synced';
  } catch (failure) {
    if (!failure.purge) {
      await connection.store.write(countAttempt);
      throw failure;
    }
    // This throws if the phone has a different record by now.
    await connection.store.read(linkOf);
    await phone.wipe();
    return 'removed';
  }
};

/** Runs one whole sync. Gives 'synced', 'off', 'removed', 'signIn', 'notMember', 'offline' or 'failed'. */
export const syncOnce = (phone) => syncOrPurge(phone).catch(outcomeOf);
