import { setTimeout } from 'node:timers/promises';
import { HttpError } from './errors.js';

/**
 * Makes the server slow or faulty on purpose. `delay` is in milliseconds. `failure(request)` gives nothing
 * to serve the request, a status to fail with, or 'lostReply' to do the work and then answer 502.
 */
export const addFaults = (api, { delay, failure }) => {
  if (delay) api.addHook('onRequest', () => setTimeout(delay));
  if (!failure) return;
  const losing = new WeakSet();
  api.addHook('onRequest', async (request) => {
    const fault = await failure(request);
    if (fault === 'lostReply') losing.add(request);
    else if (fault) throw new HttpError(fault, 'This failure was asked for.');
  });
  api.addHook('onSend', async (request, reply, payload) => {
    if (!losing.has(request)) return payload;
    reply.code(502);
    return '{}';
  });
};
