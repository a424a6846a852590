import { Button, RoundButton } from '../../components/Button';
import { Fill, Row } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { ageText } from '../../rules/ages.js';
import { manages } from '../../rules/roles.js';
import { snapshotCards, statusLines } from '../../rules/snapshot.js';
import { dateText, dotted } from '../../rules/wording.js';
import { careToday } from '../../services/store/care.js';
import { milkStock } from '../../services/store/queries.js';
import { CareDock } from './CareDock';
import { DamageCard } from './DamageCard';
import { PhoneOnlyCard } from './PhoneOnlyCard';
import { Snapshot } from './Snapshot';
import { SyncLine } from './SyncLine';

const careOfAll = (view, { children, everyChild, today, timeZone }) => ({
  careOf: new Map(children.map((child) => [child.id, careToday(view, child, today, timeZone)])),
  stock: children.some(({ visibleTrackers }) => visibleTrackers.includes('milkStorage'))
    ? milkStock(
        view,
        everyChild.map(({ id }) => id),
      )
    : [],
});

const NOT_LOADED = { entries: [], wakings: [], running: [], latest: {}, doses: [] };

export const TodayScreen = ({ navigation }) => {
  const { child, children, everyChild, me, members, prefs, today } = useFamily();
  const { timeZone } = prefs;
  const now = useNow();
  const stored = useStored(
    (view) => careOfAll(view, { children, everyChild, today, timeZone }),
    [children, everyChild, today, timeZone],
  );
  if (!stored) return <Page tab />;

  const careOf = ({ id }) => stored.careOf.get(id) ?? NOT_LOADED;
  const linesOf = (one) => {
    const [fed, timers] = statusLines(careOf(one), now);
    const age = ageText(one.birthDate, today);
    return children.length > 1 ? [fed, timers || age] : [dotted(timers || age, fed)];
  };
  const cards = snapshotCards({
    child,
    care: careOf(child),
    stock: stored.stock,
    members,
    today,
    prefs,
    now,
  });

  return (
    <Page tab top={<ChildSwitcher linesOf={linesOf} />} dock={<CareDock careOf={careOf} />}>
      <Row>
        <Fill>
          <Label heading={1} size="title">
            Today
          </Label>
          <SyncLine>
            <Label size="small">{dateText(today, prefs, 'weekday')}</Label>
          </SyncLine>
        </Fill>
        {manages(me) && (
          <RoundButton label="Scan report" icon="line-scan" onPress={() => navigation.navigate('Scan')} />
        )}
        <Button
          quiet
          icon="book-open-page-variant-outline"
          label="Story"
          onPress={() => navigation.navigate('Story')}
        />
      </Row>
      <DamageCard />
      <Snapshot cards={cards} />
      <PhoneOnlyCard />
    </Page>
  );
};
