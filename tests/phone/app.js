// Drives the real App as a parent would. Time is simulated, so no result depends on the machine's speed.
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../App';
import { store } from '../../src/services/record.js';
import { addChild } from '../support/memoryStore.js';
import { device } from './standIns/device.js';

export const IOS = Platform.OS === 'ios';

const strayText = (node, inText) => {
  if (typeof node === 'string') return inText ? [] : [node];
  return (node?.children ?? []).flatMap((child) => strayText(child, inText || node.type === 'Text'));
};

/** Runs an action, then lets a second pass. A phone refuses text outside Text, so this does too. */
export const settle = async (action, milliseconds = 1000) => {
  await act(async () => void action?.());
  for (const part of [0, 0, milliseconds]) await act(() => jest.advanceTimersByTimeAsync(part));
  expect(strayText({ children: [screen.toJSON()].flat() })).toEqual([]);
};

export const launchApp = async () => {
  await renderAsync(<App />);
  await settle();
};

export const relaunchApp = async () => {
  await screen.unmountAsync();
  await launchApp();
};

/** Opens on Today, for a child named Mia. */
export const launchWithChild = async (child) => {
  await addChild(store, { birthDate: '2026-11-01', ...child });
  await launchApp();
};

export const control = (name, role = 'button') => screen.getByRole(role, { name });
export const has = (name, role = 'button') => screen.queryAllByRole(role, { name }).length > 0;
export const shows = (text) => screen.queryAllByText(text).length > 0;

export const tap = (name, role) => {
  const target = control(name, role);
  return settle(() => fireEvent.press(target));
};

export const type = (label, text) => {
  const input = screen.getByLabelText(label);
  return settle(() => fireEvent.changeText(input, text));
};

/** Answers the Android dialog that is open, with a date or else with Cancel. Gives what it was asked. */
export const answerDialog = async (date) => {
  const dialog = device.dialogs.shift();
  const action = date ? `${dialog.mode}SetAction` : 'dismissedAction';
  await settle(() => dialog.answer({ action, timestamp: date?.getTime(), utcOffset: 0 }));
  return dialog;
};

export const wheel = () => screen.UNSAFE_getByType('RNDateTimePicker');

export const pickDate = async (label, date) => {
  await tap(label);
  while (device.dialogs.length) await answerDialog(date);
  if (!IOS) return;
  await settle(() => wheel().props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
  await tap('Done');
};

export const logBottle = async (amount) => {
  await tap('Log bottle');
  await type('Amount', amount);
  await tap('Save');
};
