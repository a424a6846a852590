import { shareAsync } from 'expo-sharing';
import { stepOut } from './stepOut.js';

// iOS names a file's kind by its own identifier.
const UTIS = { 'application/pdf': 'com.adobe.pdf', 'application/zip': 'public.zip-archive' };

/** Opens the phone's share sheet on a file. A browser has none for files: its twins download instead. */
export const shareFile = (uri, mimeType) => stepOut(() => shareAsync(uri, { mimeType, UTI: UTIS[mimeType] }));
