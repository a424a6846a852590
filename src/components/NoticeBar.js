import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { attempt, dismissNotice, useNotice } from '../context/notices.js';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';

const Notice = () => {
  const [notice, styles, palette] = [useNotice(), useStyles(), usePalette()];
  if (!notice) return null;
  const choose = (run) => {
    dismissNotice();
    attempt(run);
  };
  return (
    <View style={styles.bar}>
      <Label size="small" role={notice.failed ? 'alert' : undefined} style={styles.text}>
        {notice.text}
      </Label>
      <View style={styles.actions}>
        {notice.actions.map(({ label, run }) => (
          <Tap key={label} style={styles.action} onPress={() => choose(run)}>
            <Label bold size="small" style={styles.actionText}>
              {label}
            </Label>
          </Tap>
        ))}
        <Tap aria-label="Dismiss" style={styles.action} onPress={dismissNotice}>
          <Icon name="close" color={palette.onNotice} />
        </Tap>
      </View>
    </View>
  );
};

/** It floats over the page, so that no button moves when it appears. */
export const NoticeBar = () => (
  <View role="status" aria-live="polite" style={useStyles().place}>
    {useIsFocused() && <Notice />}
  </View>
);

const useStyles = themed((palette) => ({
  place: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.notice,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: SPACE.sm, color: palette.onNotice },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm, flexShrink: 1 },
  actionText: { color: palette.noticeAction },
}));
