// When to sync: soon after a change, at once when asked, every 30 seconds in front, and later after a failure.
const AFTER_CHANGE = 250;
const IN_FRONT = 30_000;
const FIRST_RETRY = 2_000;
const LONGEST_RETRY = 300_000;

/** `run()` never rejects, and gives 'done', 'failed' or 'off'. Two runs never overlap. */
export const createSchedule = (run, random = Math.random) => {
  let timer;
  let running = null;
  let following = null;
  let failures = 0;
  let started = false;
  let inFront = true;

  const wait = (delay) => {
    clearTimeout(timer);
    if (started) timer = setTimeout(now, delay);
  };

  const planNext = (result) => {
    failures = result === 'failed' ? failures + 1 : 0;
    if (failures) wait(Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** (failures - 1)) * (0.5 + random() / 2));
    else if (result === 'done' && inFront) wait(IN_FRONT);
  };

  /** Resolves when a run that began after this call has ended. */
  const now = () => {
    if (running) {
      following ??= running.then(() => {
        following = null;
        return now();
      });
      return following;
    }
    clearTimeout(timer);
    running = run().then((result) => {
      running = null;
      planNext(result);
    });
    return running;
  };

  return {
    now,
    soon: () => (started && running ? now() : wait(AFTER_CHANGE)),
    setInFront: (value) => {
      inFront = value;
      return now();
    },
    start: () => {
      started = true;
      return now();
    },
    stop: () => {
      started = false;
      clearTimeout(timer);
    },
  };
};
