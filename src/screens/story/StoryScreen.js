import { useState } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Choices } from '../../components/Choices';
import { DayStepper } from '../../components/DayStepper';
import { useIsCramped } from '../../components/useIsCramped.js';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { localHour, shiftDate } from '../../rules/days.js';
import { STORY_TITLES } from './kinds.js';
import { StoryPage } from './StoryPage';

const KINDS = Object.entries(STORY_TITLES).map(([value, label]) => ({ value, label }));

// Until then, the day that a parent wants to tell is usually the one that just ended.
const NIGHT_ENDS_AT = 4;

const QuietButton = (props) => <Button quiet {...props} />;

export const StoryScreen = ({ navigation, route: { params } }) => {
  const { child, prefs, today } = useFamily();
  const now = useNow();
  const [date, setDate] = useState(params?.date ?? today);
  const [kind, setKind] = useState(params?.kind ?? 'today');
  const MemoriesButton = useIsCramped() ? RoundButton : QuietButton;
  const isNight = date === today && localHour(now, prefs.timeZone) < NIGHT_ENDS_AT;

  const chooser = (
    <>
      <ChildSwitcher />
      <DayStepper date={date} onChange={setDate} />
      {isNight && (
        <Button
          quiet
          icon="weather-night"
          label="Open yesterday’s story"
          onPress={() => setDate(shiftDate(today, -1))}
        />
      )}
    </>
  );
  const frame = {
    title: child.name,
    top: <Choices tabs name="Kind of story" options={KINDS} value={kind} onChange={setKind} />,
    actions: (
      <MemoriesButton
        icon="heart-outline"
        label="Memories"
        onPress={() => navigation.navigate('Memories', undefined, { pop: true })}
      />
    ),
  };
  return <StoryPage childId={child.id} date={date} kind={kind} frame={frame} chooser={chooser} />;
};
