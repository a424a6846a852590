import { Button } from '../../components/Button';
import { Card, Row } from '../../components/Card';
import { Field } from '../../components/Field';
import { Label } from '../../components/Label';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { describeEntry } from '../../rules/describe.js';
import { TRACKER } from '../../rules/trackers.js';
import { dotted, momentText } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { dismissRefused, refusedChanges, retryRefused } from '../../services/sync/refused.js';

const SHOWN_AT_ONCE = 10;
const KINDS = {
  child: 'Child',
  entry: 'Entry',
  photo: 'Photo',
  story: 'Story',
  milestone: 'Milestone',
  goal: 'Goal',
  visit: 'Visit',
  visitPack: 'Visit Pack',
  scanImport: 'Scanned report',
};

const Refused = ({ refused }) => {
  const { everyChild, prefs, today } = useFamily();
  const now = useNow();
  const { entity, record, reason } = refused;
  const kind = TRACKER[record.type]?.label ?? KINDS[entity];
  const what = dotted(
    everyChild.find(({ id }) => id === record.childId)?.name,
    record.deleted ? `${kind} deleted` : kind,
    record.name ?? record.title,
    record.startAt && dotted(momentText(record.startAt, today, prefs), describeEntry(record, prefs, now)),
  );
  const choose = (change) => () => attempt(() => store.write((view) => change(view, refused)));
  return (
    <Field label={what}>
      <Label size="small" tone="muted">
        {reason}
      </Label>
      <Row>
        <Button
          quiet
          grow
          label="Try again"
          aria-label={`Try again, ${what}`}
          onPress={choose(retryRefused)}
        />
        <Button quiet grow label="Dismiss" aria-label={`Dismiss, ${what}`} onPress={choose(dismissRefused)} />
      </Row>
    </Field>
  );
};

export const RefusedCard = () => {
  const all = useStored(refusedChanges, []);
  if (!all?.length) return null;
  return (
    <Card group title="Not shared">
      <Label size="small">The family server refused these changes, so only this phone has them.</Label>
      {all.slice(0, SHOWN_AT_ONCE).map((refused) => (
        <Refused key={`${refused.entity}/${refused.record.id}`} refused={refused} />
      ))}
      {all.length > SHOWN_AT_ONCE && <Label size="small">{`And ${all.length - SHOWN_AT_ONCE} more.`}</Label>}
    </Card>
  );
};
