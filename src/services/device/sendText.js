import { Share } from 'react-native';
import { stepOut } from './stepOut.js';

export const SEND = { verb: 'Share', icon: 'export-variant' };

/** Opens the share sheet, which also offers Copy. */
export const sendText = (message) => stepOut(() => Share.share({ message }));
