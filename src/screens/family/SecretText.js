import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { themed } from '../../context/LookContext';
import { attempt, tell } from '../../context/notices.js';
import { SEND, sendText } from '../../services/device/sendText';

/** A link or a code, to select by hand or to send on. `noun` finishes the button's label. */
export const SecretText = ({ noun, text }) => {
  const send = async () => {
    await sendText(text);
    if (SEND.done) tell(SEND.done);
  };
  return (
    <>
      <Label selectable size="small" style={useStyles().text}>
        {text}
      </Label>
      <Button icon={SEND.icon} label={`${SEND.verb} ${noun}`} onPress={() => attempt(send)} />
    </>
  );
};

const useStyles = themed((palette) => ({
  text: {
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.blue.tint,
    ...Platform.select({ web: { wordBreak: 'break-all', userSelect: 'all' } }),
  },
}));
