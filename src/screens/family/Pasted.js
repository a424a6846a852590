// The form for an invite link or a recovery code.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/Field';
import { SIZE, TYPE } from '../../constants/theme.js';
import { failureText } from '../../context/notices.js';
import { useSlowOnce } from '../../context/useSlowOnce.js';

export const usePasted = (initial, redeem) => {
  const navigation = useNavigation();
  const [text, setText] = useState(initial);
  const [failure, setFailure] = useState(null);
  const [busy, once] = useSlowOnce();
  const submit = async () => {
    setFailure(null);
    try {
      await redeem(text);
    } catch (error) {
      return setFailure(error);
    }
    // Onboarding closes by itself, and takes this screen with it.
    if (navigation.isFocused()) navigation.goBack();
    return true;
  };
  const onChange = (next) => {
    setText(next);
    setFailure(null);
  };
  return { text, failure, busy, onChange, submit: () => once(submit) };
};

export const PastedField = ({ form, ...rest }) => (
  <TextField
    multiline
    style={styles.field}
    autoCapitalize="none"
    autoCorrect={false}
    spellCheck={false}
    value={form.text}
    error={form.failure && failureText(form.failure)}
    onChange={form.onChange}
    {...rest}
  />
);

const styles = StyleSheet.create({ field: { minHeight: 3 * SIZE.target, fontSize: TYPE.small } });
