import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { discardFile } from './files';
import { stepOut } from './stepOut.js';

// iOS names a file's kind by its own identifier.
const UTIS = { 'application/pdf': 'com.adobe.pdf', 'application/zip': 'public.zip-archive' };

/** Offers a plain file in the share sheet, and sees to its deletion. A browser downloads it instead. */
export const shareFile = async (uri, mimeType) => {
  let inUse = false;
  try {
    await stepOut(() => shareAsync(uri, { mimeType, UTI: UTIS[mimeType] }));
    // Android answers before the chosen app has read the file, so there it stays until the next launch.
    inUse = Platform.OS === 'android';
  } finally {
    if (!inUse) discardFile(uri);
  }
};
