import { fireEvent, screen } from '@testing-library/react-native';
import {
  IOS,
  answerDialog,
  control,
  has,
  launchApp,
  launchWithChild,
  logBottle,
  pickDate,
  relaunchApp,
  settle,
  shows,
  tap,
  type,
  wheel,
} from './app.js';
import { device } from './standIns/device.js';

test('from onboarding to an approved story that is read aloud', async () => {
  await launchApp();
  await tap('Continue');
  await type('Name', 'Mia');
  await pickDate('Birth date', new Date(2026, 10, 1, 12));
  await tap('Continue');
  await tap('Start');

  await logBottle('900');
  expect(screen.getByRole('alert')).toHaveTextContent(/500 ml/);
  await type('Amount', '120');
  await tap('Save');
  await tap('Timeline', 'tab');
  expect(screen.getAllByRole('button', { name: /^Bottle, 15:00, 120 ml/ })).toHaveLength(1);

  await tap('Today', 'tab');
  await tap('Story');
  expect(shows(/120 ml/)).toBe(true);
  await tap('Edit');
  await type('Story text', 'Mia had a bottle. She probably has an ear infection.');
  await tap('Approve');
  expect(shows(/^Approved by/)).toBe(false);
  await type('Story text', 'Mia had a bottle. We watched the rain.');
  await tap('Approve');
  expect(shows(/^Approved by/)).toBe(true);

  await relaunchApp();
  await tap('Story');
  await tap('Memories');
  expect(shows('Mia had a bottle. We watched the rain.')).toBe(true);
  await tap('Play');
  expect(device.spoken.map(({ text }) => text)).toEqual(['Mia had a bottle.', 'We watched the rain.']);
  expect(has('Stop')).toBe(true);
  await settle(device.spoken.at(-1).onDone);
  expect(has('Play')).toBe(true);
});

test('the date picker opens on the field’s value, and a cancelled one changes nothing', async () => {
  await launchWithChild();
  await tap('Log bottle');
  await type('Amount', '90');
  const morning = new Date(2027, 4, 4, 9, 30);
  await pickDate('Time', morning);
  expect(control('Time')).toHaveAccessibilityValue({ text: /0?9:30/ });

  await tap('Time');
  const yesterday = new Date(2027, 4, 3, 9, 30);
  if (IOS) {
    expect(wheel().props).toMatchObject({ mode: 'datetime', date: morning.getTime() });
    await settle(() => wheel().props.onChange({ nativeEvent: { timestamp: yesterday.getTime() } }));
    await settle(() => fireEvent(wheel(), 'accessibilityEscape'));
  } else {
    expect(await answerDialog(yesterday)).toMatchObject({ mode: 'date', value: morning.getTime() });
    expect(await answerDialog(null)).toMatchObject({
      mode: 'time',
      value: yesterday.getTime(),
      is24Hour: true,
    });
  }
  await tap('Save');
  await tap('Timeline', 'tab');
  expect(has(/^Bottle, 0?9:30, 90 ml/)).toBe(true);
});

test('a screen reader can delete an entry without the swipe, and Undo brings it back', async () => {
  await launchWithChild();
  await logBottle('60');
  await tap('Timeline', 'tab');
  const row = control(/^Bottle, 15:00/);
  await settle(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
  expect(has(/^Bottle, 15:00/)).toBe(false);
  await tap('Undo');
  expect(has(/^Bottle, 15:00/)).toBe(true);
});
