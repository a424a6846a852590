import serveFiles from '@fastify/static';

// Files in these folders have a hash of their content in their names.
const FINGERPRINTED = /^\/(_expo|assets)\//;

const CONTENT_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval' blob:",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "frame-src 'self' blob:",
  // The family's server may be on another origin.
  "connect-src 'self' https: http: blob: data:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

export const serveWebApp = async (web, { root }) => {
  web.addHook('onSend', async (request, reply) => {
    const lasting = FINGERPRINTED.test(request.url) && reply.statusCode < 400;
    reply.headers({
      'cache-control': lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      'content-security-policy': CONTENT_POLICY,
      vary: 'accept-encoding',
    });
  });
  await web.register(serveFiles, { root, preCompressed: true, cacheControl: false, dotfiles: 'ignore' });
  for (const page of ['/', '/join']) web.get(page, (request, reply) => reply.sendFile('index.html'));
};
