import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './Sheet';

const QUESTION = {
  title: 'Leave without saving?',
  text: 'What you entered here will be lost.',
  action: 'Discard',
  cancel: 'Keep editing',
};

/**
 * Asks before a screen with `unsaved` input is left. Gives `[sheet, leave]`: render `sheet`, and
 * call `leave()` after a save to go back with no question.
 */
export const useLeaveGuard = (unsaved) => {
  const navigation = useNavigation();
  const [sheet, confirm] = useConfirm();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirm(QUESTION))) navigation.dispatch(data.action);
  });
  const leave = () => {
    saved.current = true;
    navigation.goBack();
    return true;
  };
  return [sheet, leave];
};
