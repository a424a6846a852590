import { useState } from 'react';
import { attempt, failureText, tell, undoAction } from '../../context/notices.js';
import { withQuestion } from '../../rules/visits.js';
import { store } from '../../services/record.js';
import { amendPack } from '../../services/store/plans.js';

/** The question being typed, and the changes to a pack's questions. */
export const useQuestions = (visitId) => {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);
  const revise = (change) =>
    store.write((view) => amendPack(view, visitId, ({ questions }) => ({ questions: change(questions) })));

  return {
    unsaved: typed.trim() !== '',
    field: {
      value: typed,
      error,
      onChange: (text) => {
        setTyped(text);
        setError(null);
      },
    },
    /** Gives whether the typed question was added. */
    add: async () => {
      try {
        await revise((questions) => withQuestion(questions, { text: typed.trim(), answered: false }));
        setTyped((now) => (now === typed ? '' : now));
        return true;
      } catch (failure) {
        setError(failureText(failure));
        return false;
      }
    },
    answer: ({ text }, answered) =>
      attempt(() =>
        revise((questions) => questions.map((one) => (one.text === text ? { ...one, answered } : one))),
      ),
    remove: (question, place) =>
      attempt(async () => {
        await revise((questions) => questions.filter(({ text }) => text !== question.text));
        tell('Question deleted', [undoAction(() => revise((rest) => withQuestion(rest, question, place)))]);
      }),
  };
};
