import { Fragment } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';

const REASONS = {
  diagnosis: 'This seems to name or rule out a condition.',
  cause: 'This reads like a medical explanation.',
  judgement: 'This reads like a rating of health, growth or development.',
  advice: 'This seems to give advice about care.',
  prognosis: 'This seems to predict how things will go.',
};

export const ConclusionCard = ({ conclusions, onMove }) => (
  <Card role="alert" title="Not approved yet">
    {conclusions.map(({ sentence, kind }, i) => (
      <Fragment key={i}>
        <Label bold>{`“${sentence}”`}</Label>
        <Label size="small" tone="muted">
          {REASONS[kind]}
        </Label>
        <Button
          quiet
          icon="thermometer"
          label="Move to a health observation"
          onPress={() => onMove(sentence)}
        />
      </Fragment>
    ))}
    <Label size="small" tone="muted">
      A story tells what happened and leaves medical conclusions out. You can reword the sentence, or keep
      your words as a health observation.
    </Label>
  </Card>
);
