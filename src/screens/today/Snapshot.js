import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { BlankCard, Card, Fill, Row } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Sums } from '../../components/Sums';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { snapshotCards } from '../../rules/snapshot.js';
import { TRACKER } from '../../rules/trackers.js';
import { useCare } from './CareContext';
import { DueDose } from './DueDose';

const MilkButton = () => {
  const navigation = useNavigation();
  return <Button quiet label="See milk" onPress={() => navigation.navigate('Milk')} />;
};

const CareCard = ({ card: { type, title, value, lines, wide, sums, due } }) => (
  <Card style={[styles.card, wide && styles.wide]}>
    <Row>
      <IconBadge name={TRACKER[type].icon} hue={TRACKER[type].hue} size={wide ? 40 : 32} />
      <Fill>
        <Label size="small" tone="muted">
          {title}
        </Label>
        <Label bold size={wide ? 'display' : 'lead'}>
          {value}
        </Label>
      </Fill>
    </Row>
    {lines.map((line, i) => (
      <Label key={i} size="small" tone="muted" numberOfLines={3}>
        {line}
      </Label>
    ))}
    {sums?.length > 0 && <Sums lead="Today" items={sums} />}
    {due?.map((dose) => (
      <DueDose key={dose.id} dose={dose} />
    ))}
    {type === 'milkStorage' && <MilkButton />}
  </Card>
);

// A save changes one card, and the others are not drawn again.
const SteadyCard = memo(CareCard, (a, b) => JSON.stringify(a.card) === JSON.stringify(b.card));

export const Snapshot = () => {
  const { child, members, prefs, today } = useFamily();
  const { careOf, stock, now } = useCare();
  const cards = snapshotCards({ child, care: careOf(child), stock, members, today, prefs, now });
  return (
    <View role="region" aria-label="Snapshot" style={styles.grid}>
      {cards.map((card) => (
        <SteadyCard key={card.type} card={card} />
      ))}
      {!cards.length && (
        <Fill>
          <BlankCard
            icon="cog-outline"
            title="Every tracker is hidden"
            hint="A parent can show them again in Settings."
          />
        </Fill>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: SPACE.xs, padding: SPACE.md },
  wide: { flexBasis: '100%' },
});
