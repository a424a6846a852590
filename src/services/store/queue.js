// The sync queue is a log in small pages, so adding to it costs the same however long it has grown.
// An item names a record and holds no copy of it.
import { KEYS, locatorKey, queuePageKey } from './layout.js';

const PAGE_ITEMS = 50;
const BATCH_PAGES = 4;

export const queueHead = (view) => view.get(KEYS.queue, { first: 0, last: 0, size: 0 });

/**
 * A record that is already on the last page keeps its place there, under a new item id.
 * Through a view with `resending` set, the item is marked as a copy sent again rather than a change made here.
 */
export const enqueue = (view, entity, recordId, op) => {
  const head = queueHead(view);
  const page = view.get(queuePageKey(head.last), []);
  const waiting = page.find((other) => other.entity === entity && other.recordId === recordId);
  if (waiting && view.resending) return;
  const item = {
    id: view.newId(),
    entity,
    recordId,
    op,
    attempts: 0,
    ...(view.resending && { resent: true }),
  };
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

const batchPages = (from, last) =>
  Array.from({ length: Math.min(BATCH_PAGES, last - from + 1) }, (_, index) => from + index);

/** The oldest items: few enough to send and settle in one small write. */
export const frontOfQueue = (view) => {
  const { first, last } = queueHead(view);
  return batchPages(first, last).flatMap((page) => view.get(queuePageKey(page), []));
};

export const isQueueEmpty = (view) => {
  const { first, last } = queueHead(view);
  return first === last && frontOfQueue(view).length === 0;
};

/** Replaces each item of one batch by `revise(item)`, or removes it where that gives nothing. */
export const reviseQueue = (view, revise, from = queueHead(view).first) => {
  let { first, last, size } = queueHead(view);
  for (const page of batchPages(from, last)) {
    const before = view.get(queuePageKey(page), []);
    const after = before.map(revise).filter(Boolean);
    if (before.some((item, index) => item !== after[index])) {
      view.set(queuePageKey(page), after.length ? after : null);
    }
    size = Math.max(0, size - before.length + after.length);
    if (page !== first || after.length) continue;
    if (page < last) first += 1;
    else size = 0;
  }
  view.set(KEYS.queue, { first, last, size });
};

/** Removes the items whose records have been erased. */
export const pruneQueue = async (store) => {
  const { first, last } = await store.read(queueHead);
  for (let from = first; from <= last; from += BATCH_PAGES) {
    await store.write((view) =>
      reviseQueue(view, (item) => view.get(locatorKey(item.entity, item.recordId)) && item, from),
    );
  }
};
