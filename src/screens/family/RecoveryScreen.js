import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { failureText } from '../../context/notices.js';
import { familySync } from '../../services/familySync.js';
import { SecretText } from './SecretText';

export const RecoveryScreen = ({ navigation }) => {
  const [{ code, error }, setFound] = useState({});
  useEffect(() => {
    familySync()
      .recoveryCode()
      .then(
        (text) => setFound({ code: text }),
        (failure) => setFound({ error: failureText(failure) }),
      );
  }, []);
  return (
    <Page title="Recovery code" footer={<Button quiet label="Done" onPress={() => navigation.goBack()} />}>
      <Card group title="Keep this somewhere safe">
        <Label>
          If this phone is lost, this code brings back the shared record and its photos on a new one.
        </Label>
        {code && <SecretText noun="code" text={code} />}
        <Field
          error={error}
          hint="A password manager is a good place. Anyone who has the code can open the record as you. You can see it again in Settings."
        />
      </Card>
    </Page>
  );
};
