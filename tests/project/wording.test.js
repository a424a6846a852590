import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import babel from '@babel/core';
import { findConclusions } from '../../src/rules/story/limit.js';

const ROOT = new URL('../../', import.meta.url);
// The limit has to name what it looks for, and the disclaimer what the app does not do.
const EXEMPT = /^src\/(constants\/disclaimer|data\/words\/|rules\/story\/(limit|quotable))/;
const STAND_IN = 'Mia';

const sources = () =>
  ['App.js', ...readdirSync(new URL('src', ROOT), { recursive: true }).map((path) => `src/${path}`)]
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => path.endsWith('.js') && !EXEMPT.test(path));

const jsxText = ({ children }) =>
  children.some(({ type, value }) => type === 'JSXText' && value.trim())
    ? children.map(({ type, value }) => (type === 'JSXText' ? value.replace(/\s+/g, ' ') : STAND_IN)).join('')
    : '';

const TEXT_OF = {
  StringLiteral: ({ value }) => value,
  TemplateLiteral: ({ quasis }) => quasis.map(({ value }) => value.cooked ?? '').join(STAND_IN),
  JSXElement: jsxText,
  JSXFragment: jsxText,
};

/** Each fixed text in the code. A sentence with a gap is kept whole, with a name in the gap. */
const wordingOf = (code) => {
  const texts = [];
  const tree = babel.parseSync(code, { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } });
  babel.types.traverseFast(tree, (node) => texts.push(TEXT_OF[node.type]?.(node)));
  return texts.filter(Boolean);
};

const conclusionsIn = (code) =>
  wordingOf(code).flatMap((text) => findConclusions(text).map(({ sentence }) => sentence));

test('a conclusion is found in a string, a template and JSX', () => {
  const code = "['Probably reflux.', `${name} has a fever.`, <Label>{name} is\n underweight.</Label>]";
  assert.deepEqual(conclusionsIn(code), ['Probably reflux.', 'Mia has a fever.', 'Mia is underweight.']);
});

test("the app's fixed wording states no medical conclusion", () => {
  const paths = sources();
  assert.ok(paths.includes('src/screens/story/StoryPage.js'));
  const flagged = paths.flatMap((path) =>
    conclusionsIn(readFileSync(new URL(path, ROOT), 'utf8')).map((sentence) => `${path}: ${sentence}`),
  );
  assert.deepEqual(flagged, []);
});
