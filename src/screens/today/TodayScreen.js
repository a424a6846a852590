import { Button, RoundButton } from '../../components/Button';
import { Fill, Row } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useFamily } from '../../context/FamilyContext';
import { ageText } from '../../rules/ages.js';
import { manages } from '../../rules/roles.js';
import { statusLines } from '../../rules/snapshot.js';
import { dateText, dotted } from '../../rules/wording.js';
import { CareProvider, useCare } from './CareContext';
import { CareDock } from './CareDock';
import { DamageCard } from './DamageCard';
import { PhoneOnlyCard } from './PhoneOnlyCard';
import { Snapshot } from './Snapshot';
import { SyncLine } from './SyncLine';

const StatusSwitcher = () => {
  const { children, today } = useFamily();
  const { careOf, now } = useCare();
  const linesOf = (child) => {
    const [fed, timers] = statusLines(careOf(child), now);
    const lead = timers || ageText(child.birthDate, today);
    return children.length > 1 ? [fed, lead] : [dotted(lead, fed)];
  };
  return <ChildSwitcher linesOf={linesOf} />;
};

const Heading = ({ navigation }) => {
  const { me, prefs, today } = useFamily();
  return (
    <Row>
      <Fill>
        <Label heading={1} size="title">
          Today
        </Label>
        <SyncLine>
          <Label size="small">{dateText(today, prefs, 'weekday')}</Label>
        </SyncLine>
      </Fill>
      {manages(me) && (
        <RoundButton label="Scan report" icon="line-scan" onPress={() => navigation.navigate('Scan')} />
      )}
      <Button
        quiet
        icon="book-open-page-variant-outline"
        label="Story"
        onPress={() => navigation.navigate('Story')}
      />
    </Row>
  );
};

export const TodayScreen = ({ navigation }) => (
  <CareProvider>
    <Page tab top={<StatusSwitcher />} dock={<CareDock />}>
      <Heading navigation={navigation} />
      <DamageCard />
      <Snapshot />
      <PhoneOnlyCard />
    </Page>
  </CareProvider>
);
