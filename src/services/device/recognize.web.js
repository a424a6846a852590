// Reads text in the browser itself. The readers are large, so they stay out of the bundle and are
// fetched from the app's own address on first use: see scripts/readers.cjs.
import { inReadingOrder } from '../../rules/readingOrder.js';
import { Refusal } from '../../rules/Refusal.js';
import { checkLimit, lockedPdf } from '../../rules/reportLimits.js';
import { readBytes } from './files';

const FOLDER = '/readers';
const MOST_PIXELS_READ = 6_000_000;

const notLoaded = () =>
  new Refusal('The text reader could not be loaded. In a browser, go online for the first scan.');

const load = async (name) => {
  const url = `${FOLDER}/${name}`;
  try {
    // A browser remembers a failed import until the page is reloaded, so a plain request goes first.
    const response = await fetch(url);
    if (!response.ok) throw notLoaded();
    await response.arrayBuffer();
    return await import(/* @metro-ignore */ url);
  } catch {
    throw notLoaded();
  }
};

/** The picture upright, on white, and at a size that reads well: small print is enlarged. */
const draw = async (uri) => {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  const pixels = image.width * image.height;
  checkLimit('pixels', pixels);
  const scale = Math.min(2, Math.sqrt(MOST_PIXELS_READ / pixels));
  const [width, height] = [image.width, image.height].map((side) => Math.ceil(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  return canvas;
};

/** `onProgress` gets the share that is read so far, and `signal` stops the work. */
export const recognize = async (imageUri, { onProgress, signal } = {}) => {
  const canvas = await draw(imageUri);
  const { createWorker, OEM } = (await load('tesseract.js')).default;
  // When its language data cannot be fetched, createWorker tells only the error handler.
  const worker = await new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FOLDER}/tesseract-worker.js`,
      corePath: `${FOLDER}/tesseract-core.js`,
      langPath: FOLDER,
      workerBlobURL: false,
      cacheMethod: 'none',
      logger: ({ status, progress }) => status === 'recognizing text' && onProgress?.(progress),
      errorHandler: reject,
    }).then(resolve, reject);
  }).catch(() => Promise.reject(notLoaded()));

  try {
    if (signal?.aborted) return '';
    const stopped = new Promise((resolve) => signal?.addEventListener('abort', () => resolve('')));
    // Tesseract reads row by row. The spaces that it keeps show where a table's cells part.
    await worker.setParameters({ preserve_interword_spaces: '1', debug_file: '/dev/null' });
    const read = worker.recognize(canvas, { rotateAuto: true });
    return await Promise.race([read.then(({ data }) => data.text.replace(/ {3,}/g, '\t')), stopped]);
  } finally {
    await worker.terminate();
  }
};

export const readPdf = async (uri) => {
  const { getDocument, Util } = await load('pdf.js');
  const task = getDocument({ data: await readBytes(uri), useSystemFonts: true, verbosity: 0 });
  try {
    const pdf = await task.promise;
    checkLimit('pages', pdf.numPages);
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const page = await pdf.getPage(number);
      const toScreen = page.getViewport({ scale: 1 }).transform;
      const pieces = (await page.getTextContent()).items.map(({ str, transform, width, height }) => {
        const [x, baseline] = Util.transform(toScreen, transform).slice(4);
        return { text: str, x, y: baseline - height, width, height };
      });
      pages.push(inReadingOrder(pieces));
    }
    return pages.join('\n');
  } catch (error) {
    throw error.name === 'PasswordException' ? lockedPdf() : error;
  } finally {
    await task.destroy();
  }
};
