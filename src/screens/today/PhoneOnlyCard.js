import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card, Row } from '../../components/Card';
import { Label } from '../../components/Label';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useIsShared } from '../../context/useSharing.js';
import { store } from '../../services/record.js';
import { saveSettings } from '../../services/store/changes.js';

const dismiss = () => attempt(() => store.write((view) => saveSettings(view, { phoneOnlySeen: true })));

export const PhoneOnlyCard = () => {
  const [navigation, { settings }, shared] = [useNavigation(), useFamily(), useIsShared()];
  if (shared !== false || settings.phoneOnlySeen) return null;
  return (
    <Card group title="This record is on this phone only">
      <Label size="small" tone="muted">
        The phone’s own backup leaves it out. To keep a copy, turn on sharing, or export it from Settings.
      </Label>
      <Row wrap>
        <Button quiet grow label="Set up sharing" onPress={() => navigation.navigate('Family')} />
        <Button quiet grow label="Not now" onPress={dismiss} />
      </Row>
    </Card>
  );
};
