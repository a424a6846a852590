import { queueHead } from '../store/queue.js';
import { linkOf } from './link.js';
import { waitingUploads } from './photos.js';
import { refusedChanges } from './refused.js';

const TROUBLE = ['signIn', 'notMember', 'offline', 'failed'];

export const storedStatus = (view) => {
  const link = linkOf(view);
  if (!link) return { server: null, waiting: 0, refused: 0 };
  const waiting = queueHead(view).size + waitingUploads(view).length;
  return { server: link.server, waiting, refused: refusedChanges(view).length };
};

/** `outcome` is that of the latest sync, and undefined until the first has ended. */
export const stateOf = ({ server, waiting }, outcome) => {
  if (!server) return outcome === 'removed' ? 'removed' : 'off';
  if (TROUBLE.includes(outcome)) return outcome;
  return outcome === 'synced' && !waiting ? 'upToDate' : 'syncing';
};
