import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme.js';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Tap = ({ role = 'button', style, ...rest }) => {
  // In a browser, Pressable answers the space bar on buttons only.
  const onKeyDown = (event) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    rest.onPress();
  };
  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' ? undefined : onKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.off]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.6 },
  off: { opacity: 0.45 },
});
