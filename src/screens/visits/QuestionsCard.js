import { Button, RoundButton } from '../../components/Button';
import { Card, Fill, Row } from '../../components/Card';
import { TextField } from '../../components/Field';
import { CheckRow } from '../../components/Rows';
import { useOnce } from '../../context/useOnce.js';

/** `form` comes from useQuestions. */
export const QuestionsCard = ({ questions, form }) => {
  const once = useOnce();
  const add = () =>
    once(async () => {
      await form.add();
    });
  return (
    <Card group title="Questions">
      {questions.map((question, place) => (
        <Row key={question.text}>
          <Fill>
            <CheckRow
              label={question.text}
              detail={question.answered && 'Answered'}
              value={question.answered}
              onChange={(answered) => form.answer(question, answered)}
            />
          </Fill>
          <RoundButton
            label={`Delete ${question.text}`}
            icon="close"
            onPress={() => form.remove(question, place)}
          />
        </Row>
      ))}
      <TextField
        label="Question"
        hint="Tick each one once it is answered."
        enterKeyHint="done"
        onSubmitEditing={() => form.unsaved && add()}
        {...form.field}
      />
      <Button quiet icon="plus" label="Add question" onPress={add} />
    </Card>
  );
};
