import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { LockSwitch } from '../../components/LockSwitch';
import { Page } from '../../components/Page';
import { LinkRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useIsShared } from '../../context/useSharing.js';
import { manages } from '../../rules/roles.js';
import { dateText } from '../../rules/wording.js';
import { store } from '../../services/record.js';
import { saveSettings } from '../../services/store/changes.js';
import { DataCard } from '../data/DataCard';
import { TrackerSwitches } from './TrackerSwitches';

const UNITS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export const PreferencesScreen = ({ navigation }) => {
  const { me, child, everyChild, prefs } = useFamily();
  const shared = useIsShared();
  return (
    <Page tab title="Settings">
      {manages(me) && (
        <Card group title="Children">
          {everyChild.map(({ id, name, birthDate, archived }) => (
            <LinkRow
              key={id}
              icon="account-child-outline"
              hue="coral"
              label={name}
              detail={archived ? 'Archived' : `Born ${dateText(birthDate, prefs)}`}
              onPress={() => navigation.navigate('Child', { childId: id })}
            />
          ))}
          <Button quiet icon="plus" label="Add a child" onPress={() => navigation.navigate('Child')} />
        </Card>
      )}
      <Card group title="This phone">
        <Choices
          label="Units"
          options={UNITS}
          value={prefs.units}
          onChange={(units) => attempt(() => store.write((view) => saveSettings(view, { units })))}
        />
        <LockSwitch />
      </Card>
      {manages(me) && child && <TrackerSwitches />}
      <DataCard>
        {shared && (
          <LinkRow
            icon="key-outline"
            hue="amber"
            label="Recovery code"
            onPress={() => navigation.navigate('Recovery')}
          />
        )}
      </DataCard>
    </Page>
  );
};
