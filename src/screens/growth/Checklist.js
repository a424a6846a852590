import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RoundButton } from '../../components/Button';
import { Card, Fill, Row } from '../../components/Card';
import { Label } from '../../components/Label';
import { CheckRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { tell, undoAction } from '../../context/notices.js';
import { useOnce } from '../../context/useOnce.js';
import { useStored } from '../../context/useStored.js';
import { describeAges } from '../../rules/ages.js';
import { AGE_BANDS, bandFor, bandText, templatesIn, tickEntry } from '../../rules/milestones.js';
import { tickEntryId } from '../../rules/stamps.js';
import { dateText, dotted } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { deleteRecord, saveEntry, writeUndoably } from '../../services/store/changes.js';
import { listRecords } from '../../services/store/queries.js';

const CREDIT =
  'A reworded selection from the CDC’s “Learn the Signs. Act Early.” milestones. It is not a screening test.';

const Item = ({ template, reached }) => {
  const navigation = useNavigation();
  const { child, prefs } = useFamily();
  const once = useOnce();
  const entryId = tickEntryId(child.id, template.templateKey);
  const edit = () => navigation.navigate('Entry', { entryId });

  const tick = async () => {
    await store.write((view) => saveEntry(view, tickEntry(child.id, template, view.now, prefs)));
    tell(`${child.name}: milestone ticked for today`, [{ label: 'Date and note', run: edit }]);
  };
  const untick = async () => {
    const { undo } = await writeUndoably(store, (view) => {
      deleteRecord(view, 'entry', entryId);
      deleteRecord(view, 'milestone', reached.id);
    });
    tell(`${child.name}: milestone unticked`, [undoAction(undo)]);
  };

  return (
    <Row>
      <Fill>
        <CheckRow
          label={template.skill}
          detail={reached && dotted(dateText(reached.achievedAt, prefs), reached.note)}
          value={Boolean(reached)}
          onChange={() => once(reached ? untick : tick)}
        />
      </Fill>
      {reached && (
        <RoundButton label={`Date and note for ${template.skill}`} icon="pencil-outline" onPress={edit} />
      )}
    </Row>
  );
};

export const Checklist = () => {
  const { child, today } = useFamily();
  const records = useStored((view) => listRecords(view, 'milestone', child.id), [child.id]);
  // Null follows the child's age.
  const [chosen, setChosen] = useState(null);
  const band = chosen ?? bandFor(child, today);
  const [younger, older] = [-1, 1].map((step) => AGE_BANDS[AGE_BANDS.indexOf(band) + step]);
  const { corrected } = describeAges(child, today);
  if (!records) return null;
  return (
    <Card group title="Milestones">
      {corrected && <Label size="small" tone="muted">{`Age used: ${corrected} (corrected)`}</Label>}
      <Row>
        <RoundButton
          label="Younger milestones"
          icon="chevron-left"
          disabled={!younger}
          onPress={() => setChosen(younger)}
        />
        <Fill>
          <Label center heading={3} aria-live="polite">{`Around ${bandText(band)}`}</Label>
        </Fill>
        <RoundButton
          label="Older milestones"
          icon="chevron-right"
          disabled={!older}
          onPress={() => setChosen(older)}
        />
      </Row>
      {templatesIn(band).map((template) => (
        <Item
          key={template.templateKey}
          template={template}
          reached={records.find(
            ({ templateKey, achievedAt }) => achievedAt && templateKey === template.templateKey,
          )}
        />
      ))}
      <Label size="caption" tone="muted">
        {CREDIT}
      </Label>
    </Card>
  );
};
