import { FlatList } from 'react-native';
import { BlankCard, Card } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { Page, pageContent } from '../../components/Page';
import { LinkRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { ageText } from '../../rules/ages.js';
import { localDate } from '../../rules/days.js';
import { describeEntry } from '../../rules/describe.js';
import { dateText, dotted } from '../../rules/wording.js';
import { measurementsOf } from '../../services/store/measurements.js';

/** The chart's points in words, newest first. */
export const MeasurementsScreen = ({ navigation }) => {
  const { child, prefs } = useFamily();
  const all = useStored((view) => [...measurementsOf(view, child.id)].reverse(), [child.id]);
  const row = ({ item }) => {
    const date = localDate(item.startAt, prefs.timeZone);
    return (
      <Card>
        <LinkRow
          label={describeEntry({ type: 'measurement', ...item }, prefs)}
          detail={dotted(dateText(date, prefs), `Age ${ageText(child.birthDate, date)}`)}
          onPress={() => navigation.navigate('Entry', { entryId: item.id })}
        />
      </Card>
    );
  };
  return (
    <Page list title="Measurements" footer={<Disclaimer />}>
      <FlatList
        data={all}
        renderItem={row}
        contentContainerStyle={pageContent}
        ListEmptyComponent={
          all && <BlankCard icon="ruler" title="No measurements" hint="Go back to add one." />
        }
      />
    </Page>
  );
};
