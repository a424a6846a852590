const { createReadStream } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const READERS = require('./scripts/readers.cjs');

const config = getDefaultConfig(__dirname);

// Each module runs when it is first used, so start-up pays only for what Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (!READERS.has(request.url)) return metro(request, response, next);
  response.setHeader('content-type', request.url.endsWith('.js') ? 'text/javascript' : 'application/gzip');
  return createReadStream(READERS.get(request.url)).pipe(response);
};

module.exports = config;
