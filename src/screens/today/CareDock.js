import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, IconBadge } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Tap } from '../../components/Tap';
import { useIsCramped } from '../../components/useIsCramped.js';
import { BAR_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { themed, usePalette } from '../../context/LookContext';
import { mayAdd } from '../../rules/roles.js';
import { TRACKER, TRACKERS } from '../../rules/trackers.js';
import { useCare } from './CareContext';
import { oneTapsFor } from './oneTaps.js';
import { useOneTap } from './useOneTap.js';

const BAR_TEXT = { maxFontSizeMultiplier: BAR_TEXT_SCALE };

const Tile = memo(function Tile({ slot, type, icon, name, text, detail, disabled, onPress }) {
  const styles = useStyles();
  const { fill, onFill } = usePalette()[TRACKER[type].hue];
  return (
    <Tap
      aria-label={name}
      disabled={disabled}
      style={[styles.tile, { backgroundColor: fill }]}
      onPress={() => onPress(slot)}
    >
      <Icon name={icon ?? TRACKER[type].icon} color={onFill} size={20} />
      <View style={styles.words}>
        <Label bold size="small" numberOfLines={detail ? 1 : 2} style={{ color: onFill }} {...BAR_TEXT}>
          {text}
        </Label>
        {Boolean(detail) && (
          <Label size="caption" numberOfLines={1} style={{ color: onFill }} {...BAR_TEXT}>
            {detail}
          </Label>
        )}
      </View>
    </Tap>
  );
});

const QuickAdd = memo(function QuickAdd({ types }) {
  const [navigation, styles] = [useNavigation(), useStyles()];
  const trackers = types.split(' ').map((type) => TRACKER[type]);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.quickRow}>
      {trackers.map(({ type, label, short, icon, hue }) => (
        <Tap
          key={type}
          aria-label={`Log ${label.toLowerCase()}`}
          // With more than fit, the last one in view is cut, to show that the bar scrolls.
          style={[styles.quick, trackers.length > 8 && styles.roomy]}
          onPress={() => navigation.navigate('Entry', { type })}
        >
          <IconBadge name={icon} hue={hue} size={36} />
          <Label size="caption" {...BAR_TEXT}>
            {short ?? label}
          </Label>
        </Tap>
      ))}
    </ScrollView>
  );
});

/** The one-tap buttons and the quick-add bar, fixed at the foot of Today. */
export const CareDock = () => {
  const { me, child, prefs } = useFamily();
  const { careOf, now } = useCare();
  const [styles, cramped] = [useStyles(), useIsCramped()];
  const buttonsOf = (one) => oneTapsFor(one, careOf(one), { me, prefs, now, cramped });
  const buttons = buttonsOf(child);
  const press = useOneTap(buttonsOf);

  // One lasting handler, so that a save draws again only the tiles whose words changed.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = (slot) => press(buttons.find((button) => button.slot === slot));
  });
  const onPress = useCallback((slot) => latest.current(slot), []);

  // A relative logs only photos and notes, so those stay in reach whatever the child's trackers are.
  const allowed = TRACKERS.map(({ type }) => type).filter((type) => mayAdd(me, type));
  const types =
    me.role === 'relative' ? allowed : allowed.filter((type) => child.visibleTrackers.includes(type));
  if (!types.length) return null;
  return (
    <View style={styles.dock}>
      {buttons.length > 0 && (
        <View style={styles.tiles}>
          {buttons.map(({ slot, type, icon, name, text, detail, disabled }) => (
            <Tile key={slot} {...{ slot, type, icon, name, text, detail, disabled, onPress }} />
          ))}
        </View>
      )}
      <QuickAdd types={types.join(' ')} />
    </View>
  );
};

const useStyles = themed((palette) => ({
  dock: {
    gap: SPACE.xs + 2,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
    backgroundColor: palette.card,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs + 2, paddingHorizontal: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    height: SIZE.tile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1 },
  quickRow: { flexGrow: 1 },
  quick: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 1 },
  roomy: { minWidth: SIZE.target + SPACE.xs, paddingHorizontal: SPACE.xs },
}));
