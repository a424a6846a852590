import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Row } from '../../components/Card';
import { Label } from '../../components/Label';
import { SealedPhoto } from '../../components/SealedPhoto';
import { SIZE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { dayRange } from '../../rules/days.js';
import { dateText } from '../../rules/wording.js';
import { entriesBetween } from '../../services/store/queries.js';
import { approvedStories } from '../../services/store/stories.js';
import { STORY_TITLES } from './kinds.js';
import { PlayButton } from './PlayButton';

export const MemoryCard = ({ childId, date }) => {
  const navigation = useNavigation();
  const { prefs } = useFamily();
  const day = useStored(
    (view) => ({
      stories: approvedStories(view, childId, date),
      photos: entriesBetween(view, childId, dayRange(date, prefs.timeZone))
        .filter(({ data }) => data.photoId)
        .reverse(),
    }),
    [childId, date, prefs.timeZone],
  );
  return (
    <Card group title={dateText(date, prefs, 'weekday')} style={!day && styles.loading}>
      {day?.photos.map(({ id, data }) => (
        <SealedPhoto key={id} photoId={data.photoId} label={data.caption || undefined} />
      ))}
      {day?.stories.map(({ id, kind, text }) => (
        <Fragment key={id}>
          <Label bold size="small" tone="blue">
            {STORY_TITLES[kind]}
          </Label>
          <Label selectable>{text}</Label>
          <Row>
            <PlayButton grow text={text} />
            <Button quiet grow label="Open" onPress={() => navigation.push('Story', { date, kind })} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
};

// About the height of a story, so that the list does not load the whole month to fill the screen.
const styles = StyleSheet.create({ loading: { minHeight: 2 * SIZE.photo } });
