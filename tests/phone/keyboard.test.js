import { TextInput } from 'react-native';
import { revealFocusedField } from '../../src/components/revealFocusedField.js';

const box = (top, height) => ({ getBoundingClientRect: () => ({ top, height, bottom: top + height }) });

// The page shows from 100 to 400 on the screen, and is scrolled by 50.
test.each([
  ['under the keyboard is scrolled clear of it', box(500, 72), [[{ y: 238 }]]],
  ['in view stays', box(300, 72), []],
  ['taller than the page stays', box(200, 600), []],
])('a field %s', (_, field, scrolls) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scrollTo = jest.fn();
  revealFocusedField({
    scrollTo,
    getNativeScrollRef: () => box(100, 300),
    getInnerViewRef: () => box(50, 900),
  });
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
