// From a daycare report's file to its text, and from its reviewed candidates into the record.
import { dayRange, shiftDate } from '../rules/days.js';
import { Refusal } from '../rules/Refusal.js';
import { checkLimit } from '../rules/reportLimits.js';
import { fileSize, readBytes } from './device/files';
import { readPdf, recognize } from './device/recognize';
import { store } from './record.js';
import { saveEntry, saveRecord, writeUndoably } from './store/changes.js';
import { entriesBetween } from './store/queries.js';

export const REPORT_FILE_TYPES = ['application/pdf', 'image/*', 'text/plain'];

const readPlainText = async (uri) => {
  const text = new TextDecoder().decode(await readBytes(uri));
  checkLimit('characters', text.length);
  // Dropping the zero bytes also makes UTF-16 readable.
  return text.replaceAll('\0', '');
};

const readerOf = ({ mimeType, name = '' }) => {
  if (mimeType === 'application/pdf' || /\.pdf$/i.test(name)) return readPdf;
  return mimeType?.startsWith('text/') || /\.txt$/i.test(name) ? readPlainText : recognize;
};

/**
 * The text of a file `{ uri, mimeType, name }`, which is taken for a picture unless it says otherwise.
 * An unreadable file gives no text, and one past the limits a Refusal.
 */
export const readReport = async (file, options) => {
  try {
    checkLimit('bytes', await fileSize(file.uri));
    const text = await readerOf(file)(file.uri, options);
    checkLimit('characters', text.length);
    return text;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return '';
  }
};

/** A child's entries on these dates and on the days beside them. */
export const entriesNear = (view, childId, dates, timeZone) =>
  dates.flatMap((date) =>
    entriesBetween(view, childId, dayRange(shiftDate(date, -1), timeZone, shiftDate(date, 1))),
  );

/** Saves the ticked candidates and the record of their scan in one write. Gives `{ result, undo }`. */
export const importReport = ({ childId, sourceKind, rawText }, candidates, timeZone) =>
  writeUndoably(store, (view) => {
    const outcomes = candidates.map(({ found, entry, ticked }) => ({
      ...found,
      entryId: ticked ? saveEntry(view, { ...entry, childId, timeZone, source: 'daycare' }).id : null,
    }));
    const scan = { childId, sourceKind, rawText, candidates: outcomes, importedAt: view.now };
    return saveRecord(view, 'scanImport', scan);
  });
