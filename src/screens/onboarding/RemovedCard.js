import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { useSyncStatus } from '../../context/useSharing.js';

export const RemovedCard = () =>
  useSyncStatus().state === 'removed' && (
    <Card group role="alert" title="The family’s record has left this phone">
      <Label size="small">
        A parent removed you, or the family was erased. To come back, ask for a new invite link.
      </Label>
    </Card>
  );
