import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BlankCard, Card, Row } from '../../components/Card';
import { Field, Input } from '../../components/Field';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { SIZE, TYPE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { useOnce } from '../../context/useOnce.js';
import { manages } from '../../rules/roles.js';
import { counted, momentText } from '../../rules/wording.js';
import { TOO_LONG } from '../../services/store/stories.js';
import { ConclusionCard } from './ConclusionCard';
import { PlayButton } from './PlayButton';
import { useStory } from './useStory.js';

const Hint = ({ children }) => (
  <Label size="small" tone="muted">
    {children}
  </Label>
);

const StoryCard = ({ story }) => {
  const { members, prefs, today } = useFamily();
  const { status, approved, leftOut } = story;
  const approver = members.find(({ id }) => id === approved?.approvedBy)?.displayName ?? 'a parent';
  return (
    <Card group>
      <Hint>
        {status === 'approved'
          ? `Approved by ${approver}, ${momentText(approved.approvedAt, today, prefs)}`
          : 'Draft, on this phone only'}
      </Hint>
      {story.editing ? (
        <Field error={story.tooLong && TOO_LONG}>
          <Input
            multiline
            autoFocus
            label="Story text"
            value={story.text}
            onChange={story.type}
            style={styles.editor}
          />
        </Field>
      ) : (
        <Label selectable size="lead" style={styles.prose}>
          {story.text}
        </Label>
      )}
      {leftOut > 0 && status !== 'approved' && (
        <Hint>
          {`${counted(leftOut, 'note')} ${leftOut === 1 ? 'was' : 'were'} left out in case of health details. ${leftOut === 1 ? 'It is' : 'They are'} still in the Timeline.`}
        </Hint>
      )}
    </Card>
  );
};

const Actions = ({ story, act }) => {
  const isParent = manages(useFamily().me);
  const kept = story.status === 'approved';
  const verdicts = !kept && (
    <>
      <Button quiet grow danger label="Discard" onPress={act(story.discard)} />
      {isParent && <Button grow label="Approve" onPress={act(story.approve)} />}
    </>
  );
  return (
    <>
      <Row wrap>
        <PlayButton grow text={story.text} />
        {!story.editing && (isParent || !kept) && (
          <Button quiet grow icon="pencil-outline" label="Edit" onPress={story.edit} />
        )}
        {story.editing && verdicts}
      </Row>
      {!story.editing && verdicts && <Row wrap>{verdicts}</Row>}
      {!kept && !isParent && (
        <Label center size="small">
          Only a parent can approve a story.
        </Label>
      )}
    </>
  );
};

export const StoryPage = ({ childId, date, kind, frame, chooser }) => {
  const { me } = useFamily();
  const story = useStory(childId, date, kind);
  const once = useOnce();
  const act = (action) => () => once(action);
  const scroll = useRef(null);
  const blocked = story?.conclusions.length > 0;
  useEffect(() => {
    if (blocked) scroll.current.scrollTo({ y: 0 });
  }, [blocked]);

  const hasText = story && story.status !== 'empty' && story.status !== 'discarded';
  return (
    <Page
      {...frame}
      scrollRef={scroll}
      footer={hasText && <Actions key={`${date} ${kind}`} story={story} act={act} />}
    >
      {!blocked && chooser}
      {blocked && (
        <ConclusionCard
          conclusions={story.conclusions}
          onMove={(sentence) => once(() => story.move(sentence))}
        />
      )}
      {hasText && story.outdated && (manages(me) || !story.approved) && (
        <Card>
          <Label size="small">The day’s entries have changed since this was written.</Label>
          <Button quiet icon="refresh" label="Rewrite from the entries" onPress={act(story.rewrite)} />
        </Card>
      )}
      {hasText && <StoryCard story={story} />}
      {story?.status === 'approved' && manages(me) && (
        <Button quiet danger label="Delete this story" onPress={act(story.remove)} />
      )}
      {story?.status === 'empty' && (
        <BlankCard
          icon="book-open-page-variant-outline"
          title={story.text}
          hint="The story is written from the day’s entries."
        />
      )}
      {story?.status === 'discarded' && (
        <BlankCard
          icon="trash-can-outline"
          title="This draft was discarded"
          hint="The day’s entries are all still there."
        >
          <Button quiet label="Write it again" onPress={act(story.rewrite)} />
        </BlankCard>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  prose: { lineHeight: Math.round(TYPE.lead * 1.55) },
  editor: { minHeight: 7 * SIZE.target },
});
