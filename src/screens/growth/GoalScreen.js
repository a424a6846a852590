import { useState } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { Card, Row } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { CheckRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { GOAL_STATUSES, datedText, optionsOf, visitTitle } from '../../rules/visits.js';
import { dotted } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { amendPlan, linkVisit, pinnedEntries } from '../../services/store/plans.js';
import { findRecord } from '../../services/store/shelves.js';
import { PinnedCard } from '../visits/PinnedCard';
import { useLeaveIfGone } from '../visits/useLeaveIfGone.js';
import { useVisits } from '../visits/useVisits.js';
import { VisitRow } from '../visits/VisitRow';

export const GoalScreen = ({ navigation, route }) => {
  const { goalId } = route.params;
  const { prefs } = useFamily();
  const found = useStored(
    (view) => ({ goal: findRecord(view, 'goal', goalId), evidence: pinnedEntries(view, { goalId }) }),
    [goalId],
  );
  const visits = useVisits();
  const [linking, setLinking] = useState(false);
  useLeaveIfGone(found && !found.goal);
  if (!found?.goal || !visits) return <Page title="Goal" />;
  const { goal, evidence } = found;

  const change = (write) => attempt(() => store.write(write));
  const all = [...visits.upcoming, ...visits.past];
  const linked = all.filter(({ id }) => goal.visitIds?.includes(id));
  const edit = () => navigation.navigate('GoalForm', { goalId });

  return (
    <Page title="Goal" actions={<RoundButton label="Edit goal" icon="pencil-outline" onPress={edit} />}>
      <Card group title={goal.title}>
        <Choices
          label="Status"
          options={optionsOf(GOAL_STATUSES)}
          value={goal.status}
          onChange={(status) => change((view) => amendPlan(view, 'goal', goalId, () => ({ status })))}
        />
      </Card>
      <PinnedCard
        title="Evidence"
        hint="Photos, notes and other entries that show how it is going."
        holder={{ goalId }}
        entries={evidence}
        adds={[
          ['note', 'Add a note'],
          ['photo', 'Add a photo'],
        ]}
        pickLabel="Link entries"
      />
      <Card group title="Linked visits">
        {!linked.length && (
          <Label size="small" tone="muted">
            Visits where this goal is worked on.
          </Label>
        )}
        {linked.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
        <Row wrap>
          <Button
            quiet
            grow
            icon="plus"
            label="Add a visit"
            onPress={() => navigation.navigate('VisitForm', { goalId })}
          />
          {all.length > 0 && (
            <Button quiet grow icon="link-variant" label="Link visits" onPress={() => setLinking(true)} />
          )}
        </Row>
      </Card>
      {linking && (
        <Sheet title="Link visits" onClose={() => setLinking(false)}>
          {all.map((visit) => (
            <CheckRow
              key={visit.id}
              label={dotted(visitTitle(visit), datedText(visit.at, prefs))}
              value={linked.includes(visit)}
              onChange={(on) => change((view) => linkVisit(view, goalId, visit.id, on))}
            />
          ))}
          <Button label="Done" onPress={() => setLinking(false)} />
        </Sheet>
      )}
    </Page>
  );
};
