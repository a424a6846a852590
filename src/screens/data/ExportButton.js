import { useState } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { useFamily } from '../../context/FamilyContext';
import { tell } from '../../context/notices.js';
import { useOnce } from '../../context/useOnce.js';
import { counted } from '../../rules/wording.js';
import { exportRecord } from '../../services/transfer.js';
import { useLongJob } from './useLongJob.js';

const HINT =
  'One zip with every record and photo, which a new phone can restore. Anyone who has it can open it.';

export const ExportButton = () => {
  const { today } = useFamily();
  const [progress, run] = useLongJob('Exporting');
  const [missing, setMissing] = useState(0);
  const once = useOnce();

  const start = async () => {
    const manifest = await run((onProgress) => exportRecord(today, onProgress));
    if (!manifest) return;
    setMissing(manifest.missingPhotos.length);
    if (!manifest.missingPhotos.length) tell(`Export made, with ${counted(manifest.photos.length, 'photo')}`);
  };

  const leftOut = `The export was made without ${counted(missing, 'photo')} that this phone could not open. If the record is shared, export again when online.`;
  return (
    <Field hint={HINT} error={missing > 0 && leftOut}>
      <Button quiet icon="export-variant" label="Export" onPress={() => once(start)} />
      {progress}
    </Field>
  );
};
