import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/Button';
import { BlankCard } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Choices } from '../../components/Choices';
import { DayStepper } from '../../components/DayStepper';
import { Page, pageContent } from '../../components/Page';
import { TrackerSheet } from '../../components/TrackerSheet';
import { SPACE } from '../../constants/theme.js';
import { useNow } from '../../context/clock.js';
import { deleteWithUndo } from '../../context/deleteWithUndo.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { instantOf, shiftDate, wallTime } from '../../rules/days.js';
import { describeEntry } from '../../rules/describe.js';
import { mayEdit } from '../../rules/roles.js';
import { ofType } from '../../rules/totals.js';
import { TRACKERS } from '../../rules/trackers.js';
import { dayOfCare } from '../../services/store/care.js';
import { DaySummary } from './DaySummary';
import { EntryRow } from './EntryRow';

const ALL = 'all';

/** Opens on today, or on the `date` of its route. */
export const TimelineScreen = ({ navigation, route: { params } }) => {
  const { me, child, everyChild, prefs, today } = useFamily();
  const { timeZone } = prefs;
  const now = useNow();
  // Null follows today, so that the Timeline turns with the day.
  const [pinnedDate, setPinnedDate] = useState(null);
  const [filter, setFilter] = useState(ALL);
  const [adding, setAdding] = useState(false);
  const [followed, setFollowed] = useState(null);
  if (params?.date && params !== followed) {
    setFollowed(params);
    setPinnedDate(params.date === today ? null : params.date);
    setFilter(ALL);
  }
  const date = pinnedDate ?? today;
  const day = useStored(
    (view) => {
      // With the day before in memory, stepping back to it takes one frame.
      dayOfCare(view, child.id, shiftDate(date, -1), timeZone);
      return { key: `${child.id} ${date}`, ...dayOfCare(view, child.id, date, timeZone) };
    },
    [child.id, date, timeZone],
  );

  const open = useCallback(({ id }) => navigation.navigate('Entry', { entryId: id }), [navigation]);
  const remove = useCallback((entry) => attempt(() => deleteWithUndo(entry, everyChild)), [everyChild]);
  const add = (type) => {
    const preset =
      date < today ? { startAt: instantOf(date + wallTime(Date.now(), timeZone).slice(10), timeZone) } : {};
    navigation.navigate('Entry', { type, preset });
  };

  const all = day?.entries ?? [];
  const entries = filter === ALL ? all : ofType(all, filter);
  const present = TRACKERS.filter(({ type }) => type === filter || all.some((entry) => entry.type === type));
  const filters = [
    { value: ALL, label: 'All' },
    ...present.map(({ type, label }) => ({ value: type, label })),
  ];

  const top = (
    <>
      <ChildSwitcher />
      <DayStepper date={date} onChange={(next) => setPinnedDate(next === today ? null : next)} />
      {present.length > 0 && (
        <Choices scroll name="Filter by tracker" options={filters} value={filter} onChange={setFilter} />
      )}
    </>
  );

  return (
    <Page
      tab
      list
      title="Timeline"
      top={top}
      actions={<RoundButton filled label="Add entry" icon="plus" onPress={() => setAdding(true)} />}
    >
      <View role="list" aria-label="Entries" style={styles.fill}>
        <FlatList
          key={`${day?.key} ${filter}`}
          data={entries}
          initialNumToRender={7}
          contentContainerStyle={[pageContent, styles.list]}
          ListHeaderComponent={
            day && <DaySummary day={day} filter={filter === ALL ? null : filter} now={now} />
          }
          ListEmptyComponent={
            day && (
              <View role="listitem">
                <BlankCard
                  icon="format-list-bulleted"
                  title="Nothing recorded yet"
                  hint="Tap + to add an entry to this day."
                />
              </View>
            )
          }
          renderItem={({ item }) => (
            <EntryRow
              entry={item}
              value={describeEntry(item, prefs, now)}
              prefs={prefs}
              onOpen={open}
              onDelete={mayEdit(me, item) ? remove : null}
            />
          )}
        />
      </View>
      {adding && <TrackerSheet onChoose={add} onClose={() => setAdding(false)} />}
    </Page>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, list: { gap: SPACE.sm } });
