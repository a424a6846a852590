import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme.js';
import { usePalette } from '../context/LookContext';

/** A thin bar. `track` names the palette's colour for the part that is not done. */
export const Progress = ({ label, fraction, track = 'line' }) => {
  const palette = usePalette();
  return (
    <View style={styles.track}>
      <ProgressBar
        aria-label={label}
        animatedValue={fraction}
        color={palette.blue.solid}
        style={[styles.bar, { backgroundColor: palette[track] }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({ track: { height: SPACE.xs }, bar: { borderRadius: RADIUS.round } });
