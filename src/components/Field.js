import { TextInput, View } from 'react-native';
import { FACE, RADIUS, SIZE, SPACE, TYPE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { Row } from './Card';
import { Label } from './Label';
import { useWrongField } from './useErrorInView.js';

/** A label above its control, and the error or hint below. */
export const Field = ({ label, hint, error, children }) => (
  <View ref={useWrongField(Boolean(error))} style={useFieldStyles().field}>
    {label && (
      <Label bold size="small">
        {label}
      </Label>
    )}
    {children}
    {error ? (
      <Label role="alert" size="small" tone="error">
        {error}
      </Label>
    ) : (
      hint && (
        <Label size="small" tone="muted">
          {hint}
        </Label>
      )
    )}
  </View>
);

/** The bare input, with its `unit` beside it. */
export const Input = ({ label, unit, error, onChange, style, ...rest }) => {
  const styles = useFieldStyles();
  return (
    <Row style={styles.grow}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        placeholderTextColor={usePalette().muted}
        onChangeText={onChange}
        style={[styles.box, styles.input, rest.multiline && styles.tall, error && styles.wrong, style]}
        {...rest}
      />
      {unit && <Label tone="muted">{unit}</Label>}
    </Row>
  );
};

export const TextField = ({ hint, children, ...rest }) => (
  <Field label={rest.label} hint={hint} error={rest.error}>
    <Input {...rest} />
    {children}
  </Field>
);

export const useFieldStyles = themed((palette) => ({
  field: { gap: SPACE.xs + 2 },
  grow: { flexGrow: 1, flexShrink: 1 },
  box: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    width: '100%',
    color: palette.ink,
    fontFamily: FACE.regular,
    fontSize: TYPE.body,
  },
  tall: { minHeight: 1.5 * SIZE.target, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  wrong: { borderColor: palette.error },
}));
