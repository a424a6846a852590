import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { BlankCard, Card, Fill, Row } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Page, pageContent } from '../../components/Page';
import { CheckRow } from '../../components/Rows';
import { SealedPhoto } from '../../components/SealedPhoto';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { useStored } from '../../context/useStored.js';
import { TRACKERS } from '../../rules/trackers.js';
import { OBSERVATION_TYPES, entryWords } from '../../rules/visits.js';
import { store } from '../../services/record.js';
import { tagsInUse } from '../../services/store/calendar.js';
import { pinEntry, pinnedIds } from '../../services/store/plans.js';
import { entriesWithAny } from '../../services/store/queries.js';

const DAYS_AT_ONCE = 14;
const SUGGESTED = 'suggested';

/** Ticks entries onto `holder`, a goal or a pack. Each tick is saved at once. */
export const PinScreen = ({ navigation, route }) => {
  const { holder, title } = route.params;
  const { child, prefs } = useFamily();
  const now = useNow();
  const [{ filter, days }, setShown] = useState({ filter: SUGGESTED, days: DAYS_AT_ONCE });
  const found = useStored(
    (view) => ({
      ...entriesWithAny(view, child.id, filter === SUGGESTED ? OBSERVATION_TYPES : [filter], days),
      tags: tagsInUse(view, child.id),
      pinned: pinnedIds(view, holder),
    }),
    [child.id, filter, days, holder],
  );
  if (!found) return <Page title={title} />;

  const filters = [
    { value: SUGGESTED, label: 'Observations' },
    ...TRACKERS.filter(({ type }) => found.tags.includes(type)).map(({ type, label }) => ({
      value: type,
      label,
    })),
  ];
  const row = ({ item }) => {
    const { text, about } = entryWords(item, prefs, now);
    return (
      <Card>
        <Row>
          <Fill>
            <CheckRow
              label={text}
              name={`${text}, ${about}`}
              detail={about}
              value={found.pinned.includes(item.id)}
              onChange={(on) => attempt(() => store.write((view) => pinEntry(view, holder, item.id, on)))}
            />
          </Fill>
          {item.data.photoId && <SealedPhoto thumb photoId={item.data.photoId} />}
        </Row>
      </Card>
    );
  };

  return (
    <Page
      list
      title={title}
      top={
        <Choices
          scroll
          name="Filter by tracker"
          options={filters}
          value={filter}
          onChange={(next) => setShown({ filter: next, days: DAYS_AT_ONCE })}
        />
      }
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <FlatList
        key={filter}
        data={found.entries}
        renderItem={row}
        contentContainerStyle={pageContent}
        ListEmptyComponent={
          <BlankCard
            icon="pin-outline"
            title="Nothing to choose yet"
            hint="Health observations, notes, photos, milestones and measurements show here once they are logged."
          />
        }
        ListFooterComponent={
          found.more ? (
            <Button
              quiet
              label="Show earlier"
              onPress={() => setShown({ filter, days: days + DAYS_AT_ONCE })}
            />
          ) : null
        }
      />
    </Page>
  );
};
