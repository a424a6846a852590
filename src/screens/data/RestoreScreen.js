import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { failureText, tell } from '../../context/notices.js';
import { useOnce } from '../../context/useOnce.js';
import { useIsShared } from '../../context/useSharing.js';
import { parseRecoveryCode } from '../../rules/invitations.js';
import { counted } from '../../rules/wording.js';
import { familySync } from '../../services/familySync.js';
import { pickExport, restoreRecord } from '../../services/transfer.js';
import { PastedField, usePasted } from '../family/Pasted';
import { useLongJob } from './useLongJob.js';

const FromExport = () => {
  const [progress, run] = useLongJob('Restoring');
  const [error, setError] = useState(null);
  const once = useOnce();

  const restore = async () => {
    const file = await pickExport();
    if (!file) return;
    setError(null);
    const manifest = await run((onProgress) => restoreRecord(file, onProgress));
    if (!manifest) return;
    const missing = manifest.missingPhotos.length;
    tell(missing ? `Restored. The export lacked ${counted(missing, 'photo')}.` : 'Your record is restored');
  };

  return (
    <Card group title="From an export">
      <Label tone="muted">Choose the zip that Export made on your other phone.</Label>
      <Field error={error}>
        <Button
          icon="archive-outline"
          label="Choose an export"
          onPress={() => once(() => restore().catch((failure) => setError(failureText(failure))))}
        />
      </Field>
      {progress}
    </Card>
  );
};

const FromRecoveryCode = () => {
  const form = usePasted('', (code) => familySync().restore(code));
  const server = parseRecoveryCode(form.text)?.server;
  return (
    <Card group title="From your family server">
      <PastedField
        label="Recovery code"
        hint={
          server ? `This signs in to ${server}.` : 'If sharing was on, this brings back the shared record.'
        }
        form={form}
      />
      <Button
        quiet
        icon="key-outline"
        label={form.busy ? 'Signing in…' : 'Use recovery code'}
        disabled={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
};

export const RestoreScreen = () => (
  <Page title="Restore">
    {!useIsShared() && <FromExport />}
    <FromRecoveryCode />
  </Page>
);
