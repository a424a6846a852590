// Scores the daycare report parser on a file of { id, reportDate, text, expected } lines.
// Usage: node scripts/score-reports.js <file.jsonl>... [--misses]
// Entries are printed only with --misses, so a set can be scored without being seen.
import { readReports, scoreReports } from '../tests/support/reportScore.js';

const options = process.argv.slice(2);
const files = options.filter((option) => option !== '--misses');
if (files.length === 0) {
  console.error('Usage: node scripts/score-reports.js <file.jsonl>... [--misses]');
  process.exit(2);
}

const { matched, expected, offered, misses } = scoreReports(files.flatMap(readReports));
const rate = (total) =>
  `${matched} of ${total}, ${total > 0 ? `${((100 * matched) / total).toFixed(1)}%` : 'no cases'}`;
console.log(`Entries found (target: 90% or more): ${rate(expected)}`);
console.log(`Offers that are right (target: 95% or more): ${rate(offered)}`);
if (options.includes('--misses')) for (const miss of misses) console.log(`  ${miss}`);
