import { memo } from 'react';
import { Fill } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { Label } from '../../components/Label';
import { SealedPhoto } from '../../components/SealedPhoto';
import { Tap } from '../../components/Tap';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { themed } from '../../context/LookContext';
import { TRACKER } from '../../rules/trackers.js';
import { clockText, dotted } from '../../rules/wording.js';
import { SwipeAway } from './SwipeAway';

const DELETE = [{ name: 'delete', label: 'Delete' }];

export const EntryRow = memo(function EntryRow({ entry, value, prefs, onOpen, onDelete }) {
  const styles = useStyles();
  const { label, icon, hue } = TRACKER[entry.type];
  const { note, photoId, dateOnly } = entry.data;
  const time = !dateOnly && clockText(entry.startAt, prefs);
  const daycare = entry.source === 'daycare';
  return (
    <SwipeAway onSwipe={onDelete && (() => onDelete(entry))}>
      {(wasDragged) => (
        <Tap
          aria-label={[label, time, value, note, daycare && 'Daycare'].filter(Boolean).join(', ')}
          accessibilityActions={onDelete ? DELETE : undefined}
          onAccessibilityAction={() => onDelete?.(entry)}
          style={styles.row}
          onPress={() => !wasDragged() && onOpen(entry)}
        >
          <IconBadge name={icon} hue={hue} />
          <Fill>
            <Label bold>{dotted(label, time)}</Label>
            {Boolean(value) && (
              <Label size="small" numberOfLines={3}>
                {value}
              </Label>
            )}
            {Boolean(note) && (
              <Label size="small" tone="muted" numberOfLines={2}>
                {note}
              </Label>
            )}
          </Fill>
          {daycare && (
            <Label bold size="caption" tone="blue" style={styles.badge}>
              Daycare
            </Label>
          )}
          {photoId && <SealedPhoto thumb photoId={photoId} />}
        </Tap>
      )}
    </SwipeAway>
  );
});

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
    userSelect: 'none',
  },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    backgroundColor: palette.blue.tint,
  },
}));
