import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BlankCard, Card, Fill, Row } from '../../components/Card';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useIsCramped } from '../../components/useIsCramped.js';
import { useNow } from '../../context/clock.js';
import { isDoubleTap } from '../../context/doubleTap.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt, tell, undoAction } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { expiryOf, isExpired } from '../../rules/milk.js';
import { mayAdd, mayEdit } from '../../rules/roles.js';
import { quantityText } from '../../rules/units.js';
import { momentText } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { amendData } from '../../services/store/care.js';
import { writeUndoably } from '../../services/store/changes.js';
import { milkStock } from '../../services/store/queries.js';

const PLACES = { fridge: 'Fridge', freezer: 'Freezer' };

const Bag = ({ bag, now, onEdit }) => {
  const { me, prefs, today } = useFamily();
  const cramped = useIsCramped();
  const amount = quantityText('volume', bag.data.amountMl, prefs.units);
  const [stored, expiry] = [bag.startAt, expiryOf(bag)].map((at) => momentText(at, today, prefs));
  const expired = isExpired(bag, now);
  const markUsed = async () => {
    if (isDoubleTap('used milk')) return;
    const { undo } = await writeUndoably(store, (view) => amendData(view, bag.id, { used: true }));
    tell(`${amount} marked as used`, [undoAction(undo)]);
  };
  return (
    <Row wrap={cramped}>
      <Fill style={cramped && styles.ownLine}>
        <Label bold>{amount}</Label>
        <Label size="small" tone="muted">{`Stored ${stored}`}</Label>
        <Label size="small" bold={expired} tone={expired ? 'error' : 'muted'}>
          {`${expired ? 'Expired' : 'Use by'} ${expiry}`}
        </Label>
      </Fill>
      {mayEdit(me, bag) && (
        <>
          <Button
            quiet
            grow={cramped}
            label="Edit"
            aria-label={`Edit ${amount}, stored ${stored}`}
            onPress={onEdit}
          />
          <Button
            grow={cramped}
            label="Used"
            aria-label={`Used ${amount}, stored ${stored}`}
            onPress={() => attempt(markUsed)}
          />
        </>
      )}
    </Row>
  );
};

/** One stock for all of the children, oldest first. */
export const MilkScreen = ({ navigation }) => {
  const { me, everyChild } = useFamily();
  const now = useNow();
  const stock = useStored(
    (view) =>
      milkStock(
        view,
        everyChild.map(({ id }) => id),
      ),
    [everyChild],
  );
  const add = () => navigation.navigate('Entry', { type: 'milkStorage' });
  return (
    <Page
      title="Stored milk"
      footer={mayAdd(me, 'milkStorage') && <Button icon="plus" label="Store milk" onPress={add} />}
    >
      {stock?.length === 0 && (
        <BlankCard
          icon="fridge-outline"
          title="No milk is stored"
          hint="Each bag or bottle that you store shows here, oldest first."
        />
      )}
      {Object.entries(PLACES).map(([place, title]) => {
        const bags = stock?.filter(({ data }) => data.location === place) ?? [];
        return (
          bags.length > 0 && (
            <Card group key={place} title={title}>
              {bags.map((bag) => (
                <Bag
                  key={bag.id}
                  bag={bag}
                  now={now}
                  onEdit={() => navigation.navigate('Entry', { entryId: bag.id })}
                />
              ))}
            </Card>
          )
        );
      })}
    </Page>
  );
};

const styles = StyleSheet.create({ ownLine: { minWidth: '100%' } });
