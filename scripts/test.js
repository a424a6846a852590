// Runs every test, or the groups named: npm test -- rules browser
import { readdirSync } from 'node:fs';
import { ensureChromium } from './chromium.js';
import { run } from './run.js';

const NODE_GROUPS = ['rules', 'store', 'server', 'sync', 'project'];
const asked = process.argv.slice(2);
const wants = (group) => !asked.length || asked.includes(group);

const nodeTest = (groups, options = []) => {
  const files = groups.flatMap((group) =>
    readdirSync(`tests/${group}`)
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => `tests/${group}/${name}`),
  );
  if (files.length) run('node', ['--test', '--test-reporter=spec', ...options, ...files]);
};

nodeTest(NODE_GROUPS.filter(wants));
if (wants('phone')) run('jest', ['--config', 'jest.config.cjs']);
if (wants('browser')) {
  ensureChromium();
  run('node', ['scripts/build-web.js']);
  nodeTest(['browser'], ['--test-concurrency=2']);
}
