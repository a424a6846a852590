import rateLimit from '@fastify/rate-limit';
import { HttpError } from './errors.js';

const MB = 1024 * 1024;

export const LIMITS = {
  bodyBytes: 128 * 1024,
  pushBytes: 8 * MB,
  photoBytes: 10 * MB,
  pushItems: 500,
  recordDepth: 20,
  pullChanges: 1000,
  pullCharacters: 2 * MB,
  members: 200,
  sessions: 100,
  inviteDays: 7,
  requestMs: 300_000,
  requestsPerMinute: 12_000,
  signInsPerMinute: 600,
  joinsPerMinute: 30,
};

/** Limits all requests by address, and adds `limitSignIns` and `limitJoins` for routes to use as hooks. */
export const addRateLimits = async (api, limits) => {
  await api.register(rateLimit, { global: false });
  const perMinute = (max, options) => {
    const count = api.createRateLimit({ max, timeWindow: 60_000, ...options });
    return async (request, reply) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new HttpError(429, `Too many requests. Try again in ${ttlInSeconds} seconds.`);
    };
  };
  api.addHook('onRequest', perMinute(limits.requestsPerMinute));
  api.decorate('limitSignIns', perMinute(limits.signInsPerMinute));
  api.decorate('limitJoins', perMinute(limits.joinsPerMinute, { keyGenerator: ({ account }) => account.id }));
};
