// Drafts stay on this phone under keys of their own. Only an approved story becomes a record.
import { MINUTE, dayRange, shiftDate, toIso, toMs } from '../../rules/days.js';
import { STORY_MAX } from '../../rules/records.js';
import { Refusal } from '../../rules/Refusal.js';
import { manages } from '../../rules/roles.js';
import { storyId } from '../../rules/stamps.js';
import { findConclusions } from '../../rules/story/limit.js';
import { saveEntry, saveRecord } from './changes.js';
import { draftKey, storyShelf } from './layout.js';
import { currentMember, entriesBetween } from './queries.js';

export const TOO_LONG = `A story can be ${STORY_MAX} characters at most.`;

// `page` is { childId, date, kind, timeZone }: the one story of that child, day and kind.
const keyOf = ({ childId, date, kind }) => draftKey(childId, date, kind);
const entriesOf = (view, { childId, date, timeZone }) =>
  entriesBetween(view, childId, dayRange(date, timeZone));

/** Changes whenever one of the day's entries is added, edited or deleted. */
const basisOf = (entries) =>
  `${entries.length} ${entries
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .pop()}`;

export const approvedStories = (view, childId, date) => view.get(storyShelf(childId, date), []);

/** `draft` is an edit or a discard; `outdated` says that the day's entries changed after it, or after approval. */
export const storyState = (view, page) => {
  const { childId, date, kind, timeZone } = page;
  const entries = entriesOf(view, page);
  const draft = view.get(keyOf(page));
  const approved = approvedStories(view, childId, date).find((story) => story.kind === kind) ?? null;
  return {
    week: entriesBetween(view, childId, dayRange(shiftDate(date, -6), timeZone, date)),
    draft,
    approved,
    outdated: draft
      ? draft.basis !== basisOf(entries)
      : Boolean(approved) && entries.some(({ updatedAt }) => updatedAt > approved.approvedAt),
  };
};

/** Sets or clears the draft, and gives back the one that was there, for Undo. */
export const putDraft = (view, page, draft) => {
  const before = view.get(keyOf(page));
  view.set(keyOf(page), draft && { basis: basisOf(entriesOf(view, page)), ...draft });
  return before;
};

export const editDraft = (view, page, text) => {
  if (text.length > STORY_MAX) throw new Refusal(TOO_LONG);
  putDraft(view, page, { ...view.get(keyOf(page)), status: 'draft', text });
};

/** The only way that a story becomes a record. A Refusal for a conclusion lists them in its details. */
export const approveStory = (view, page, text) => {
  const { childId, date, kind } = page;
  const member = currentMember(view);
  const id = storyId(childId, kind, date);
  if (!manages(member)) throw new Refusal('Only a parent can approve a story.');
  if (text.length > STORY_MAX) throw new Refusal(TOO_LONG);
  if (
    !entriesOf(view, page).length &&
    !approvedStories(view, childId, date).some((story) => story.id === id)
  ) {
    throw new Refusal('Nothing is recorded on this day, so there is no story to approve.');
  }
  const conclusions = findConclusions(text);
  if (conclusions.length)
    throw new Refusal('Not approved yet. A sentence needs another look.', { conclusions });
  putDraft(view, page, null);
  const approval = { status: 'approved', approvedBy: member.id, approvedAt: view.now };
  return saveRecord(view, 'story', { id, childId, kind, date, text: text.trim(), ...approval });
};

/** Keeps a blocked sentence as a health observation on the story's day. Gives the story without it. */
export const moveToObservation = (view, page, text, sentence, zoneName) => {
  const wasCurrent = !storyState(view, page).outdated;
  const dayEnd = toMs(dayRange(page.date, page.timeZone).until) - MINUTE;
  saveEntry(view, {
    childId: page.childId,
    type: 'healthObs',
    startAt: toIso(Math.min(toMs(view.now), dayEnd)),
    timeZone: zoneName,
    data: { text: sentence },
  });
  const rest = text
    .replace(sentence, '')
    .replace(/ {2,}/g, ' ')
    .replace(/ *\n */g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  if (wasCurrent) putDraft(view, page, null);
  editDraft(view, page, rest);
  return rest;
};
