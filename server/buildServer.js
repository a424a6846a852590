import Fastify from 'fastify';
import { openDatabase } from './db/openDatabase.js';
import { allowOtherOrigins } from './http/cors.js';
import { replyWithError, replyWithNotFound } from './http/errors.js';
import { addFaults } from './http/faults.js';
import { acceptJson, requireIdsInPath } from './http/input.js';
import { LIMITS, addRateLimits } from './http/limits.js';
import { serveWebApp } from './http/webApp.js';
import { familyRoutes } from './routes/families.js';
import { photoRoutes } from './routes/photos.js';
import { requireSession, sessionRoutes } from './routes/sessions.js';
import { syncRoutes } from './routes/sync.js';

/**
 * With no options, the server keeps everything in memory.
 * - `database`: `{ file }` for SQLite or `{ url }` for PostgreSQL.
 * - `webRoot`: the folder of a built browser app.
 * - `trustedProxy`: the addresses of the HTTPS proxy, whose forwarding headers are then believed.
 * - `clock`, `limits`, `delay` and `failure` serve tests: see http/limits.js and http/faults.js.
 */
export const buildServer = async (options = {}) => {
  const { database = { file: ':memory:' }, webRoot, trustedProxy, logErrors, clock = Date.now } = options;
  const server = Fastify({
    logger: logErrors && { level: 'error' },
    trustProxy: trustedProxy || false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.requestMs,
    routerOptions: { maxParamLength: 500 },
  });
  const db = await openDatabase(database);
  server.decorate('db', db).decorate('clock', clock).decorateRequest('account');
  server.addHook('onClose', () => db.destroy());
  server.setErrorHandler(replyWithError).setNotFoundHandler(replyWithNotFound);
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
  });

  server.register(async (api) => {
    allowOtherOrigins(api);
    acceptJson(api);
    await addRateLimits(api, { ...LIMITS, ...options.limits });
    addFaults(api, options);
    api.register(sessionRoutes);
    api.register(async (signedIn) => {
      signedIn.addHook('onRequest', requireSession).addHook('onRequest', requireIdsInPath);
      signedIn.register(familyRoutes).register(syncRoutes).register(photoRoutes);
    });
  });
  if (webRoot) server.register(serveWebApp, { root: webRoot });
  await server.ready();
  return server;
};
