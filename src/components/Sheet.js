import { Portal } from '@gorhom/portal';
import { useEffect, useRef, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { themed } from '../context/LookContext';
import { Button } from './Button';
import { Label } from './Label';

const Panel = ({ title, onClose, children }) => {
  const [styles, insets] = [useStyles(), useSafeAreaInsets()];
  const panel = useRef(null);
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'web') panel.current.focus();
  }, []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal={Platform.OS === 'ios' || undefined}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <View
        ref={panel}
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        onKeyDown={({ key }) => key === 'Escape' && onClose()}
        style={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Label heading size="title">
            {title}
          </Label>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
};

/** A panel over the navigation, shown for as long as it is rendered. It cannot use navigation hooks. */
export const Sheet = (props) => (
  <Portal>
    <Panel {...props} />
  </Portal>
);

/**
 * Gives `[sheet, confirm]`. Render `sheet`; `confirm({ title, text, action, cancel })` then resolves
 * to whether the action was chosen.
 */
export const useConfirm = () => {
  const [asked, setAsked] = useState(null);
  const answer = (yes) => {
    setAsked(null);
    asked.resolve(yes);
  };
  const sheet = asked && (
    <Sheet title={asked.title} onClose={() => answer(false)}>
      <Label>{asked.text}</Label>
      <Button danger label={asked.action} onPress={() => answer(true)} />
      <Button quiet label={asked.cancel ?? 'Cancel'} onPress={() => answer(false)} />
    </Sheet>
  );
  return [sheet, (question) => new Promise((resolve) => setAsked({ ...question, resolve }))];
};

const useStyles = themed((palette) => ({
  scrim: { justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  panel: {
    width: '100%',
    maxWidth: SIZE.column,
    maxHeight: '85%',
    outlineWidth: 0,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
}));
