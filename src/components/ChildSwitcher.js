import { ScrollView, View } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SPACE } from '../constants/theme.js';
import { useFamily } from '../context/FamilyContext';
import { themed } from '../context/LookContext';
import { Label } from './Label';
import { Tap } from './Tap';
import { useIsCramped } from './useIsCramped.js';

/** `linesOf(child)` gives the lines under each name. Without it, an only child needs no switcher. */
export const ChildSwitcher = ({ linesOf }) => {
  const { children, child: chosen, selectChild } = useFamily();
  const [styles, cramped] = [useStyles(), useIsCramped()];
  if (!linesOf && children.length < 2) return null;
  const several = children.length > 1;
  const row = (
    <View role="radiogroup" aria-label="Child" style={styles.row}>
      {children.map((child) => {
        const on = child.id === chosen.id;
        const text = {
          numberOfLines: 1,
          maxFontSizeMultiplier: BAR_TEXT_SCALE,
          style: on && several && styles.onText,
        };
        return (
          <Tap
            key={child.id}
            role="radio"
            aria-checked={on}
            style={[
              styles.child,
              children.length > (cramped ? 1 : 2) && linesOf && styles.narrow,
              children.length > 3 && styles.fixed,
              on && several && styles.on,
            ]}
            onPress={() => selectChild(child.id)}
          >
            <Label bold size={several ? 'body' : 'title'} {...text}>
              {child.name}
            </Label>
            {linesOf?.(child).map((line, i) => (
              <Label key={i} size={several ? 'caption' : 'small'} tone="muted" {...text} numberOfLines={2}>
                {line}
              </Label>
            ))}
          </Tap>
        );
      })}
    </View>
  );
  return children.length > 3 ? <ScrollView horizontal>{row}</ScrollView> : row;
};

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.xs + 2 },
  child: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + 2,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  narrow: { paddingHorizontal: SPACE.xs + 2, justifyContent: 'flex-start' },
  fixed: { flexBasis: 'auto', flexShrink: 0, width: 104 },
  on: { backgroundColor: palette.blue.fill },
  onText: { color: palette.blue.onFill },
}));
