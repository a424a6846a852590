import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { isDoubleTap } from '../../context/doubleTap.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt, tell, undoAction } from '../../context/notices.js';
import { SIDE_WORD, isRunning, otherSide } from '../../rules/timers.js';
import { listed } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { startTimer } from '../../services/store/care.js';
import { saveEntry, writeUndoably } from '../../services/store/changes.js';

/** The sibling's own button that does the same. Twins nurse on opposite sides, so the offer names the side. */
const twinOffer = (button, sibling, theirs) => {
  if (button.type === 'nursing') {
    const side = otherSide(button.slot);
    const start = button.add && theirs.find(({ slot, add }) => slot === side && add);
    return (
      start && { label: `${sibling.name} on the ${SIDE_WORD[side]}`, button: { ...start, done: 'nursing' } }
    );
  }
  const same = button.twin && theirs.find(({ slot }) => slot === button.slot);
  if (!same || (button.type === 'sleep' && same.done !== button.done)) return null;
  return { label: `Also for ${sibling.name}`, button: button.add ? button : same };
};

/** Gives `press(button)` for the chosen child. `buttonsOf(child)` gives any child's one-tap buttons. */
export const useOneTap = (buttonsOf) => {
  const navigation = useNavigation();
  const { child, children, prefs } = useFamily();
  const saving = useRef(new Set());

  const apply = (view, button, { id }, at = view.now) => {
    if (button.change) return button.change(view);
    const entry = { ...button.add(at), childId: id, timeZone: prefs.zoneName };
    return (isRunning(entry) ? startTimer : saveEntry)(view, entry);
  };

  /** `done` lists what this tap has saved so far, for the child and then for each sibling added. */
  const save = async (first, button, who, done) => {
    const written = await writeUndoably(store, (view) => apply(view, button, who, done[0]?.result.startAt));
    const all = [...done, { who, ...written }];
    const offers = children
      .filter((sibling) => !all.some((step) => step.who.id === sibling.id))
      .map((sibling) => ({ sibling, offer: twinOffer(first, sibling, buttonsOf(sibling)) }))
      .filter(({ offer }) => offer)
      .map(({ sibling, offer }) => ({
        label: offer.label,
        run: () => save(first, offer.button, sibling, all),
      }));
    const undo = async () => {
      for (const step of all) await step.undo();
    };
    tell(`${listed(all.map((step) => step.who.name))}: ${button.done}`, [...offers, undoAction(undo)]);
  };

  return async (button) => {
    if (button.form) return navigation.navigate('Entry', button.form);
    const key = `${child.id} ${button.slot}`;
    if (isDoubleTap(key) || saving.current.has(key)) return undefined;
    saving.current.add(key);
    await attempt(() => save(button, button, child, []));
    saving.current.delete(key);
    return undefined;
  };
};
