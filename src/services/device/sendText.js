import { Platform, Share } from 'react-native';
import { stepOut } from './stepOut.js';

export const SEND = { verb: 'Share', icon: 'export-variant' };

const SHEET_OPENS_WITHIN = 1500;

/** Opens the share sheet, which also offers Copy. */
export const sendText = (message) =>
  stepOut(async () => {
    await Share.share({ message });
    // Android answers before its sheet has opened, and the lock must still know that it is ours.
    if (Platform.OS === 'android') await new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_WITHIN));
  });
