import { Text } from 'react-native';
import { FACE, TYPE } from '../constants/theme.js';
import { themed } from '../context/LookContext';

/** All of the app's text. `size` is a key of TYPE. The 'muted' and 'error' tones are for cards only. */
export const Label = ({ size = 'body', tone = 'ink', bold, heading, center, style, ...rest }) => {
  const styles = useStyles();
  return (
    <Text
      role={heading ? 'heading' : undefined}
      aria-level={heading === true ? 2 : heading}
      style={[styles[size], styles[tone], (bold || heading) && styles.bold, center && styles.center, style]}
      {...rest}
    />
  );
};

const useStyles = themed((palette) => ({
  ...Object.fromEntries(
    Object.entries(TYPE).map(([name, fontSize]) => [
      name,
      { fontSize, lineHeight: Math.round(fontSize * 1.35), fontFamily: FACE.regular },
    ]),
  ),
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  error: { color: palette.error },
  blue: { color: palette.blue.solid },
  bold: { fontFamily: FACE.bold },
  center: { textAlign: 'center' },
}));
