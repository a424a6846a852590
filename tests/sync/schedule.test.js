import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchedule } from '../../src/services/sync/schedule.js';

const settled = () => new Promise(setImmediate);

const started = async (t, result, random) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const run = t.mock.fn(async () => result.value);
  const schedule = createSchedule(run, () => random);
  await schedule.start();
  const secondsToNextRun = async () => {
    const runs = run.mock.callCount();
    for (let seconds = 1; seconds <= 600; seconds += 1) {
      t.mock.timers.tick(1000);
      if (run.mock.callCount() > runs) return settled().then(() => seconds);
    }
    return Infinity;
  };
  return { schedule, run, secondsToNextRun };
};

test('it runs after a change and every 30 seconds, but only while in front and started', async (t) => {
  const { schedule, secondsToNextRun } = await started(t, { value: 'done' });
  assert.equal(await secondsToNextRun(), 30);
  schedule.soon();
  assert.equal(await secondsToNextRun(), 1);
  await schedule.setInFront(false);
  assert.equal(await secondsToNextRun(), Infinity);
  await schedule.setInFront(true);
  schedule.stop();
  assert.equal(await secondsToNextRun(), Infinity);
});

for (const [random, expected] of [
  [1, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]],
  [0, [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]],
]) {
  test(`failures back off to five minutes, and a success resets that (jitter ${random})`, async (t) => {
    const result = { value: 'failed' };
    const { schedule, secondsToNextRun } = await started(t, result, random);
    for (const seconds of expected) assert.equal(await secondsToNextRun(), seconds);
    result.value = 'done';
    await schedule.now();
    assert.equal(await secondsToNextRun(), 30);
  });
}

test('requests during a run share one run after it', async (t) => {
  const { schedule, run } = await started(t, { value: 'done' });
  await Promise.all([schedule.now(), schedule.now(), schedule.now()]);
  assert.equal(run.mock.callCount(), 3);
});
