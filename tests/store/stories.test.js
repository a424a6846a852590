import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveEntry } from '../../src/services/store/changes.js';
import { currentMember, latestEntry } from '../../src/services/store/queries.js';
import { placeRecord } from '../../src/services/store/shelves.js';
import { approveStory, editDraft, moveToObservation, storyState } from '../../src/services/store/stories.js';
import { addChild, memoryStorage, openStore, queuedIds } from '../support/memoryStore.js';

const page = { childId: 'mia', date: '2027-05-04', kind: 'evening', timeZone: 'UTC' };
const diaper = { childId: 'mia', type: 'diaper', startAt: '2027-05-04T10:00:00Z', data: { kind: 'wet' } };

const aDay = async () => {
  const storage = memoryStorage();
  let now = Date.parse('2027-05-05T02:00:00Z');
  const store = await openStore(storage, { clock: () => (now += 1000) });
  await addChild(store, { id: 'mia' });
  await store.write((view) => saveEntry(view, diaper));
  const run = (action, ...args) => store.write((view) => action(view, page, ...args));
  return { storage, store, run };
};

test('approval records who and when, and only then is the story queued', async () => {
  const { storage, store, run } = await aDay();
  const queued = queuedIds(storage);
  await run(editDraft, 'A good day.');
  assert.deepEqual(queuedIds(storage), queued);
  const story = await run(approveStory, 'A good day.');
  assert.equal(story.approvedBy, (await store.read(currentMember)).id);
  assert.match(story.approvedAt, /^2027-05-05T02:00/);
  assert.deepEqual(queuedIds(storage), [...queued, story.id]);
  assert.equal((await run(approveStory, 'A very good day.')).id, story.id);
  const { draft, approved } = await run(storyState);
  assert.deepEqual([draft, approved.text], [null, 'A very good day.']);
});

test('the approve action itself refuses a conclusion, an empty day, bad lengths and a caregiver', async () => {
  const { store, run } = await aDay();
  await assert.rejects(run(approveStory, 'We went out. Probably an ear infection.'), {
    details: { conclusions: [{ sentence: 'Probably an ear infection.', kind: 'diagnosis' }] },
  });
  await assert.rejects(
    store.write((view) => approveStory(view, { ...page, date: '2027-05-03' }, 'Hello.')),
    /Nothing is recorded/,
  );
  await assert.rejects(run(approveStory, ' '), /needed/);
  await assert.rejects(run(approveStory, 'la '.repeat(4000)), /10000 characters at most/);
  await store.write((view) => placeRecord(view, 'member', { ...currentMember(view), role: 'caregiver' }));
  await assert.rejects(run(approveStory, 'We went out.'), /Only a parent/);
  assert.equal((await run(storyState)).approved, null);
});

test('an edit survives a restart and new entries, which only mark it as outdated', async () => {
  const { storage, store, run } = await aDay();
  await run(editDraft, 'My own words.');
  assert.equal((await run(storyState)).outdated, false);
  await store.write((view) => saveEntry(view, diaper));
  await run(editDraft, 'My own words, and more.');
  const { draft, outdated } = await (await openStore(storage)).read((view) => storyState(view, page));
  assert.deepEqual([draft.text, outdated], ['My own words, and more.', true]);
});

test('a moved sentence is kept word for word on the story’s own day', async () => {
  const { store, run } = await aDay();
  const rest = await run(
    moveToObservation,
    'We went out. She has a fever. Then a bath.',
    'She has a fever.',
    'UTC',
  );
  assert.equal(rest, 'We went out. Then a bath.');
  const { startAt, data } = await store.read((view) => latestEntry(view, 'mia', 'healthObs'));
  assert.deepEqual([startAt.slice(0, 10), data.text], [page.date, 'She has a fever.']);
  const { draft, outdated } = await run(storyState);
  assert.deepEqual([draft.text, outdated], [rest, false]);
});
