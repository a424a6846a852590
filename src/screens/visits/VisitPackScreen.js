import { useDeferredValue, useState } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { BlankCard, Card, Row } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Choices } from '../../components/Choices';
import { Disclaimer } from '../../components/Disclaimer';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { useFamily } from '../../context/FamilyContext';
import { useOnce } from '../../context/useOnce.js';
import { useStored } from '../../context/useStored.js';
import { datedText, visitTitle } from '../../rules/visits.js';
import { dotted } from '../../rules/wording.js';
import { exportPack } from '../../services/packExport.js';
import { openPack } from '../../services/store/plans.js';
import { PinnedCard } from './PinnedCard';
import { QuestionsCard } from './QuestionsCard';
import { useLeaveIfGone } from './useLeaveIfGone.js';
import { useQuestions } from './useQuestions.js';
import { useVisits } from './useVisits.js';

const Pack = ({ visit, form, onEdit }) => {
  const { child, prefs } = useFamily();
  const visitId = visit.id;
  const pack = useStored((view) => openPack(view, visitId), [visitId]);
  // The observations start below the fold, so the first frame does not wait for them.
  const settled = useDeferredValue(true, false);
  const [busy, setBusy] = useState(false);
  const once = useOnce();
  const exportIt = async () => {
    // A question that is typed and not yet added belongs in the PDF too.
    if (form.unsaved && !(await form.add())) return;
    setBusy(true);
    await exportPack(child, visit, prefs).finally(() => setBusy(false));
  };
  return (
    <>
      <Card group title={visitTitle(visit)}>
        <Label tone="muted">{dotted(child.name, datedText(visit.at, prefs))}</Label>
        {Boolean(visit.notes) && <Label>{visit.notes}</Label>}
        <Row wrap>
          <Button quiet grow icon="pencil-outline" label="Edit visit" onPress={onEdit} />
          <Button
            grow
            icon="export-variant"
            label="Export PDF"
            disabled={busy}
            onPress={() => once(exportIt)}
          />
        </Row>
      </Card>
      {pack && <QuestionsCard questions={pack.questions} form={form} />}
      {pack && settled && (
        <PinnedCard
          title="Observations"
          hint="Pin what you have noticed and want to bring up."
          holder={{ visitId }}
          entries={pack.entries}
          adds={[['healthObs', 'Add an observation']]}
          pickLabel="Pin observations"
        />
      )}
    </>
  );
};

/** Opens on the next appointment with a choice of the others, or with `{ visitId }` on that visit alone. */
export const VisitPackScreen = ({ navigation, route }) => {
  const onlyId = route.params?.visitId;
  const { child, prefs } = useFamily();
  const visits = useVisits();
  const [chosenId, setChosenId] = useState(onlyId);
  const { upcoming = [], past = [] } = visits ?? {};
  const offered = onlyId ? [...upcoming, ...past].filter(({ id }) => id === onlyId) : upcoming;
  const visit = offered.find(({ id }) => id === chosenId) ?? offered[0];
  const form = useQuestions(visit?.id);
  const [question] = useLeaveGuard(form.unsaved && Boolean(visit));
  useLeaveIfGone(onlyId && visits && !visit);

  const add = () => navigation.navigate('VisitForm');
  const options = offered.map(({ id, at }) => ({ value: id, label: datedText(at, prefs) }));
  return (
    <Page
      title="Visit Pack"
      actions={!onlyId && visit && <RoundButton label="Add a visit" icon="plus" onPress={add} />}
      footer={<Disclaimer />}
    >
      {!onlyId && <ChildSwitcher />}
      {offered.length > 1 && (
        <Choices scroll name="Appointment" options={options} value={visit.id} onChange={setChosenId} />
      )}
      {visit && (
        <Pack
          key={visit.id}
          visit={visit}
          form={form}
          onEdit={() => navigation.navigate('VisitForm', { visitId: visit.id })}
        />
      )}
      {visits && !visit && !onlyId && (
        <BlankCard
          icon="clipboard-text-outline"
          title="No upcoming appointment"
          hint={`Add ${child.name}’s next visit, then gather questions and observations for it.`}
        >
          <Button icon="plus" label="Add a visit" onPress={add} />
        </BlankCard>
      )}
      {question}
    </Page>
  );
};
