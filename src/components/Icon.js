import { StyleSheet, Text, View } from 'react-native';
import glyphs from '../constants/glyphs.json';
import { FACE, RADIUS, SIZE } from '../constants/theme.js';
import { usePalette } from '../context/LookContext';

/** A Material Design icon from constants/glyphs.json. Add one with `npm run icons -- <name>`. */
export const Icon = ({ name, color, size = SIZE.icon }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.icon, { color, fontSize: size, lineHeight: size }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

export const IconBadge = ({ name, hue = 'blue', size = SIZE.badge }) => {
  const { solid, tint } = usePalette()[hue];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={name} color={solid} size={Math.round(size * 0.58)} />
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { fontFamily: FACE.icons, userSelect: 'none' },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
