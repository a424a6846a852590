import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { Card, Fill, Row } from '../../components/Card';
import { Label } from '../../components/Label';
import { LinkRow } from '../../components/Rows';
import { SealedPhoto } from '../../components/SealedPhoto';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { attempt, tell, undoAction } from '../../context/notices.js';
import { entryWords } from '../../rules/visits.js';
import { store } from '../../services/record.js';
import { pinEntry } from '../../services/store/plans.js';

/** The entries pinned to a goal or a pack. `adds` are `[type, label]` for the entries that can be made here. */
export const PinnedCard = ({ title, hint, holder, entries, adds, pickLabel }) => {
  const navigation = useNavigation();
  const { prefs } = useFamily();
  const now = useNow();
  const unpin = async (id) => {
    const pin = (on) => store.write((view) => pinEntry(view, holder, id, on));
    await pin(false);
    tell('Removed here, and kept in the Timeline', [undoAction(() => pin(true))]);
  };
  return (
    <Card group title={title}>
      {!entries.length && (
        <Label size="small" tone="muted">
          {hint}
        </Label>
      )}
      {entries.map((entry) => {
        const { text, about } = entryWords(entry, prefs, now);
        return (
          <Fragment key={entry.id}>
            <Row>
              <Fill>
                <LinkRow
                  label={text}
                  detail={about}
                  onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
                />
              </Fill>
              <RoundButton
                label={`Remove ${text}`}
                icon="close"
                onPress={() => attempt(() => unpin(entry.id))}
              />
            </Row>
            {entry.data.photoId && <SealedPhoto photoId={entry.data.photoId} label={text} />}
          </Fragment>
        );
      })}
      <Row wrap>
        {adds.map(([type, label]) => (
          <Button
            key={type}
            quiet
            grow
            icon="plus"
            label={label}
            onPress={() => navigation.navigate('Entry', { type, pinTo: holder })}
          />
        ))}
        <Button
          quiet
          grow
          icon="pin-outline"
          label={pickLabel}
          onPress={() => navigation.navigate('Pin', { holder, title: pickLabel })}
        />
      </Row>
    </Card>
  );
};
