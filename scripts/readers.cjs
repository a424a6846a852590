// The files with which a browser reads daycare reports, by the address that the app asks for.
// The build copies them, and the development server serves them from where they are installed.
const { join } = require('node:path');

const FILES = {
  'tesseract.js': 'tesseract.js/dist/tesseract.esm.min.js',
  'tesseract-worker.js': 'tesseract.js/dist/worker.min.js',
  'tesseract-core.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'pdf.js': 'unpdf/dist/pdfjs.mjs',
};

module.exports = new Map(
  Object.entries(FILES).map(([name, path]) => [`/readers/${name}`, join(__dirname, '../node_modules', path)]),
);
