import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { SealedPhoto } from '../../components/SealedPhoto';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { describeEntry } from '../../rules/describe.js';
import { momentText } from '../../rules/wording.js';

/** An entry that this member may read and not change. */
export const EntryDetails = ({ entry, children }) => {
  const { members, prefs, today } = useFamily();
  const now = useNow();
  const author = members.find(({ id }) => id === entry.authorId)?.displayName ?? 'someone else';
  return (
    <Card group title={momentText(entry.startAt, today, prefs)}>
      {entry.data.photoId && <SealedPhoto photoId={entry.data.photoId} />}
      <Label>{describeEntry(entry, prefs, now)}</Label>
      {Boolean(entry.data.note) && <Label>{entry.data.note}</Label>}
      <Label size="small" tone="muted">{`Logged by ${author}. Only they or a parent can change it.`}</Label>
      {children}
    </Card>
  );
};
