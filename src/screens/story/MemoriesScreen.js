import { useState } from 'react';
import { FlatList } from 'react-native';
import { BlankCard } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Choices } from '../../components/Choices';
import { Page, pageContent } from '../../components/Page';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { dateText } from '../../rules/wording.js';
import { datesWith } from '../../services/store/calendar.js';
import { MemoryCard } from './MemoryCard';

/** One month at a time, and each day loads its own stories as it scrolls into view. */
export const MemoriesScreen = () => {
  const { child, prefs } = useFamily();
  const dates = useStored((view) => datesWith(view, child.id, 'story'), [child.id]);
  const [chosen, setChosen] = useState(null);
  const months = [...new Set(dates?.map((date) => date.slice(0, 7)))];
  const month = months.includes(chosen) ? chosen : months[0];
  const options = months.map((value) => ({ value, label: dateText(`${value}-01`, prefs, 'month') }));
  const top = (
    <>
      <ChildSwitcher />
      {month && <Choices scroll name="Month" options={options} value={month} onChange={setChosen} />}
    </>
  );
  return (
    <Page list title="Memories" top={top}>
      <FlatList
        key={`${child.id} ${month}`}
        data={dates?.filter((date) => date.startsWith(month))}
        keyExtractor={(date) => date}
        initialNumToRender={2}
        windowSize={5}
        contentContainerStyle={pageContent}
        ListEmptyComponent={
          dates && (
            <BlankCard
              icon="heart-outline"
              title="No memories yet"
              hint={`Each story that a parent approves for ${child.name} is kept here.`}
            />
          )
        }
        renderItem={({ item }) => <MemoryCard childId={child.id} date={item} />}
      />
    </Page>
  );
};
