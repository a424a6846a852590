import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { themed } from '../context/LookContext';
import { IconBadge } from './Icon';
import { Label } from './Label';

export const Card = ({ title, group, style, children, ...rest }) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, group && styles.group, style]} {...rest}>
      {title && (
        <Label heading size="lead">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
};

/** What a list shows when it has nothing: `hint` names the next step. */
export const BlankCard = ({ icon, title, hint, children }) => (
  <Card style={layout.blank}>
    <IconBadge name={icon} size={56} />
    <Label bold center size="lead">
      {title}
    </Label>
    <Label center size="small" tone="muted">
      {hint}
    </Label>
    {children}
  </Card>
);

/** Things side by side. With `wrap`, they flow onto more lines. */
export const Row = ({ wrap, style, ...rest }) => (
  <View style={[layout.row, wrap && layout.wrap, style]} {...rest} />
);

/** The part of a Row that takes the room left over. */
export const Fill = ({ style, ...rest }) => <View style={[layout.fill, style]} {...rest} />;

const layout = StyleSheet.create({
  blank: { alignItems: 'center', padding: SPACE.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

const useStyles = themed((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  group: { borderRadius: RADIUS.group },
}));
