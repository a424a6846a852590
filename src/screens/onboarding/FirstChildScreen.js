import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildFields } from '../../components/ChildFields';
import { useChildForm } from '../../context/useChildForm.js';
import { Step } from './Step';

export const FirstChildScreen = ({ navigation }) => {
  const form = useChildForm();
  const next = () => {
    const child = form.read();
    if (child) navigation.navigate('FirstTrackers', { child });
  };
  return (
    <Step
      number={2}
      title="Add first child"
      lastTry={form.tries}
      footer={<Button label="Continue" onPress={next} />}
    >
      <Card group>
        <ChildFields {...form} />
      </Card>
    </Step>
  );
};
