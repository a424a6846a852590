import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { ChildGonePage } from '../../components/ChildGonePage';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { deleteWithUndo } from '../../context/deleteWithUndo.js';
import { useFamily } from '../../context/FamilyContext';
import { tell, undoAction } from '../../context/notices.js';
import { useOnce } from '../../context/useOnce.js';
import { describeEntry } from '../../rules/describe.js';
import { formFields } from '../../rules/entryForm.js';
import { mayEdit, mayEndSleep } from '../../rules/roles.js';
import { TRACKER } from '../../rules/trackers.js';
import { listed } from '../../rules/wording.js';
import { replaceEntry } from '../../services/entries.js';
import { EntryDetails } from './EntryDetails';
import { EntryFields } from './EntryFields';
import { TimeFields } from './TimeFields';
import { useEntryForm } from './useEntryForm.js';

const BRIEF = 60;

export const EntryForm = ({ base, recent, params }) => {
  const navigation = useNavigation();
  const { me, everyChild, prefs } = useFamily();
  const form = useEntryForm(base, params);
  const { edits, childIds, childGone } = form;
  const { label } = TRACKER[base.type];
  const once = useOnce();

  // Typed words and photos are asked about. Anything less is let go, with a way back.
  const touched = Object.values(form.edits);
  const hasWords = formFields(base.type).some(
    ({ kind, key }) => kind === 'text' && touched.some((edit) => edit[key]?.trim()),
  );
  const needsAsking = hasWords || Boolean(form.jpeg);
  const [question, leave] = useLeaveGuard(needsAsking && !childGone);
  const finished = useRef(false);
  useEffect(() => {
    if (needsAsking || childGone || !Object.keys(edits).length) return undefined;
    const preset = { ...params.preset, childId: base.childId, startAt: base.startAt };
    const reopen = () => navigation.navigate('Entry', { ...params, preset, resume: { edits, childIds } });
    return navigation.addListener('beforeRemove', () => {
      if (!finished.current) tell(`${label} not saved`, [{ label: 'Reopen', run: reopen }]);
    });
  }, [navigation, needsAsking, childGone, edits, childIds, params, base, label]);

  if (childGone) return <ChildGonePage />;

  const finish = () => {
    finished.current = true;
    return leave();
  };

  const save = async () => {
    const entries = form.read();
    if (!entries) return false;
    // An entry's child never changes, so a move is a delete and a new entry.
    const moved = entries.map(({ id, ...entry }) =>
      entry.childId === base.childId ? { id, ...entry } : entry,
    );
    const { result, undo } = await replaceEntry({
      before: base.id && base,
      entries: moved,
      jpeg: form.jpeg,
      pinTo: params.pinTo,
    });
    const names = listed(result.map(({ childId }) => everyChild.find(({ id }) => id === childId).name));
    const value = describeEntry(result[0], prefs, Date.now());
    const brief = result.length === 1 && value && value.length < BRIEF ? `, ${value}` : '';
    finish();
    tell(`${names}: ${label.toLowerCase()} saved${brief}`, [undoAction(undo)]);
    return true;
  };

  const remove = async () => {
    await deleteWithUndo(base, everyChild);
    return finish();
  };

  const mine = !base.id || mayEdit(me, base);
  const footer = (mine || mayEndSleep(me, base)) && (
    <>
      {form.hasErrors && <Label size="small">Not saved yet. Check the marked field.</Label>}
      <Button label="Save" onPress={() => once(save)} />
    </>
  );
  const actions = base.id && mine && (
    <RoundButton label="Delete" icon="trash-can-outline" onPress={() => once(remove)} />
  );

  return (
    <Page title={label} actions={actions} footer={footer} lastTry={form.checkedAt}>
      {mine ? (
        <EntryFields base={base} form={form} recent={recent} />
      ) : (
        <EntryDetails entry={base}>
          {mayEndSleep(me, base) && <TimeFields endOnly type={base.type} form={form} />}
        </EntryDetails>
      )}
      {question}
    </Page>
  );
};
