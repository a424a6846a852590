import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { inviteLinks, parseInvite } from '../../rules/invitations.js';
import { familySync } from '../../services/familySync.js';
import { DataCard } from '../data/DataCard';
import { PastedField, usePasted } from './Pasted';

const JoinPage = ({ link }) => {
  const form = usePasted(link, (text) => familySync().join(text));
  const invite = parseInvite(form.text);
  const server = invite?.server;
  const hasRecord = form.failure?.details?.hasRecord;
  return (
    <Page
      title="Join a family"
      footer={<Button label={form.busy ? 'Joining…' : 'Join'} disabled={form.busy} onPress={form.submit} />}
    >
      <Card group>
        <PastedField
          label="Invite link"
          hint={!server && 'Paste the link that a parent sent you.'}
          form={form}
        />
      </Card>
      {server && !hasRecord && (
        <Card group title="Join this family?">
          <Label>
            Its record is kept on <Label bold>{server}</Label>. What you log will be sent there, and the
            family’s members will see it.
          </Label>
          <Label size="small" tone="muted">
            Join only if you know who sent you this link.
          </Label>
        </Card>
      )}
      {invite && !hasRecord && Platform.OS === 'web' && (
        <Card group>
          <Field hint="An invite works only once. If you have the phone app, join there instead of in this browser.">
            <Button
              quiet
              icon="cellphone"
              label="Open in the phone app"
              onPress={() => Linking.openURL(inviteLinks(invite).appLink, '_self')}
            />
          </Field>
        </Card>
      )}
      {hasRecord && <DataCard />}
    </Page>
  );
};

/** Opens with `{ link }` when an invite link opened the app. */
export const JoinScreen = ({ route: { params: { link = '' } = {} } }) => <JoinPage key={link} link={link} />;
