import { Button } from '../../components/Button';
import { BlankCard, Card } from '../../components/Card';
import { ChildFields, TrackerTicks } from '../../components/ChildFields';
import { Page } from '../../components/Page';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { useFamily } from '../../context/FamilyContext';
import { useChildForm } from '../../context/useChildForm.js';
import { useOnce } from '../../context/useOnce.js';
import { store } from '../../services/record.js';
import { saveChild } from '../../services/store/changes.js';
import { ChildActions } from './ChildActions';

export const ChildScreen = ({ route }) => {
  const { everyChild, selectChild } = useFamily();
  const stored = everyChild.find(({ id }) => id === route.params?.childId);
  const form = useChildForm(stored);
  const [question, leave] = useLeaveGuard(form.touched);
  const once = useOnce();

  const save = async () => {
    const child = form.read();
    if (!child) return false;
    const { id } = await store.write((view) => saveChild(view, child));
    if (!stored) selectChild(id);
    return leave();
  };

  if (route.params?.childId && !stored) {
    return (
      <Page title="Child">
        <BlankCard
          icon="trash-can-outline"
          title="This child was deleted"
          hint="Go back to see the others."
        />
        {question}
      </Page>
    );
  }
  return (
    <Page
      title={stored?.name ?? 'Add a child'}
      lastTry={form.tries}
      footer={<Button label="Save" onPress={() => once(save)} />}
    >
      <Card group>
        <ChildFields {...form} />
      </Card>
      {!stored && (
        <Card group title="Trackers">
          <TrackerTicks {...form} />
        </Card>
      )}
      {stored && <ChildActions child={stored} leave={leave} />}
      {question}
    </Page>
  );
};
