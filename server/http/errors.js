/** A refusal of the request. `flags` join the message in the reply. */
export class HttpError extends Error {
  constructor(statusCode, message, flags = {}) {
    super(message);
    Object.assign(this, { statusCode, flags });
  }
}

export const replyWithError = (error, request, reply) => {
  if (error instanceof HttpError || error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message, ...error.flags });
  }
  // A database's message can quote a record, so the log gets only the kind of error and its place.
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at /.test(line));
  request.log.error({ route: request.routeOptions.url, kind: error.name, code: error.code, frames });
  return reply.code(500).send({ message: 'The server failed. Try again later.' });
};

export const replyWithNotFound = (request, reply) =>
  reply.code(404).send({ message: 'There is nothing at this address.' });
