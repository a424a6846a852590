import { getDocumentAsync } from 'expo-document-picker';
import { stepOut } from './stepOut.js';

/**
 * Gives `{ uri, name, mimeType, size }`, or null if nothing was chosen. The address is that of a
 * plain copy, which the caller must discard.
 */
export const pickDocument = (mimeTypes) =>
  stepOut(async () => {
    // In a browser, base64 would read the whole file into memory.
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    if (!assets) return null;
    const [{ uri, name, mimeType, size }] = assets;
    return { uri, name, mimeType, size };
  });
