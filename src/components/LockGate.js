import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useFamily } from '../context/FamilyContext';
import { hideInSwitcher, proveOwner } from '../services/device/lock';
import { isOnErrand } from '../services/device/stepOut.js';
import { FullNote } from './FullNote';

// Someone may go home from our own camera or share sheet, so a long errand locks after all.
const LONGEST_ERRAND = 2 * 60_000;

/** Covers the app while it is locked. The screens stay mounted, so a half-filled form is kept. */
export const LockGate = ({ children }) => {
  const enabled = Boolean(useFamily().settings.appLock);
  const [locked, setLocked] = useState(enabled);
  const lockedAtLaunch = useRef(enabled);

  const unlock = useCallback(async () => {
    if (await proveOwner().catch(() => false)) setLocked(false);
  }, []);

  useEffect(() => {
    if (lockedAtLaunch.current) unlock();
  }, [unlock]);

  useEffect(() => {
    if (!enabled) return undefined;
    let away = null;
    const lock = () => {
      Keyboard.dismiss();
      setLocked(true);
    };
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        away = { since: Date.now(), excused: Platform.OS === 'android' && isOnErrand() };
        if (!away.excused) lock();
      } else if (state === 'active' && away) {
        const { since, excused } = away;
        away = null;
        if (excused && Date.now() - since < LONGEST_ERRAND) return;
        lock();
        unlock();
      }
    });
    hideInSwitcher(true);
    return () => {
      listener.remove();
      hideInSwitcher(false);
    };
  }, [enabled, unlock]);

  const covered = enabled && locked;
  // Android's Back would otherwise close the screens under the cover.
  useEffect(() => {
    if (!covered || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [covered]);

  return (
    <>
      {/* Never flattened, or locking would move every native screen to a new parent. */}
      <View collapsable={false} aria-hidden={covered} style={[styles.app, covered && styles.covered]}>
        {children}
      </View>
      {covered && (
        <FullNote
          icon="lock-outline"
          title="Locked"
          hint="Use your face, your fingerprint or this phone’s passcode."
          action="Unlock"
          onPress={unlock}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ app: { flex: 1 }, covered: { opacity: 0, pointerEvents: 'none' } });
