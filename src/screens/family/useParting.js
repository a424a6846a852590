import { useConfirm } from '../../components/Sheet';
import { useSyncStatus } from '../../context/useSharing.js';
import { useSlowOnce } from '../../context/useSlowOnce.js';
import { useStored } from '../../context/useStored.js';
import { familySync } from '../../services/familySync.js';
import { isOwner } from '../../services/sync/link.js';
import { unsentWarning } from './words.js';

const ERASE = {
  label: 'Erase for everyone',
  title: 'Erase the family for everyone?',
  text: 'Every child, entry, story and photo is erased from the family server and this phone now, and from the other members’ phones when they next sync. This cannot be undone.',
  action: 'Erase the family',
};
const LEAVE = {
  label: 'Leave the family',
  title: 'Leave the family?',
  text: 'The record is erased from this phone, and the family keeps what you logged. To come back, you will need a new invite.',
  action: 'Leave',
};

/** The owner may erase the family, and anyone else may leave it. Render `sheet`; `start` asks first. */
export const useParting = () => {
  const owner = useStored(isOwner, []);
  const status = useSyncStatus();
  const [sheet, confirm] = useConfirm();
  const [busy, once] = useSlowOnce();
  const question = owner ? ERASE : { ...LEAVE, text: `${LEAVE.text} ${unsentWarning(status)}`.trim() };
  const start = async () => {
    if (await confirm(question)) await once(owner ? familySync().eraseFamily : familySync().leave);
  };
  return { owner, label: question.label, busy, sheet, start };
};
