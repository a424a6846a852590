import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Card';
import { Label } from '../../components/Label';
import { SPACE } from '../../constants/theme.js';
import { isDoubleTap } from '../../context/doubleTap.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt, tell, undoAction } from '../../context/notices.js';
import { mayAdd, mayEdit } from '../../rules/roles.js';
import { lastDoseText } from '../../rules/snapshot.js';
import { momentText } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { amendData } from '../../services/store/care.js';
import { writeUndoably } from '../../services/store/changes.js';

export const DueDose = ({ dose }) => {
  const navigation = useNavigation();
  const family = useFamily();
  const { me, child, today, prefs } = family;
  const { name, nextDueAt } = dose.data;

  const give = () => navigation.navigate('Entry', { type: 'medication', preset: { data: { name } } });
  const stop = async () => {
    if (isDoubleTap('stopDose')) return;
    const { undo } = await writeUndoably(store, (view) => amendData(view, dose.id, { nextDueAt: null }));
    tell(`${child.name}: ${name} is no longer due`, [undoAction(undo)]);
  };

  return (
    <View style={styles.dose}>
      <Label bold>{`${name}, due ${momentText(nextDueAt, today, prefs)}`}</Label>
      <Label size="small" tone="muted">
        {lastDoseText(dose, family)}
      </Label>
      <Row wrap>
        {mayAdd(me, 'medication') && (
          <Button quiet grow label="Record dose" aria-label={`Record dose of ${name}`} onPress={give} />
        )}
        {mayEdit(me, dose) && (
          <Button quiet grow label="Stop" aria-label={`Stop ${name}`} onPress={() => attempt(stop)} />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({ dose: { gap: SPACE.xs, marginTop: SPACE.xs } });
