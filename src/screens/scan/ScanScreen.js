import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../components/Button';
import { BlankCard, Card } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { PictureButtons } from '../../components/PictureButtons';
import { useFamily } from '../../context/FamilyContext';
import { usePalette } from '../../context/LookContext';
import { LIMITS_TEXT } from '../../rules/reportLimits.js';
import { AddByHand } from './AddByHand';
import { useReportReader } from './useReportReader.js';

const Reading = ({ progress, onStop }) => {
  const { blue, line } = usePalette();
  return (
    <Card group title="Reading the report…">
      <View>
        <ProgressBar
          aria-label="Reading the report"
          indeterminate={progress === undefined}
          progress={progress}
          color={blue.solid}
          style={{ backgroundColor: line }}
        />
      </View>
      <Button quiet label="Cancel" onPress={onStop} />
    </Card>
  );
};

export const ScanScreen = () => {
  const { child, children, today } = useFamily();
  const { reading, progress, problem, foundNothing, readPicture, readDocument, stop } = useReportReader();

  if (reading) {
    return (
      <Page title="Scan report">
        <Reading progress={progress} onStop={stop} />
      </Page>
    );
  }
  return (
    <Page title="Scan report" top={children.length > 1 && <ChildSwitcher />}>
      {foundNothing ? (
        <View role="alert">
          <BlankCard
            icon="line-scan"
            title="No entries found"
            hint="Try a sharper, straighter picture, or a screenshot of a scanned PDF."
          >
            <AddByHand label="Add by hand" icon="plus" date={today} />
          </BlankCard>
        </View>
      ) : (
        <BlankCard
          icon="line-scan"
          title={`${child.name}’s daycare report`}
          hint="It is read on this device, and you check each entry before it is saved."
        />
      )}
      <Card group>
        {problem && (
          <Label role="alert" size="small" tone="error">
            {problem}
          </Label>
        )}
        <PictureButtons onPicture={readPicture} />
        <Button quiet icon="file-document-outline" label="Document" onPress={readDocument} />
        <Label size="small" tone="muted">
          {LIMITS_TEXT}
        </Label>
      </Card>
    </Page>
  );
};
