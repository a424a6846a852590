// Rewrites the layouts that do not read from left to right as one plain line per event.
import { readTimes } from './times.js';

const CHAT_STAMP = /^\[?[\d/.-]{6,10},? (\d\d?:\d\d)(?::\d\d)?(\s?[ap]m)?(?:\]| -) [^:]{1,30}:(.*)/i;
const UNTICKED = /(?:[☐□○◯]|\[ ?\]|\( \)) ?[a-z]+/gi;
const TICK = /[☑☒✓✔✅■●]|\[[x✓]\]|\(x\)/gi;
const COMMA_ROW = /^[^,]*(?:,(?! )[^,]*){3}/;
const LEADING_EMOJI = [
  [/^\s*🍼/, 'Bottle: '],
  [/^\s*(?:🥣|🍽|🍴|🍎|🥄)/, 'Meal: '],
  [/^\s*(?:😴|💤|🛏)/, 'Nap: '],
  [/^\s*💩/, 'Dirty diaper '],
  [/^\s*(?:🎨|🧸|📚)/, 'Activity: '],
];

/** A chat message happened when it was sent, unless it names a time of its own. */
const fromChat = (line) =>
  line.replace(CHAT_STAMP, (_, sent, half = '', message) =>
    readTimes(message).spans.length > 0 ? message : `${sent}${half} ${message}`,
  );

const fromCommaRow = (line) =>
  COMMA_ROW.test(line)
    ? line
        .replace(/"([^"]*)"|,/g, (_, quoted) => quoted ?? ' | ')
        .replace(/^.*?\|(?=[^|]*(?:\|\s*)+\d\d?:\d\d)/, '')
    : line;

export const plainLine = (line) =>
  LEADING_EMOJI.reduce(
    (text, [emoji, label]) => text.replace(emoji, label),
    fromCommaRow(fromChat(line)).replace(UNTICKED, ' ').replace(TICK, ' | '),
  );

const cellsOf = (line) => line.trim().split(/\t+| {2,}| ?\| ?/);
const isTime = (cell) => /^\d\d?[:.]\d\d ?([ap]m)?$/i.test(cell);

/** A chart with one column per event: "Nappy time  9:00  11:00" over "Result  Wet  Soiled". */
export const unfoldCharts = (lines) => {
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
