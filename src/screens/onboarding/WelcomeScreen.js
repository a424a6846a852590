import { Button } from '../../components/Button';
import { Card, Fill, Row } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { Label } from '../../components/Label';
import { LockSwitch } from '../../components/LockSwitch';
import { RemovedCard } from './RemovedCard';
import { Step } from './Step';

const PROMISES = [
  ['baby-bottle-outline', 'blue', 'Log care in a tap', 'Feeds, sleep and diapers, with or without a signal.'],
  [
    'book-open-page-variant-outline',
    'coral',
    'Keep each day as a story',
    'Written on this phone, and kept once a parent approves it.',
  ],
  [
    'lock-outline',
    'green',
    'Private to your family',
    'No account. Nothing leaves this phone unless you share it.',
  ],
];

export const WelcomeScreen = ({ navigation }) => (
  <Step
    number={1}
    title="Welcome"
    footer={
      <>
        <Button label="Continue" onPress={() => navigation.navigate('FirstChild')} />
        <Row wrap>
          <Button quiet grow label="Join a family" onPress={() => navigation.navigate('Join')} />
          <Button quiet grow label="Restore" onPress={() => navigation.navigate('Restore')} />
        </Row>
      </>
    }
  >
    <RemovedCard />
    <Card group>
      {PROMISES.map(([icon, hue, title, text]) => (
        <Row key={title}>
          <IconBadge name={icon} hue={hue} size={48} />
          <Fill>
            <Label bold>{title}</Label>
            <Label size="small" tone="muted">
              {text}
            </Label>
          </Fill>
        </Row>
      ))}
    </Card>
    <Card group>
      <LockSwitch />
    </Card>
  </Step>
);
