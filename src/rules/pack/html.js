// The Visit Pack as a document to print.
import { DISCLAIMER } from '../../constants/disclaimer.js';
import { describeAges } from '../ages.js';
import { localDate } from '../days.js';
import { datedText, entryWords, visitTitle } from '../visits.js';
import { dateText, dotted } from '../wording.js';
import { PAPER, PHOTO_HEIGHT, paginate } from './pages.js';

const { width, margin, indent, font, line, gap } = PAPER;

// The table header is a second guard: Chromium repeats it if smaller paper splits a page.
const STYLE = `
  @page { margin: 0; }
  html { -webkit-text-size-adjust: none; text-size-adjust: none; }
  body { margin: 0; color: black; font: ${font}px/${line}px Helvetica, Arial, sans-serif; }
  table { width: ${width + indent + 2 * margin}px; margin: 0 auto; border-spacing: 0; table-layout: fixed; }
  table + table { page-break-before: always; }
  td { padding: 0 ${margin}px; }
  thead td { padding-top: ${margin}px; font-size: 11px; line-height: 14px; }
  thead p { padding-bottom: ${gap}px; border-bottom: 1px solid gray; }
  h1, h2, p { margin: 0; padding-top: ${gap}px; font-size: inherit; white-space: pre-wrap; overflow-wrap: break-word; }
  h2 { color: midnightblue; }
  .item { position: relative; padding-left: ${indent}px; }
  .about { color: dimgray; }
  .about + .item { padding-top: 0; }
  .mark { position: absolute; left: 0; width: 12px; height: 12px; margin-top: 2px; border: 1px solid; line-height: 12px; }
  img { display: block; max-width: ${width}px; max-height: ${PHOTO_HEIGHT}px; margin: ${gap}px 0 0 ${indent}px; }
`;

const escaped = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const blockHtml = ({ tag = 'p', style = '', text, photo, mark }) => {
  if (photo) return `<img alt="Photo" src="${escaped(photo)}">`;
  const box = mark ? `<span class="mark">${mark.answered ? '✓' : ''}</span>` : '';
  return `<${tag} class="${style}">${box}${escaped(text)}</${tag}>`;
};

const section = (title, blocks) => [
  { tag: 'h2', text: title, leads: true },
  ...(blocks.length ? blocks : [{ text: 'None.' }]),
];

const childText = (child, date, prefs) => {
  const { age, corrected } = describeAges(child, date);
  return dotted(
    `Born ${dateText(child.birthDate, prefs)}`,
    `Age at the visit ${age}`,
    corrected && `Corrected age ${corrected}`,
  );
};

/** `entries` are the pinned ones, and `photos` maps a photo's id to an address that holds its picture. */
export const packHtml = ({ child, visit, questions, entries, photos = {}, prefs, now }) => {
  const title = `Visit Pack for ${child.name}`;
  const observation = (entry) => {
    const { text, about } = entryWords(entry, prefs, now);
    const photo = photos[entry.data.photoId];
    return [
      { style: 'about', text: about, leads: true },
      { style: 'item', text, leads: Boolean(photo) },
      ...(photo ? [{ photo }] : []),
    ];
  };
  const pages = paginate([
    { tag: 'h1', text: title },
    { text: dotted(visitTitle(visit), datedText(visit.at, prefs)) },
    { text: childText(child, localDate(visit.at, prefs.timeZone), prefs) },
    ...section(
      'Questions',
      questions.map(({ text, answered }) => ({ style: 'item', text, mark: { answered } })),
    ),
    ...section('Observations', entries.flatMap(observation)),
    ...(visit.notes ? section('Visit notes', [{ text: visit.notes }]) : []),
  ]);
  const pageHtml = (blocks, i) =>
    `<table role="presentation"><thead><tr><td>${escaped(dotted(child.name, `Page ${i + 1} of ${pages.length}`))}` +
    `<p>${escaped(DISCLAIMER)}</p></td></tr></thead><tr><td>${blocks.map(blockHtml).join('')}</td></tr></table>`;
  return (
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escaped(title)}</title>` +
    `<style>${STYLE}</style></head><body>${pages.map(pageHtml).join('')}</body></html>`
  );
};
