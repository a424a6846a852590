import { Row } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { TYPE } from '../../constants/theme.js';
import { usePalette } from '../../context/LookContext';
import { useSyncStatus } from '../../context/useSharing.js';

// A change that is on its way is not mentioned, or every tap would make the line flicker.
const textOf = ({ state, waiting, refused }) => {
  if (state === 'signIn' || state === 'notMember' || refused) return 'See Family tab';
  return (state === 'offline' || state === 'failed') && waiting > 0 && `${waiting} waiting`;
};

/** Stands in for the line that it wraps while sync needs attention, so that nothing on the page moves. */
export const SyncLine = ({ children }) => {
  const [text, palette] = [textOf(useSyncStatus()), usePalette()];
  if (!text) return children;
  return (
    <Row accessible role="status" aria-label={`Sync: ${text}`}>
      <Icon name="cloud-alert-outline" color={palette.ink} size={TYPE.body} />
      <Label bold size="small" numberOfLines={1} style={{ flexShrink: 1 }}>
        {text}
      </Label>
    </Row>
  );
};
