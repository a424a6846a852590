import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import {
  IOS,
  control,
  has,
  launchApp,
  launchWithChild,
  relaunchApp,
  settle,
  shows,
  tap,
  type,
} from './app.js';
import { device, setAppState } from './standIns/device.js';

const turnLockOn = async () => {
  await launchWithChild({ visibleTrackers: ['bottle', 'photo'] });
  await tap('Settings', 'tab');
  await tap('App lock', 'switch');
  await tap('Today', 'tab');
  device.prompts = 0;
};

const leaveAndReturn = async () => {
  await settle(() => setAppState('background'));
  await settle(() => setAppState('active'));
};

const expectLocked = () => {
  expect(screen.getAllByRole('button')).toEqual([control('Unlock')]);
  expect(shows(/Mia/)).toBe(false);
};

test('the switch is disabled, and says why, when no face or finger is enrolled', async () => {
  device.security = 'passcode';
  await launchApp();
  expect(control('App lock', 'switch')).toBeDisabled();
  expect(shows(/Set up face or fingerprint unlock/)).toBe(true);
});

test('the switch changes only for the owner, and hides the app in the switcher', async () => {
  await launchApp();
  device.ownerGives = null;
  await tap('App lock', 'switch');
  expect(control('App lock', 'switch')).not.toBeChecked();
  device.ownerGives = 'face';
  await tap('App lock', 'switch');
  expect(device.hiddenInSwitcher).toBe(true);
  await tap('App lock', 'switch');
  expect(device.hiddenInSwitcher).toBe(false);
});

test('it locks on launch, and the passcode opens it when the face fails', async () => {
  await turnLockOn();
  device.ownerGives = null;
  await relaunchApp();
  expectLocked();
  device.ownerGives = 'passcode';
  await tap('Unlock');
  expect([has('Log bottle'), device.prompts]).toEqual([true, 2]);
});

test('it locks on return, and keeps a half-filled form', async () => {
  await turnLockOn();
  await tap('Log bottle');
  await type('Amount', '85');
  device.ownerGives = null;
  await leaveAndReturn();
  expectLocked();
  if (!IOS) {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(exitApp).toHaveBeenCalled();
  }
  device.ownerGives = 'face';
  await tap('Unlock');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('85');
});

test('the app’s own camera and share sheet do not trip it', async () => {
  await turnLockOn();
  await tap('Log photo');
  await tap('Camera');
  await tap('Save');
  await tap('Settings', 'tab');
  await tap('Export');
  expect([device.shared.length, device.prompts, has('Unlock')]).toEqual([1, 0, false]);
});

test('going home from the camera for some minutes does lock it', async () => {
  await turnLockOn();
  await tap('Log photo');
  device.ownerGives = null;
  device.meanwhile = () => {
    if (IOS) setAppState('background');
    jest.setSystemTime(Date.now() + 5 * 60_000);
    if (IOS) setAppState('active');
  };
  await tap('Camera');
  expectLocked();
});

test('a phone whose passcode was taken off does not shut the family out', async () => {
  await turnLockOn();
  Object.assign(device, { security: 'none', ownerGives: null });
  await relaunchApp();
  expect(has('Log bottle')).toBe(true);
});
