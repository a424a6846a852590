import * as Speech from 'expo-speech';
import { Refusal } from '../../rules/Refusal.js';

const VOICES_WAIT = 1000;
const START_WAIT = 5000;

const noVoice = () => new Refusal('This device has no voice to read aloud with.');

// Some voices send the text to a server. Browsers mark them, and Android names them so.
const isLocal = ({ localService, identifier }) => localService !== false && !/network/i.test(identifier);

const voiceOptions = async () => {
  // A browser without voices never answers.
  const late = new Promise((resolve) => setTimeout(resolve, VOICES_WAIT, []));
  const voices = await Promise.race([Speech.getAvailableVoicesAsync(), late]);
  if (voices.every(isLocal)) return { language: 'en' };
  const local = voices.filter(isLocal);
  const english = local.filter(({ language }) => /^en/i.test(language));
  const voice = english.find(({ isDefault }) => isDefault) ?? english[0] ?? local[0];
  if (!voice) throw noVoice();
  return { voice: voice.identifier };
};

let stopCurrent = null;

/**
 * Reads sentences aloud, in place of whatever is being read. Gives `{ finished, stop }`, where
 * `finished` resolves at the end or on `stop`, and rejects if the device cannot speak.
 */
export const readAloud = (sentences) => {
  stopCurrent?.();
  let [over, silence, stop] = [false, null, null];
  const finished = new Promise((resolve, reject) => {
    const end = (error) => {
      if (over) return;
      over = true;
      clearTimeout(silence);
      Speech.stop().catch(() => {});
      if (error) reject(error);
      else resolve();
    };
    stop = () => end();
    const fail = () => end(noVoice());
    const speak = (options) => {
      if (over) return;
      silence = setTimeout(fail, START_WAIT);
      // One utterance a sentence, since Android limits their length.
      sentences.forEach((sentence, i) =>
        Speech.speak(sentence, {
          ...options,
          // The app's own audio session would be muted by an iPhone's silent switch.
          useApplicationAudioSession: false,
          onStart: () => clearTimeout(silence),
          onDone: () => i === sentences.length - 1 && end(),
          onError: fail,
        }),
      );
    };
    voiceOptions().then(speak).catch(fail);
  });
  stopCurrent = stop;
  return { finished, stop };
};
