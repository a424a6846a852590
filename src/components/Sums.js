import { RADIUS, SPACE } from '../constants/theme.js';
import { themed } from '../context/LookContext';
import { Row } from './Card';
import { Label } from './Label';

/** Short figures side by side, each kept whole when the line wraps. */
export const Sums = ({ lead, items }) => {
  const styles = useStyles();
  return (
    <Row wrap style={styles.row}>
      {lead && (
        <Label size="small" tone="muted">
          {lead}
        </Label>
      )}
      {items.map((text) => (
        <Label key={text} bold size="small" style={styles.sum}>
          {text}
        </Label>
      ))}
    </Row>
  );
};

const useStyles = themed((palette) => ({
  row: { gap: SPACE.xs },
  sum: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    backgroundColor: palette.blue.tint,
  },
}));
