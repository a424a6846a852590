import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { LinkRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { GOAL_STATUSES } from '../../rules/visits.js';
import { listRecords } from '../../services/store/queries.js';
import { useVisits } from '../visits/useVisits.js';
import { VisitRow } from '../visits/VisitRow';

const STATUS_ORDER = ['active', 'paused', 'achieved'];
const PAST_AT_ONCE = 10;

export const HubScreen = ({ navigation }) => {
  const { child } = useFamily();
  const goals = useStored((view) => listRecords(view, 'goal', child.id), [child.id]);
  const visits = useVisits();
  const [pastShown, setPastShown] = useState(PAST_AT_ONCE);
  if (!goals || !visits) return <Page title="Development Hub" />;

  const row = (visit) => <VisitRow key={visit.id} visit={visit} />;
  return (
    <Page title="Development Hub" top={<ChildSwitcher />}>
      <Card group title="Goals">
        {!goals.length && (
          <Label size="small" tone="muted">
            {`Add something that ${child.name} is working on, and keep photos and notes of it together.`}
          </Label>
        )}
        {STATUS_ORDER.flatMap((status) => goals.filter((goal) => goal.status === status)).map((goal) => (
          <LinkRow
            key={goal.id}
            icon="flag-outline"
            hue="green"
            label={goal.title}
            detail={GOAL_STATUSES[goal.status]}
            onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
          />
        ))}
        <Button quiet icon="plus" label="Add a goal" onPress={() => navigation.navigate('GoalForm')} />
      </Card>
      <Card group title="Upcoming visits">
        {!visits.upcoming.length && (
          <Label size="small" tone="muted">
            Add the next pediatric, therapy or specialist visit.
          </Label>
        )}
        {visits.upcoming.map(row)}
        <Button quiet icon="plus" label="Add a visit" onPress={() => navigation.navigate('VisitForm')} />
      </Card>
      {visits.past.length > 0 && (
        <Card group title="Past visits">
          {visits.past.slice(0, pastShown).map(row)}
          {visits.past.length > pastShown && (
            <Button quiet label="Show earlier" onPress={() => setPastShown(pastShown + PAST_AT_ONCE)} />
          )}
        </Card>
      )}
    </Page>
  );
};
