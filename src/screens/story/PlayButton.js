import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { attempt } from '../../context/notices.js';
import { spokenSentences } from '../../rules/story/spoken.js';
import { readAloud } from '../../services/device/speech.js';

/** Reads the text aloud when asked, until it ends, Stop is tapped or the screen is left. */
export const PlayButton = ({ text, grow }) => {
  const [reading, setReading] = useState(null);

  useFocusEffect(useCallback(() => reading?.stop, [reading]));
  useEffect(() => {
    const listener =
      reading && AppState.addEventListener('change', (state) => state === 'background' && reading.stop());
    return () => listener?.remove();
  }, [reading]);

  const play = async () => {
    const started = readAloud(spokenSentences(text));
    setReading(started);
    await attempt(() => started.finished);
    setReading((current) => (current === started ? null : current));
  };

  return reading ? (
    <Button quiet grow={grow} icon="stop" label="Stop" onPress={() => reading.stop()} />
  ) : (
    <Button quiet grow={grow} icon="play" label="Play" disabled={!text.trim()} onPress={play} />
  );
};
