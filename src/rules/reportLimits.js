// How large a daycare report may be. Each check throws a Refusal.
import { REPORT_MAX } from './records.js';
import { Refusal } from './Refusal.js';

const LIMITS = {
  bytes: [25_000_000, 'That file is over 25 MB.'],
  pixels: [110_000_000, 'That picture is over 110 megapixels.'],
  pages: [10, 'That PDF has more than 10 pages.'],
  characters: [REPORT_MAX, 'That report has more than 50,000 characters.'],
  candidates: [100, 'That report lists more than 100 entries.'],
};

export const LIMITS_TEXT = 'A picture, PDF or text file of up to 25 MB and 10 pages, one day at a time.';

export const checkLimit = (measure, amount) => {
  const [most, excess] = LIMITS[measure];
  if (amount > most) throw new Refusal(`${excess} Choose a smaller one, with a single day’s report.`);
};

export const lockedPdf = () => new Refusal('That PDF needs a password. Open it, and scan a screenshot.');
