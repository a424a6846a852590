import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { TrackerSheet } from '../../components/TrackerSheet';
import { useFamily } from '../../context/FamilyContext';
import { daysBetween } from '../../rules/days.js';
import { daysLater } from '../../rules/review.js';

/** Opens the entry form for a daycare entry on `date`. */
export const AddByHand = ({ date, ...button }) => {
  const navigation = useNavigation();
  const { prefs, today } = useFamily();
  const [choosing, setChoosing] = useState(false);
  const add = (type) => {
    const startAt = daysLater(Date.now(), daysBetween(today, date), prefs.timeZone);
    navigation.navigate('Entry', { type, preset: { source: 'daycare', startAt } });
  };
  return (
    <>
      <Button quiet {...button} onPress={() => setChoosing(true)} />
      {choosing && <TrackerSheet onChoose={add} onClose={() => setChoosing(false)} />}
    </>
  );
};
