// Compares what the parser offers with a report's expected entries.
import { readFileSync } from 'node:fs';
import { wallTime } from '../../src/rules/days.js';
import { parseReport } from '../../src/rules/scan/parse.js';

const timeZone = 'America/Denver';
const TOLERANCE = { amountMl: 0.5, temperatureC: 0.1 };

const clockOf = (instant) => instant && wallTime(instant, timeZone).slice(11);

const isSame = (key, wanted, found) =>
  key in TOLERANCE
    ? Math.abs(wanted - found) <= TOLERANCE[key] + 1e-9
    : String(wanted).toLowerCase() === String(found).toLowerCase();

const matches = (wanted, found) =>
  wanted.type === found.type &&
  wanted.start === found.start &&
  (!wanted.end || wanted.end === found.end) &&
  Object.entries(wanted.data ?? {}).every(([key, value]) => isSame(key, value, found.data[key]));

export const readReports = (file) =>
  readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));

/** `found` is the share of expected entries that were offered, and `right` the share of offers that were expected. */
export const scoreReports = (reports) => {
  const score = { expected: 0, offered: 0, matched: 0, misses: [] };
  for (const { id, text, reportDate, expected } of reports) {
    const offers = parseReport(text, { reportDate, timeZone }).map(({ type, startAt, endAt, data }) => ({
      type,
      start: clockOf(startAt),
      end: clockOf(endAt),
      data,
    }));
    score.expected += expected.length;
    score.offered += offers.length;
    for (const wanted of expected) {
      const index = offers.findIndex((offer) => matches(wanted, offer));
      if (index < 0) score.misses.push(`${id} missed ${JSON.stringify(wanted)}`);
      else score.matched += offers.splice(index, 1).length;
    }
    score.misses.push(...offers.map((offer) => `${id} wrong  ${JSON.stringify(offer)}`));
  }
  return { ...score, found: score.matched / score.expected, right: score.matched / score.offered };
};
