import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SIZE, SPACE } from '../constants/theme.js';
import { usePalette } from '../context/LookContext';
import { Fill } from './Card';
import { Icon, IconBadge } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';

const Words = ({ label, detail }) => (
  <Fill>
    <Label>{label}</Label>
    {Boolean(detail) && (
      <Label size="small" tone="muted">
        {detail}
      </Label>
    )}
  </Fill>
);

/** A row in a card that leads somewhere. */
export const LinkRow = ({ label, detail, icon, hue, onPress }) => (
  <Tap aria-label={detail ? `${label}, ${detail}` : label} style={styles.row} onPress={onPress}>
    {icon && <IconBadge name={icon} hue={hue} />}
    <Words label={label} detail={detail} />
    <Icon name="chevron-right" color={usePalette().muted} />
  </Tap>
);

/** `name` is what is read out, where the label alone would not tell two rows apart. */
/** The same row, where it leads nowhere. */
export const FactRow = ({ label, detail, icon, hue }) => (
  <View accessible style={[styles.row, styles.tall]}>
    {icon && <IconBadge name={icon} hue={hue} />}
    <Words label={label} detail={detail} />
  </View>
);

const ToggleRow = ({ label, name = label, value, onChange, ...rest }) => (
  <Tap aria-label={name} aria-checked={value} style={styles.row} onPress={() => onChange(!value)} {...rest} />
);

export const CheckRow = ({ detail, ...row }) => {
  const palette = usePalette();
  return (
    <ToggleRow role="checkbox" {...row}>
      <Icon
        name={row.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={row.value ? palette.blue.solid : palette.muted}
        size={26}
      />
      <Words label={row.label} detail={detail} />
    </ToggleRow>
  );
};

/** The whole row is the switch; the drawn one only shows its state. */
export const SwitchRow = (row) => (
  <ToggleRow role="switch" {...row}>
    <Words label={row.label} />
    <View aria-hidden inert style={styles.still}>
      <Switch value={row.value} color={usePalette().blue.solid} />
    </View>
  </ToggleRow>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tall: { minHeight: SIZE.target },
  still: { pointerEvents: 'none' },
});
