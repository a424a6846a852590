import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { stepOut } from './stepOut.js';

export const LOCK_UNAVAILABLE = 'Set up face or fingerprint unlock in this phone’s settings first.';

export const canLock = async () =>
  (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();

/** Asks for a face or a finger, and for the device passcode when that fails. */
export const proveOwner = () =>
  stepOut(async () => {
    // Taking the passcode off a phone needs the passcode, and must not shut the family out for good.
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return true;
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock your family’s record',
      disableDeviceFallback: false,
    });
    return success;
  });

export const hideInSwitcher = (hidden) => {
  if (Platform.OS === 'ios') {
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
};
