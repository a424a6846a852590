import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { Field } from './Field';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';

const Option = ({ role, on, label, icon, style, onPress }) => {
  const [styles, palette] = [useStyles(), usePalette()];
  return (
    <Tap
      role={role}
      aria-label={label}
      {...(role === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on })}
      style={[styles.option, on && styles.on, style]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color={on ? palette.blue.onFill : palette.muted} />}
      <Label bold center size="small" style={[styles.text, on && styles.onText]}>
        {label}
      </Label>
    </Tap>
  );
};

/**
 * One of a few `options` (`{ value, label }`), side by side and filled blue when chosen. They wrap, or
 * with `scroll` run off the edge. With `tabs` they switch the page. `name` labels them unseen.
 */
export const Choices = ({ label, name = label, options, value, onChange, error, hint, tabs, scroll }) => {
  const styles = useStyles();
  const group = (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={name}
      style={[styles.row, !scroll && styles.wrap]}
    >
      {options.map((option) => (
        <Option
          key={option.value}
          role={tabs ? 'tab' : 'radio'}
          label={option.label}
          on={option.value === value}
          style={scroll ? styles.pill : styles.share}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return (
    <Field label={label} error={error} hint={hint}>
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Field>
  );
};

/** Any number of `options`; `values` is the list of those ticked. */
export const Ticks = ({ label, options, values, onChange, error, hint }) => {
  const styles = useStyles();
  const toggle = (value) =>
    onChange(values.includes(value) ? values.filter((v) => v !== value) : [...values, value]);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.row, styles.wrap]}>
        {options.map(({ value, label: text }) => (
          <Option
            key={value}
            role="checkbox"
            label={text}
            icon={values.includes(value) ? 'checkbox-marked' : 'checkbox-blank-outline'}
            on={values.includes(value)}
            style={styles.tick}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </Field>
  );
};

/** Buttons that fill in a field. Each item is `{ label, onPress }`. */
export const Shortcuts = ({ items }) => {
  const styles = useStyles();
  if (!items.length) return null;
  return (
    <View style={[styles.row, styles.wrap]}>
      {items.map(({ label, onPress }) => (
        <Tap key={label} style={styles.shortcut} onPress={onPress}>
          <Label bold size="small" tone="blue" numberOfLines={1}>
            {label}
          </Label>
        </Tap>
      ))}
    </View>
  );
};

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.xs + 2 },
  wrap: { flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs + 2,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  share: { flexGrow: 1 },
  pill: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.round },
  tick: { flexGrow: 1, flexBasis: 130, justifyContent: 'flex-start', paddingHorizontal: SPACE.sm },
  on: { backgroundColor: palette.blue.fill, borderColor: palette.blue.solid },
  text: { flexShrink: 1 },
  onText: { color: palette.blue.onFill },
  shortcut: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.blue.tint,
  },
}));
