import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { BlankCard } from './Card';

/** A message with one button, over the whole app. */
export const FullNote = ({ action, onPress, ...card }) => (
  <View style={[StyleSheet.absoluteFill, styles.center]}>
    <Backdrop />
    <BlankCard {...card}>
      <Button label={action} onPress={onPress} />
    </BlankCard>
  </View>
);

const styles = StyleSheet.create({ center: { justifyContent: 'center', padding: SPACE.xl } });
