import { Button } from '../../components/Button';
import { BlankCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { useFamily } from '../../context/FamilyContext';
import { useIsShared, useSyncStatus } from '../../context/useSharing.js';
import { manages } from '../../rules/roles.js';

const ICON = 'account-child-outline';

/** Stands in for a tab that shows one child, while there is none to show. */
export const NoChildScreen = ({ route, navigation }) => {
  const { me, everyChild } = useFamily();
  const [shared, { state }] = [useIsShared(), useSyncStatus()];
  const open = (label, screen, quiet) => (
    <Button quiet={quiet} label={label} onPress={() => navigation.navigate(screen)} />
  );

  const card = () => {
    if (shared && !everyChild.length && state !== 'upToDate') {
      return (
        <BlankCard
          icon="cloud-sync-outline"
          title="Waiting for the family’s record"
          hint="It shows here once this phone has synced."
        >
          {open('See sync status', 'Family', true)}
        </BlankCard>
      );
    }
    if (!manages(me)) {
      return (
        <BlankCard icon={ICON} title="No child to show" hint="Ask a parent to share a child with you." />
      );
    }
    const hint = everyChild.length
      ? 'Every child is archived. Unarchive one in Settings, or add another.'
      : 'Add a child to start logging.';
    return (
      <BlankCard icon={ICON} title="No child to show" hint={hint}>
        {open('Add a child', 'Child')}
      </BlankCard>
    );
  };

  return (
    <Page tab title={route.name}>
      {card()}
    </Page>
  );
};
