// Finds clock times and lengths of time in a line. A clock is { hour, minute, half, is24Hour }.
const HALF_DAY = 12 * 60;

const NOT_A_TIME = String.raw`(?![.,:/]?\d| ?(?:oz|ounce|mls?\b|mg|g\b|kg|lb|cm|tsp|tbsp|min|hour|hrs?\b|%|°|month|[cf]\b))`;
const CLOCK = [
  String.raw`\d\d?[:.][0-5]\d(?::\d\d)?(?: ?[ap]m\b|[ap]\b)?`,
  String.raw`\d\d?(?: ?[ap]m\b|[ap]\b| o'?clock|-?ish\b)`,
  String.raw`(?:0?[6-9]|0[0-5]|[12]\d)h(?:[0-5]\d)?\b`,
  String.raw`(?:0[6-9]|1[0-8])[0-5]\d\b`,
].join('|');
const HOUR = String.raw`\d\d?\b`;
const TO = String.raw` ?(?:-|to|until|till?|thru) ?`;
const SPAN = new RegExp(
  String.raw`(^|[^\d$£€.,/]|\D[.,/])(?:((?:at|@|from|around|about|until|till?|napped|slept|nap) ?)(${CLOCK}|${HOUR})|(${CLOCK}|${HOUR}(?=${TO}(?:${CLOCK}))))(?:${TO}(${CLOCK}|${HOUR})${NOT_A_TIME}|${NOT_A_TIME})`,
  'gi',
);
const LENGTH =
  /\b(?:(\d{1,2}(?:\.\d+)?|an|one|two) ?(?:hours?|hrs?|h)(?![a-z])[ ,]*(?:and )?(?:(\d\d?) ?(?:m|$))?|(\d{1,3}) ?(?:minutes?|mins?|m)\b)/i;

const readClock = (text) => {
  const [, hour, minute = 0] = /^(\d\d?)(?:[:.h]?(\d\d))?/i.exec(text);
  const half = /([ap])m?$/i.exec(text)?.[1].toLowerCase();
  const is24Hour = hour > 12 || (!half && /^0|\dh/i.test(text));
  return hour < 24 ? { hour: Number(hour), minute: Number(minute), half, is24Hour } : null;
};

/** `{ spans, rest }`: each `{ start, end, isUntil, from, to }` that the line names, and its other words. */
export const readTimes = (line) => {
  const spans = [];
  const rest = line.replace(SPAN, (all, before, word = '', led, plain, until, at) => {
    const start = readClock(led ?? plain);
    const isCount = /^(nap|slept|about)/i.test(word) && /^\d+$/.test(led) && !until;
    if (!start || isCount || (word && /[a-z]/i.test(before))) return all;
    // "9:10 - 4 - Formula" is a time and an amount, where "napped 1:15-3" is a range.
    const isRange = until && !(/^\d\d?$/.test(until) && / - /.test(all));
    spans.push({
      start,
      end: isRange ? readClock(until) : null,
      isUntil: /^(until|til)/i.test(word),
      from: at + before.length,
      to: at + all.length,
    });
    return `${before}${/^(nap|slept)/i.test(word) ? word : ''} | ${until && !isRange ? until : ''}`;
  });
  return { spans, rest };
};

export const minutesIn = (text) => {
  const [found, hours = 0, past = 0, minutes = 0] = LENGTH.exec(text) ?? [];
  const whole = { an: 1, one: 1, two: 2 }[String(hours).toLowerCase()] ?? hours;
  return found ? Math.round(whole * 60) + Number(past) + Number(minutes) : null;
};

const isCertain = ({ half, is24Hour }) => Boolean(half) || is24Hour;

/** Minutes after midnight. With no am or pm, the time is taken to fall in a care day, from 6:00 to 17:59. */
const minuteOfDay = ({ hour, minute, half, is24Hour }) => {
  if (is24Hour) return hour * 60 + minute;
  const isAfternoon = half ? half === 'p' : hour === 12 || hour < 6;
  return (hour % 12) * 60 + minute + (isAfternoon ? HALF_DAY : 0);
};

/** `[start, end]` in minutes after midnight, the end being the first such time after the start. */
export const minutesOfSpan = ({ start, end }) => {
  const from = minuteOfDay(start);
  if (!end) return [from, null];
  const until = minuteOfDay(end);
  const gap = (period) => (((until - from) % period) + period) % period;
  if (end.half && !isCertain(start) && until >= gap(HALF_DAY)) return [until - gap(HALF_DAY), until];
  return [from, from + gap(isCertain(end) ? 2 * HALF_DAY : HALF_DAY)];
};
