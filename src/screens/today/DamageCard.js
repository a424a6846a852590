import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { parseKey } from '../../services/store/layout.js';
import { dateText, listed } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { acknowledgeDamage, damageReports } from '../../services/store/mend.js';

export const DamageCard = () => {
  const { prefs } = useFamily();
  const unseen = useStored(damageReports, [])?.filter(({ seen }) => !seen);
  if (!unseen?.length) return null;
  const shelves = unseen.map(({ key }) => parseKey(key)).filter(({ entity }) => entity === 'entry');
  const days = [...new Set(shelves.filter(({ date }) => date).map(({ date }) => dateText(date, prefs)))];
  return (
    <Card role="alert" title="Part of the record could not be read">
      <Label size="small">
        {days.length > 0 && `Entries from around ${listed(days)} are missing. `}
        The damaged part was set aside unchanged, and is included when you export. The rest is as it was.
      </Label>
      <Button quiet label="Got it" onPress={() => attempt(() => store.write(acknowledgeDamage))} />
    </Card>
  );
};
