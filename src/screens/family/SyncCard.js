import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card, Fill, Row } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { Label } from '../../components/Label';
import { useSyncStatus } from '../../context/useSharing.js';
import { useSlowOnce } from '../../context/useSlowOnce.js';
import { counted, dotted } from '../../rules/wording.js';
import { familySync } from '../../services/familySync.js';

const KEPT = 'What you log is kept on this phone';
const SYNCING = { icon: 'cloud-sync-outline', hue: 'blue', title: 'Syncing' };
const trouble = (title, hint) => ({ icon: 'cloud-alert-outline', hue: 'amber', title, hint });

const STATES = {
  upToDate: { icon: 'cloud-check-outline', hue: 'green', title: 'Up to date' },
  offline: trouble('Offline', `${KEPT}, and is sent once the family server can be reached.`),
  failed: trouble('Sync did not finish', `${KEPT}, and the app will try again.`),
  signIn: trouble('Signed out', `${KEPT}, and is sent once you sign in again.`),
  notMember: trouble(
    'The server does not know this phone',
    `It may have been restored from a backup. ${KEPT}. Ask a parent for a new invite link.`,
  ),
};

export const SyncCard = () => {
  const navigation = useNavigation();
  const { state, server, waiting } = useSyncStatus();
  const { icon, hue, title, hint } = STATES[state] ?? SYNCING;
  const [busy, once] = useSlowOnce();
  const sync = async () => {
    if (state === 'signIn') await familySync().signInAgain();
    await familySync().syncNow();
  };
  return (
    <Card group role="region" aria-label="Sync">
      <Row>
        <IconBadge name={icon} hue={hue} />
        <Fill>
          <Label bold>{dotted(title, waiting && `${counted(waiting, 'change')} waiting`)}</Label>
          <Label size="small" tone="muted">
            {server}
          </Label>
        </Fill>
      </Row>
      {hint && <Label size="small">{hint}</Label>}
      <Button
        quiet={state !== 'signIn'}
        icon="refresh"
        label={state === 'signIn' ? 'Sign in again' : 'Sync now'}
        disabled={busy}
        onPress={() => once(sync)}
      />
      {state === 'signIn' && (
        <Button quiet label="Enter recovery code" onPress={() => navigation.navigate('Restore')} />
      )}
      {state === 'notMember' && (
        <Button label="Use an invite link" onPress={() => navigation.navigate('Join')} />
      )}
    </Card>
  );
};
