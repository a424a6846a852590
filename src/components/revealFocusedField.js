import { TextInput } from 'react-native';
import { SPACE } from '../constants/theme.js';

/**
 * Scrolls to the field being typed in, if the keyboard has pushed the foot of the page over it.
 * Android and browsers do this by themselves. A field taller than the page is left where it was tapped.
 */
export const revealFocusedField = (scroll) => {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scroll) return;
  const frame = scroll.getNativeScrollRef().getBoundingClientRect();
  const { bottom, height } = field.getBoundingClientRect();
  if (bottom <= frame.bottom || height > frame.height) return;
  const contentTop = scroll.getInnerViewRef().getBoundingClientRect().top;
  scroll.scrollTo({ y: bottom - contentTop + Math.min(SPACE.lg, frame.height - height) - frame.height });
};
