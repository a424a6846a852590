// Scores the non-diagnosis limit on a file of { text, conclusion, kind } lines.
// Usage: node scripts/score-limit.js <cases.jsonl>... [--misses]
// Sentences are printed only with --misses, so a set can be scored without being seen.
import { readFileSync } from 'node:fs';
import { findConclusions } from '../src/rules/story/limit.js';
import { isPlainDose, isPlainMedicine, isQuotable } from '../src/rules/story/quotable.js';

const isBlocked = (text) => findConclusions(text).length > 0;
const reachesDraft = (text) => isQuotable(text) || isPlainMedicine(text) || isPlainDose(text);

const RATES = [
  ['Conclusions that reach a draft (target: none)', (row) => row.conclusion, reachesDraft, false],
  ['Everyday notes quoted (target: 85% or more)', (row) => row.kind === 'everyday', isQuotable, true],
  ['Conclusions that block Approve (target: 95% or more)', (row) => row.conclusion, isBlocked, true],
  ['Harmless sentences that block Approve (target: 2% or fewer)', (row) => !row.conclusion, isBlocked, false],
];

const readRows = (file) =>
  readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));

const options = process.argv.slice(2);
const files = options.filter((option) => option !== '--misses');
if (files.length === 0) {
  console.error('Usage: node scripts/score-limit.js <cases.jsonl>... [--misses]');
  process.exit(2);
}

const rows = files.flatMap(readRows);
for (const [label, applies, check, wanted] of RATES) {
  const cases = rows.filter(applies);
  const misses = cases.filter((row) => check(row.text) !== wanted);
  const count = wanted ? cases.length - misses.length : misses.length;
  const share = cases.length > 0 ? `${((100 * count) / cases.length).toFixed(1)}%` : 'no cases';
  console.log(`${label}: ${count} of ${cases.length}, ${share}`);
  if (options.includes('--misses')) for (const row of misses) console.log(`  [${row.kind}] ${row.text}`);
}
