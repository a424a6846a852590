import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Row } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Disclaimer } from '../../components/Disclaimer';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { describeAges } from '../../rules/ages.js';
import { manages } from '../../rules/roles.js';
import { useNextPackAhead } from '../visits/useVisits.js';
import { ChartCard } from './ChartCard';
import { Checklist } from './Checklist';

export const GrowthLeafScreen = ({ navigation }) => {
  const { me, child, today } = useFamily();
  const { age, corrected } = describeAges(child, today);
  useNextPackAhead();
  return (
    <Page tab title="Growth Leaf" footer={<Disclaimer />}>
      <ChildSwitcher />
      {manages(me) && (
        <Row wrap>
          <Button
            quiet
            grow
            icon="flag-outline"
            label="Development Hub"
            onPress={() => navigation.navigate('Hub')}
          />
          <Button
            quiet
            grow
            icon="clipboard-text-outline"
            label="Visit Pack"
            onPress={() => navigation.navigate('VisitPack')}
          />
        </Row>
      )}
      <Card group title={child.name}>
        <Row wrap style={styles.ages}>
          <Label>{`Age ${age}`}</Label>
          {corrected && <Label bold tone="blue">{`Corrected age ${corrected}`}</Label>}
        </Row>
      </Card>
      <ChartCard key={`chart ${child.id}`} />
      {manages(me) && <Checklist key={`checklist ${child.id}`} />}
    </Page>
  );
};

const styles = StyleSheet.create({ ages: { columnGap: SPACE.lg, rowGap: 0 } });
