// Builds the production browser app into dist/, unless it is already up to date.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import READERS from './readers.cjs';
import { run } from './run.js';

const OUT = 'dist';
const STAMP = 'build/web.stamp';
const INPUTS = [
  'App.js',
  'index.js',
  'app.json',
  'package.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'assets',
  'public',
  'src',
  'scripts/build-web.js',
  'scripts/readers.cjs',
];

const filesIn = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

const fingerprint = () => {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const file of INPUTS.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
};

const addServiceWorker = () =>
  generateSW({
    globDirectory: OUT,
    globPatterns: ['**/*.{html,js,ttf,png,ico}'],
    // The report readers are large, so a browser keeps them only once it has used them.
    globIgnores: ['readers/**'],
    runtimeCaching: [
      {
        urlPattern: /\/readers\//,
        handler: 'NetworkFirst',
        options: { cacheName: 'readers', networkTimeoutSeconds: 3 },
      },
    ],
    swDest: `${OUT}/sw.js`,
    navigateFallback: '/index.html',
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A new version takes over at once, and shows the next time that the app is opened.
    skipWaiting: true,
    clientsClaim: true,
  });

const compress = () => {
  for (const file of filesIn(OUT).filter((name) => /\.(html|js|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    );
  }
};

const wanted = fingerprint();
if (!existsSync(`${OUT}/sw.js`) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  run('expo', ['export', '--platform', 'web', '--output-dir', OUT]);
  for (const [address, file] of READERS) cpSync(file, join(OUT, address));
  await addServiceWorker();
  compress();
  mkdirSync('build', { recursive: true });
  writeFileSync(STAMP, wanted);
}
