import { StyleSheet } from 'react-native';
import { DISCLAIMER } from '../constants/disclaimer.js';
import { BAR_TEXT_SCALE, SPACE } from '../constants/theme.js';
import { Card } from './Card';
import { Label } from './Label';

/** Put it in a Page's `footer`, where it stays in view. It cannot be dismissed. */
export const Disclaimer = () => (
  <Card role="note" style={styles.card}>
    <Label size="caption" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
      {DISCLAIMER}
    </Label>
  </Card>
);

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md } });
