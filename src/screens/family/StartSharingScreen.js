import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/Field';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { DEFAULT_SERVER } from '../../config/server.js';
import { useSlowOnce } from '../../context/useSlowOnce.js';
import { parseServerAddress } from '../../rules/invitations.js';
import { familySync } from '../../services/familySync.js';
import { useMemberName } from './MemberFields';

export const StartSharingScreen = ({ navigation }) => {
  const [address, setAddress] = useState(DEFAULT_SERVER ?? '');
  const [checked, setChecked] = useState(false);
  const name = useMemberName(checked);
  const [busy, once] = useSlowOnce();
  const server = parseServerAddress(address);

  const start = async () => {
    setChecked(true);
    if (!name.isValid || !server) return false;
    await familySync().turnOn({ server, displayName: name.field.value });
    if (navigation.isFocused()) navigation.replace('Recovery');
    return true;
  };

  return (
    <Page
      title="Turn on sharing"
      footer={<Button label={busy ? 'Turning on…' : 'Turn on'} disabled={busy} onPress={() => once(start)} />}
    >
      <Card group>
        <TextField label="Your name" hint="The others will see it on what you log." {...name.field} />
        {!DEFAULT_SERVER && (
          <TextField
            label="Server address"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            hint="Whoever runs your family’s server can tell you."
            error={checked && !server && 'Enter an address such as https://family.example.org.'}
            value={address}
            onChange={setAddress}
          />
        )}
      </Card>
      <Card group title="What leaves this phone">
        <Label>
          The record is copied to <Label bold>{server ?? 'your family’s server'}</Label>, and from there to
          the people you invite.
        </Label>
        <Label size="small" tone="muted">
          Whoever runs that server can read the record, but cannot open its photos. Story drafts stay here.
        </Label>
      </Card>
    </Page>
  );
};
