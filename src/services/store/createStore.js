// A cache of JSON values over AsyncStorage, with atomic writes.
//
// Reads and writes are plain synchronous functions of a view. A key that is not in memory gives its
// fallback; the store then loads every such key in one call and runs the function again. So these
// functions must have no side effects, and must not change the values that they get.
import { toIso } from '../../rules/days.js';
import { KEYS, asideKey, looksSound } from './layout.js';

const CACHED_KEYS = 400;
const BATCH_KEYS = 500;

export const inBatches = (items, size = BATCH_KEYS) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size));

/** `tabs` lets several browser tabs share one database: see device/tabs. */
export const createStore = ({ storage, newId, clock = Date.now, tabs }) => {
  const cache = new Map();
  const damaged = new Map();
  const listeners = new Set();
  let revision;
  let version = 0;
  let lastJob = Promise.resolve();

  const notify = (keys) => {
    version += 1;
    [...listeners].forEach((listener) => listener(keys));
  };

  const inTurn = (job) => {
    const result = lastJob.then(job);
    const trim = () => {
      for (const key of cache.keys()) if (cache.size > CACHED_KEYS) cache.delete(key);
    };
    lastJob = result.then(trim, trim);
    return result;
  };
  const exclusively = (job) => inTurn(tabs ? () => tabs.exclusively(job) : job);

  const remember = (values) => {
    for (const [key, raw] of Object.entries(values)) {
      try {
        const value = JSON.parse(raw);
        if (!looksSound(key, value)) throw new TypeError('Not what this key holds');
        cache.set(key, value);
      } catch {
        damaged.set(key, raw);
        cache.set(key, null);
      }
    }
  };

  /** Every run of one task sees the same time and draws the same ids, so it asks for the same keys. */
  const newJob = () => ({ now: toIso(clock()), ids: [] });

  const run = (task, { now, ids }) => {
    let drawn = 0;
    const drawId = () => (ids[drawn++] ??= newId());
    const pass = { keys: new Set(), missing: [], staged: new Map() };
    const get = (key, fallback = null) => {
      if (pass.staged.has(key)) return pass.staged.get(key) ?? fallback;
      const value = cache.get(key);
      if (!pass.keys.has(key)) {
        pass.keys.add(key);
        if (cache.delete(key)) cache.set(key, value);
        else pass.missing.push(key);
      }
      if (!value || !fallback || Array.isArray(value) === Array.isArray(fallback)) return value ?? fallback;
      damaged.set(key, JSON.stringify(value));
      cache.set(key, null);
      return fallback;
    };
    try {
      pass.value = task({ get, set: (key, value) => pass.staged.set(key, value), now, newId: drawId });
    } catch (error) {
      pass.error = error;
    }
    return pass;
  };

  const complete = async (task, job) => {
    let pass = run(task, job);
    while (pass.missing.length) {
      for (const keys of inBatches(pass.missing)) remember(await storage.getMany(keys));
      pass = run(task, job);
    }
    if (pass.error) throw pass.error;
    return pass;
  };

  /** Copies each unreadable value to a key of its own, in the same write that frees its old key. */
  const setAside = (view) => {
    if (!damaged.size) return;
    const reports = view.get(KEYS.damage, []);
    const fresh = [...damaged].map(([key, raw]) => {
      const copy = asideKey(view.newId());
      view.set(copy, { key, raw });
      if (!view.get(key)) view.set(key, null);
      return { key, copy, at: view.now };
    });
    view.set(KEYS.damage, [...reports, ...fresh]);
  };

  /** Loads some keys, and in the same read sees whether another tab has written since. */
  const catchUp = async (keys) => {
    const wanted = [KEYS.revision, ...keys.slice(0, BATCH_KEYS - 1)];
    const { [KEYS.revision]: latest, ...values } = await storage.getMany(wanted);
    const overtaken = revision !== undefined && latest !== revision;
    if (overtaken) forget();
    revision = latest;
    remember(values);
    return overtaken;
  };

  const commit = async (change) => {
    const job = newJob();
    const task = (view) => {
      const value = change(view);
      setAside(view);
      return value;
    };
    const overtaken = await catchUp(run(task, job).missing);
    const { value, staged } = await complete(task, job).finally(() => overtaken && notify(null));
    if (!staged.size) return value;

    const next = JSON.stringify(newId());
    const written = [...staged].map(([key, content]) => [key, JSON.stringify(content)]);
    await storage.setMany({ ...Object.fromEntries(written), [KEYS.revision]: next });
    revision = next;
    for (const [key, content] of staged) {
      cache.set(key, content);
      if (staged.has(KEYS.damage)) damaged.delete(key);
    }
    // No call both sets and removes. A key that holds null already reads as absent, so this may fail.
    const emptied = [...staged.keys()].filter((key) => staged.get(key) === null);
    if (emptied.length) await storage.removeMany(emptied).catch(() => {});
    notify(new Set(staged.keys()));
    tabs?.announce();
    return value;
  };

  const forget = () => {
    cache.clear();
    damaged.clear();
  };

  /** Runs `change(view)` and stores all that it sets, or nothing. Resolves once it is stored. */
  const write = (change) => exclusively(() => commit(change));

  /** Gives `{ value, keys }`: the query's result and the keys that it depends on. */
  const trace = async (query) => {
    const pass = await inTurn(async () => {
      const job = newJob();
      if (revision === undefined) await catchUp(run(query, job).missing);
      return complete(query, job);
    });
    const found = [...damaged.keys()];
    // On a full disk the damaged value stays where it is, until a write can set it aside.
    if (found.length) await write((view) => found.forEach((key) => view.get(key))).catch(() => {});
    return pass;
  };

  tabs?.onAnnounce(() => inTurn(forget).then(() => notify(null)));

  return {
    write,
    trace,
    /** Runs a job while no tab writes. The job must not use the store. */
    exclusively,
    version: () => version,
    read: async (query) => (await trace(query)).value,
    /** Like `trace`, at once and from memory alone; null if that is not enough. */
    peek: (query) => {
      const pass = run(query, newJob());
      return pass.missing.length || pass.error || damaged.size ? null : pass;
    },
    /** The listener gets the set of changed keys, or null when anything may have changed. */
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Slow on a long record: for export, erasing and repair, never for start-up. */
    allKeys: () => inTurn(() => storage.getAllKeys()),
    clear: () =>
      exclusively(async () => {
        await storage.clear();
        forget();
        notify(null);
        tabs?.announce();
      }),
  };
};
