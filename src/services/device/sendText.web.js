import { Refusal } from '../../rules/Refusal.js';

export const SEND = navigator.share
  ? { verb: 'Share', icon: 'export-variant' }
  : { verb: 'Copy', icon: 'content-copy', done: 'Copied' };

export const sendText = async (text) => {
  try {
    await (navigator.share ? navigator.share({ text }) : navigator.clipboard.writeText(text));
  } catch (error) {
    if (error.name !== 'AbortError') throw new Refusal('That did not work. Select the text and copy it.');
  }
};
