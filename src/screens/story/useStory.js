import { useMemo, useState } from 'react';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt, tell, undoAction } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { composeStory } from '../../rules/story/compose.js';
import { findConclusions } from '../../rules/story/limit.js';
import { STORY_MAX } from '../../rules/records.js';
import { store } from '../../services/record.js';
import { deleteRecord, writeUndoably } from '../../services/store/changes.js';
import {
  approveStory,
  editDraft,
  moveToObservation,
  putDraft,
  storyState,
} from '../../services/store/stories.js';

/** One child's story of one day and kind: what to show, and all that can be done with it. */
export const useStory = (childId, date, kind) => {
  const { child, prefs } = useFamily();
  const { timeZone, units, hour12 } = prefs;
  const page = useMemo(() => ({ childId, date, kind, timeZone }), [childId, date, kind, timeZone]);
  const stored = useStored((view) => ({ page, ...storyState(view, page) }), [page]);
  // `typed` is the text in the field while it is open; `checked` is set once Approve was blocked.
  const [local, setLocal] = useState({});
  const { typed, checked } = local.page === page ? local : {};
  const update = (changes) => setLocal((old) => ({ ...(old.page === page && old), page, ...changes }));

  const now = useNow();
  const week = stored?.page === page ? stored.week : null;
  const composed = useMemo(
    () => week && composeStory({ kind, child, date, entries: week, timeZone, units, hour12, now }),
    [kind, child, date, week, timeZone, units, hour12, now],
  );
  if (!composed) return null;

  const { draft, approved, outdated } = stored;
  const text = typed ?? draft?.text ?? approved?.text ?? composed.text;
  let status = 'fresh';
  if (typed !== undefined || draft?.status === 'draft') status = 'edited';
  else if (approved) status = 'approved';
  else if (composed.empty) status = 'empty';
  else if (draft) status = 'discarded';

  const replaceDraft = async (next, said) => {
    const before = await store.write((view) => putDraft(view, page, next));
    setLocal({});
    if (said) tell(said, [undoAction(() => store.write((view) => putDraft(view, page, before)))]);
  };

  return {
    status,
    text,
    approved,
    editing: typed !== undefined,
    tooLong: text.length > STORY_MAX,
    outdated: outdated && !composed.empty && text !== composed.text,
    leftOut: composed.leftOut,
    conclusions: checked && text.length <= STORY_MAX ? findConclusions(text) : [],
    edit: () => update({ typed: text }),
    type: (next) => {
      update({ typed: next });
      if (next.length <= STORY_MAX) attempt(() => store.write((view) => editDraft(view, page, next)));
    },
    approve: async () => {
      update({ checked: true });
      try {
        await store.write((view) => approveStory(view, page, text));
      } catch (error) {
        if (error.details?.conclusions) return;
        throw error;
      }
      setLocal({});
      tell('Approved, and kept in Memories');
    },
    move: async (sentence) => {
      const rest = await store.write((view) => moveToObservation(view, page, text, sentence, prefs.zoneName));
      if (typed !== undefined) update({ typed: rest });
      tell('Kept as a health observation in the Timeline');
    },
    discard: () => replaceDraft(approved ? null : { status: 'discarded' }, 'Draft discarded'),
    rewrite: () =>
      replaceDraft(
        approved ? { status: 'draft', text: composed.text } : null,
        status === 'edited' && 'Story rewritten',
      ),
    remove: async () => {
      const { undo } = await writeUndoably(store, (view) => deleteRecord(view, 'story', approved.id));
      tell('Story deleted from Memories', [undoAction(undo)]);
    },
  };
};
