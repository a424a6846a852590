// Rewrites chat messages, comma-separated rows, tick boxes and emoji as plain lines.
import { readTimes } from './times.js';
import { headingType } from './topics.js';

const CHAT_STAMP =
  /^(?:\[?[\d/.-]{6,10},? |\[)(\d\d?:\d\d)(?::\d\d)?(\s?[ap]m)?(?:(?:, [\d/.-]{6,10})?\]| -) ([^:]{1,30}):(.*)/i;
const EMPTY_BOX = String.raw`(?:[☐□○◯]|\[ ?\]|\( ?\))`;
const OPTION = String.raw`\b(?:bowel |breast )?[a-z]+`;
const TICK = /[☑☒✓✔✅■●]|\[[x✓]\]|\([x✓]\)/gi;
const ENDS_IN_BOX = new RegExp(`(?:${EMPTY_BOX}|${TICK.source})\\s*$`, 'i');
const UNTICKED = {
  boxFirst: new RegExp(`${EMPTY_BOX} ?${OPTION}`, 'gi'),
  boxLast: new RegExp(`${OPTION}:? ?${EMPTY_BOX}`, 'gi'),
};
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
  line.replace(CHAT_STAMP, (all, sent, half = '', sender, message) => {
    if (headingType(sender)) return all;
    return readTimes(message).spans.length > 0 ? message : `${sent}${half} ${message}`;
  });

const tickedOnly = (line) =>
  line.replace(UNTICKED[ENDS_IN_BOX.test(line) ? 'boxLast' : 'boxFirst'], ' ').replace(TICK, ' | ');

const fromCommaRow = (line) =>
  COMMA_ROW.test(line)
    ? line
        .replace(/"([^"]*)"|,/g, (_, quoted) => quoted ?? ' | ')
        .replace(/^.*?\|(?=[^|]*(?:\|\s*)+\d\d?:\d\d)/, '')
    : line;

export const plainLine = (line) =>
  LEADING_EMOJI.reduce(
    (text, [emoji, label]) => text.replace(emoji, label),
    tickedOnly(fromCommaRow(fromChat(line))),
  );
