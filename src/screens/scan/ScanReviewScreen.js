import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Row } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { tell, undoAction } from '../../context/notices.js';
import { useOnce } from '../../context/useOnce.js';
import { counted } from '../../rules/wording.js';
import { importReport } from '../../services/reports.js';
import { AddByHand } from './AddByHand';
import { CandidateCard } from './CandidateCard';
import { useReview } from './useReview.js';

/** Opens with `{ childId, sourceKind, rawText, parsed, date }`, where `parsed` lies on that date. */
export const ScanReviewScreen = ({ navigation, route: { params } }) => {
  const { everyChild, prefs } = useFamily();
  const { date, dateField, candidates, touched, ready, change } = useReview(params);
  const [openId, setOpenId] = useState(null);
  const [question, leave] = useLeaveGuard(touched);
  const once = useOnce();
  const name = everyChild.find(({ id }) => id === params.childId)?.name ?? 'this child';
  const count = candidates.filter(({ ticked }) => ticked).length;

  const save = async () => {
    const { undo } = await importReport(params, candidates, prefs.zoneName);
    leave();
    navigation.popTo('Tabs', { screen: 'Timeline', params: { date } });
    tell(`${name}: ${counted(count, 'entry', 'entries')} imported`, [undoAction(undo)]);
    return true;
  };

  const footer = (
    <>
      <Label size="small" aria-live="polite">
        {`${count} of ${params.parsed.length} ticked for ${name}`}
      </Label>
      <Row wrap>
        <AddByHand grow label="Add missing" date={date} />
        <Button grow label="Import" disabled={!ready || !count} onPress={() => once(save)} />
      </Row>
    </>
  );

  return (
    <Page title="Scan review" footer={footer}>
      <Card>
        <DateField label="Report date" {...dateField} />
      </Card>
      <View role="list" aria-label="Found in the report" style={styles.list}>
        {candidates.map((candidate) => (
          <CandidateCard
            key={candidate.id}
            candidate={candidate}
            date={date}
            open={candidate.id === openId}
            onOpen={(open) => setOpenId(open ? candidate.id : null)}
            onChange={(changes) => change(candidate.id, changes)}
          />
        ))}
      </View>
      {question}
    </Page>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.xs + 2 } });
