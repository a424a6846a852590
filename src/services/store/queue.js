// The sync queue is a log in small pages, so adding to it costs the same however long it has grown.
// An item names a record and holds no copy of it.
import { KEYS, queuePageKey } from './layout.js';

const PAGE_ITEMS = 50;

export const queueHead = (view) => view.get(KEYS.queue, { first: 0, last: 0, size: 0 });

/** A record that is already on the last page keeps its place there, under a new item id. */
export const enqueue = (view, entity, recordId, op) => {
  const head = queueHead(view);
  const page = view.get(queuePageKey(head.last), []);
  const item = { id: view.newId(), entity, recordId, op, attempts: 0 };
  const waiting = page.find((other) => other.entity === entity && other.recordId === recordId);
  if (waiting) {
    view.set(
      queuePageKey(head.last),
      page.map((other) => (other === waiting ? item : other)),
    );
    return;
  }
  const full = page.length >= PAGE_ITEMS;
  const last = full ? head.last + 1 : head.last;
  view.set(queuePageKey(last), full ? [item] : [...page, item]);
  view.set(KEYS.queue, { ...head, last, size: head.size + 1 });
};
