// Rewrites the tables that do not hold one event in each row as one plain line per event.
import { headingType } from './topics.js';

const CARE = ['bottle', 'nursing', 'food', 'sleep', 'diaper', 'potty', 'medication'];
const MARK = /^[x✓✔☑☒]$/i;
const RULED = /[|\t]/;
// Where a row goes on to the next section: at a time, unless that ends a range.
const NEXT_SECTION = /(?<![-–—\s|]|\bto)[\s|]+(?=\d\d?[:.]\d\d(?! ?(?:oz|ml)))/i;

const cellsOf = (line) => line.trim().split(/\t+| {2,}| ?\| ?/);
const isTime = (cell) => /^\d\d?[:.]\d\d ?([ap]m)?$/i.test(cell);
const ruledCells = (line) =>
  line
    .replace(/^ *\|(.*)\| *$/, '$1')
    .split(RULED)
    .map((cell) => cell.trim());

/** A row's text under each of the header's names, or null when the row does not line up with them. */
const cellsUnder = (header, names, row) => {
  if (RULED.test(row)) return ruledCells(row).length === names.length ? ruledCells(row) : null;
  if (RULED.test(header) || !/ {3}/.test(row)) return null;
  const starts = [...header.matchAll(/\S+(?: \S+)*/g)].map(({ index }) => index);
  const cells = names.map(() => '');
  for (const { 0: words, index } of row.matchAll(/\S+(?: \S+)*/g)) {
    const column = Math.max(0, starts.filter((start) => start <= index + 2).length - 1);
    cells[column] = `${cells[column]} ${words}`.trim();
  }
  return cells;
};

/** "Time | Bottle | Diaper" or "Time | Wet | BM": each cell that is filled in takes its column's name. */
const gridRow = (header, names, isMixed) => (row) => {
  const [time, ...cells] = cellsUnder(header, names, row) ?? [];
  if (!/^\d/.test(time) || !(isMixed || cells.some((cell) => MARK.test(cell)))) return [row];
  const events = [];
  cells.forEach((cell, i) => {
    const name = names[i + 1];
    if (isMixed && headingType(name)) events.push(cell && `${name}: ${time} ${cell}`);
    else if (cell) events.push(`${events.pop() || time} | ${MARK.test(cell) ? name : cell}`);
  });
  return events.filter(Boolean);
};

/** "BOTTLES  DIAPERS  NAPS": lists printed side by side, each with its own times. */
const sectionsRow = (header, names) => (row) => {
  const timed = row.trim().split(NEXT_SECTION);
  const cells = cellsUnder(header, names, row) ?? (timed.length === names.length && timed);
  return cells ? cells.map((cell, i) => cell && `${names[i]}: ${cell}`) : timed;
};

/** The function that unfolds the rows under this line, if the line is such a table's header. */
const readerUnder = (header) => {
  const names = RULED.test(header) ? ruledCells(header) : cellsOf(header);
  if (names.length < 2 || /\d/.test(header)) return null;
  const isMixed = new Set(names.map(headingType).filter((type) => CARE.includes(type))).size > 1;
  if (/^time$/i.test(names[0])) return gridRow(header, names, isMixed);
  return isMixed && names.every(headingType) ? sectionsRow(header, names) : null;
};

const unfoldRows = (lines) => {
  let unfold = null;
  return lines.flatMap((line) => {
    if (unfold && /^\W*\d/.test(line)) return unfold(line);
    if (/[a-z]/i.test(line)) unfold = readerUnder(line);
    return [line];
  });
};

/** A chart with one column per event: "Nappy time  9:00  11:00" over "Result  Wet  Soiled". */
const unfoldColumns = (lines) => {
  const unfolded = [];
  let columns = [];
  for (const line of lines) {
    const [label, ...cells] = cellsOf(line);
    const isTimeRow = cells.length > 1 && cells.every(isTime) && /\b(time|start)s?\W*$/i.test(label);
    if (isTimeRow) {
      columns = cells.map((cell) => [`${label}: ${cell}`]);
      unfolded.push(...columns);
    } else if (columns.length > 0 && cells.length === columns.length && !/\d/.test(label)) {
      cells.forEach((cell, i) => columns[i].push(`${label} ${cell}`));
    } else {
      if (line.trim()) columns = [];
      unfolded.push([line]);
    }
  }
  return unfolded.map((cells) => cells.join(' | '));
};

export const unfoldTables = (lines) => unfoldColumns(unfoldRows(lines));
