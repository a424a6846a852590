import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { discardFile } from './files';
import { shareFile } from './share.js';

/** Makes a PDF of the HTML and offers it in the share sheet. */
export const exportPdf = async (html, name) => {
  // Android would otherwise apply the phone's text size, and overrun the pages.
  const file = new File((await printToFileAsync({ html, textZoom: 100 })).uri);
  discardFile(new File(file.parentDirectory, name).uri);
  file.rename(name);
  await shareFile(file.uri, 'application/pdf');
};
