import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Page } from '../../components/Page';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../context/LookContext';

const STEPS = 3;

export const Step = ({ number, ...page }) => {
  const palette = usePalette();
  const progress = (
    <View style={styles.track}>
      <ProgressBar
        aria-label={`Step ${number} of ${STEPS}`}
        animatedValue={number / STEPS}
        color={palette.blue.solid}
        style={[styles.bar, { backgroundColor: palette.card }]}
      />
    </View>
  );
  return <Page first={number === 1} top={progress} {...page} />;
};

const styles = StyleSheet.create({ track: { height: SPACE.xs }, bar: { borderRadius: RADIUS.round } });
