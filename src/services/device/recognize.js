// Reads text on the phone itself: with Vision and PDFKit on iOS, and ML Kit and PDFBox on Android.
import { recognizeText } from 'expo-mlkit-ocr';
import { extractText, getPageCount } from 'expo-pdf-text-extract';
import { inReadingOrder } from '../../rules/readingOrder.js';
import { checkLimit, lockedPdf } from '../../rules/reportLimits.js';

// ML Kit may give a line or a word an empty box.
const isPlaced = ({ boundingBox }) => boundingBox.height > 0;

export const recognize = async (imageUri) => {
  const { text, blocks } = await recognizeText(imageUri);
  const lines = blocks.flatMap((block) => block.lines);
  if (!lines.every(isPlaced)) return text;
  return inReadingOrder(
    lines.map((line) => ({
      text: line.text,
      ...line.boundingBox,
      words: line.elements.filter(isPlaced).map(({ boundingBox }) => boundingBox),
    })),
  );
};

export const readPdf = async (uri) => {
  try {
    checkLimit('pages', await getPageCount(uri));
    return await extractText(uri);
  } catch (error) {
    throw error.code === 'PASSWORD_REQUIRED' ? lockedPdf() : error;
  }
};
