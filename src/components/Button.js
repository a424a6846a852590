import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';

/** Filled for a screen's main action, `quiet` for the others, and `danger` where something is lost. */
export const Button = ({ label, icon, quiet, danger, grow, ...rest }) => {
  const styles = useStyles();
  const hue = usePalette()[danger ? 'coral' : 'blue'];
  const color = quiet ? hue.solid : hue.onFill;
  return (
    <Tap
      aria-label={label}
      style={[styles.button, quiet ? styles.quiet : { backgroundColor: hue.fill }, grow && styles.grow]}
      {...rest}
    >
      {icon && <Icon name={icon} color={color} />}
      <Label bold center style={[styles.text, { color }]}>
        {label}
      </Label>
    </Tap>
  );
};

/** The round white button of headers. */
export const RoundButton = ({ label, icon, filled, ...rest }) => {
  const [styles, palette] = [useStyles(), usePalette()];
  return (
    <Tap aria-label={label} style={[styles.round, filled && styles.filled]} {...rest}>
      <Icon name={icon} color={filled ? palette.blue.onFill : palette.ink} />
    </Tap>
  );
};

const useStyles = themed((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  quiet: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.line },
  grow: { flexGrow: 1 },
  text: { flexShrink: 1 },
  round: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  filled: { backgroundColor: palette.blue.fill },
}));
