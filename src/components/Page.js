import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, SIZE, SPACE } from '../constants/theme.js';
import { dismissNotice } from '../context/notices.js';
import { Backdrop } from './Backdrop';
import { RoundButton } from './Button';
import { Fill, Row } from './Card';
import { Label } from './Label';
import { NoticeBar } from './NoticeBar';
import { revealFocusedField } from './revealFocusedField.js';
import { WrongFields, useErrorInView } from './useErrorInView.js';

/**
 * The frame of every screen. `top` stays under the header and `footer` stays above the keyboard, while
 * the children scroll; with `list` they bring their own scrolling. `tab` marks a screen of the tab bar,
 * and every other gets a Back button unless it is the `first`. A form gives `lastTry`, which changes
 * with each try to save, to have the first wrong field scrolled into view.
 */
export const Page = ({
  title,
  tab,
  first,
  actions,
  top,
  footer,
  dock,
  list,
  scrollRef,
  lastTry,
  children,
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const ownRef = useRef(null);
  const scroll = scrollRef ?? ownRef;
  const wrongFields = useErrorInView(scroll, lastTry);
  // A screen that opens puts away the last confirmation, whose Undo would be out of place on it.
  useLayoutEffect(() => {
    if (!tab) dismissNotice();
  }, [tab]);
  return (
    <KeyboardAvoidingView behavior="padding" enabled={!tab} style={styles.fill}>
      <Backdrop />
      <View
        role="main"
        style={[styles.column, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
      >
        <View style={styles.top}>
          {title && (
            <Row style={styles.header}>
              {!tab && !first && (
                <RoundButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />
              )}
              <Fill>
                <Label heading={1} size="display" numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                  {title}
                </Label>
              </Fill>
              {actions}
            </Row>
          )}
          {top}
        </View>
        <View style={styles.fill}>
          {list ? (
            children
          ) : (
            <ScrollView
              ref={scroll}
              onLayout={Platform.OS === 'ios' ? () => revealFocusedField(scroll.current) : undefined}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={pageContent}
            >
              <WrongFields value={wrongFields}>{children}</WrongFields>
            </ScrollView>
          )}
          <NoticeBar />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
        {dock}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  top: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  header: { minHeight: SIZE.target, gap: SPACE.md },
  // The room at the end lets the last card scroll clear of a notice.
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: 3 * SPACE.xl },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});

/** The spacing of a page's content, for a screen that brings its own list. */
export const pageContent = styles.content;
