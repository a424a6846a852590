import { useState } from 'react';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useOnce } from '../../context/useOnce.js';
import { useIsShared, useSyncStatus } from '../../context/useSharing.js';
import { listed } from '../../rules/wording.js';
import { wipe } from '../../services/wipe.js';
import { useParting } from '../family/useParting.js';
import { unsentWarning } from '../family/words.js';

const ONLY_COPY = 'There is no other copy, unless you have made an export. This cannot be undone.';
const SHARED_COPY = 'The family server and the other members keep their copies.';
const WAY_BACK = 'To come back, use your recovery code.';

export const DeleteAllButton = () => {
  const names = useFamily().everyChild.map(({ name }) => name);
  const [shared, status, parting] = [useIsShared(), useSyncStatus(), useParting()];
  const [asking, setAsking] = useState(false);
  const once = useOnce();
  const choose = (action) => () => {
    setAsking(false);
    action();
  };
  const whose = names.length ? `the whole record of ${listed(names)}` : 'the whole record';

  return (
    <>
      <Button
        quiet
        danger
        icon="trash-can-outline"
        label="Delete all data"
        disabled={parting.busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title="Delete all data?" onClose={() => setAsking(false)}>
          <Label>{`This erases ${whose} from this phone: every entry, story and photo, with your settings and keys.`}</Label>
          <Label>{shared ? `${SHARED_COPY} ${WAY_BACK}` : ONLY_COPY}</Label>
          {Boolean(unsentWarning(status)) && <Label bold>{unsentWarning(status)}</Label>}
          <Button danger label="Delete everything" onPress={choose(() => once(wipe))} />
          {shared && <Button quiet danger label={parting.label} onPress={choose(parting.start)} />}
          <Button quiet label="Cancel" onPress={() => setAsking(false)} />
        </Sheet>
      )}
      {parting.sheet}
    </>
  );
};
