import { useState } from 'react';
import { Linking } from 'react-native';
import { Refusal } from '../rules/Refusal.js';
import { discardFile } from '../services/device/files';
import { pickPicture } from '../services/device/pictures.js';
import { Button } from './Button';
import { Row } from './Card';
import { Field } from './Field';

/** `onPicture(uri, source)` may use the plain copy until it resolves; the copy is then deleted. */
export const PictureButtons = ({ onPicture, error, disabled }) => {
  const [problem, setProblem] = useState(null);
  const pick = async (source) => {
    setProblem(null);
    try {
      const uri = await pickPicture(source);
      if (uri) await onPicture(uri, source).finally(() => discardFile(uri));
    } catch (failure) {
      setProblem(failure instanceof Refusal ? failure : new Refusal('That picture could not be opened.'));
    }
  };
  const denied = problem?.details.denied;
  return (
    <>
      <Field
        error={
          denied
            ? `${problem.message} You can allow it in this phone’s settings.`
            : (problem?.message ?? error)
        }
      >
        <Row wrap>
          <Button
            quiet
            grow
            icon="camera-outline"
            label="Camera"
            disabled={disabled}
            onPress={() => pick('camera')}
          />
          <Button
            quiet
            grow
            icon="image-outline"
            label="Photo library"
            disabled={disabled}
            onPress={() => pick('library')}
          />
        </Row>
      </Field>
      {denied && (
        <Button quiet icon="cog-outline" label="Open settings" onPress={() => Linking.openSettings()} />
      )}
    </>
  );
};
