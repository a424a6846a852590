import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/Field';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { useSlowOnce } from '../../context/useSlowOnce.js';
import { familySync } from '../../services/familySync.js';
import { AccessFields, useAccess, useMemberName } from './MemberFields';
import { SecretText } from './SecretText';

const NEW_MEMBER = { role: 'caregiver', childIds: [] };

export const InviteScreen = () => {
  const [checked, setChecked] = useState(false);
  const [name, form] = [useMemberName(checked), useAccess(NEW_MEMBER)];
  const [link, setLink] = useState(null);
  const displayName = name.field.value.trim();
  const [question, leave] = useLeaveGuard(Boolean(displayName) && !link);
  const [busy, once] = useSlowOnce();

  const invite = async () => {
    setChecked(true);
    if (!name.isValid || !form.access) return false;
    setLink((await familySync().invite({ displayName, ...form.access })).link);
    return true;
  };

  const footer = link ? (
    <Button quiet label="Done" onPress={leave} />
  ) : (
    <Button label={busy ? 'Making link…' : 'Make invite link'} disabled={busy} onPress={() => once(invite)} />
  );
  return (
    <Page title="Invite someone" footer={footer}>
      {link ? (
        <Card group title={`Send this link to ${displayName}`}>
          <Label>They can open it, or paste it into the app under “Join a family”.</Label>
          <SecretText noun="link" text={link} />
          <Label size="small" tone="muted">
            It works once, for 7 days, and is shown only now. It also holds the key to your photos, so send it
            to nobody else.
          </Label>
        </Card>
      ) : (
        <Card group>
          <TextField label="Name" {...name.field} />
          <AccessFields {...form} checked={checked} />
        </Card>
      )}
      {question}
    </Page>
  );
};
