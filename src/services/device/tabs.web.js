// Browser tabs share one database. They write in turn, and tell each other when they have.
const NAME = 'care-record';
const channel = new BroadcastChannel(NAME);

export const tabs = {
  exclusively: (job) => navigator.locks.request(NAME, job),
  announce: () => channel.postMessage('changed'),
  onAnnounce: (listener) => channel.addEventListener('message', listener),
};
