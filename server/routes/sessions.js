import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { toIso } from '../../src/rules/days.js';
import { hashOf, randomText } from '../db/secrets.js';
import { HttpError } from '../http/errors.js';
import { checked } from '../http/input.js';
import { LIMITS } from '../http/limits.js';

const LENGTH = 'A credential has 32 to 1024 characters.';
const SIGN_IN = v.object({
  credential: v.pipe(v.string(), v.minLength(32, LENGTH), v.maxLength(1024, LENGTH)),
});

const openAccount = (db, credentialHash) =>
  db
    .insertInto('accounts')
    .values({ id: randomUUID(), credentialHash })
    .onConflict((conflict) => conflict.column('credentialHash').doUpdateSet({ credentialHash }))
    .returning('id')
    .executeTakeFirstOrThrow();

const openSession = async (db, accountId, createdAt) => {
  const recent = db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('accountId', '=', accountId)
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.sessions - 1);
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('tokenHash', 'not in', recent)
    .execute();
  const token = randomText(32);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), accountId, createdAt })
    .execute();
  return token;
};

export const sessionRoutes = async (api) => {
  api.post('/auth/session', { onRequest: api.limitSignIns }, async ({ body }) => {
    const { credential } = checked(SIGN_IN, body);
    return api.db.transaction().execute(async (db) => {
      const { id } = await openAccount(db, hashOf(credential));
      return { token: await openSession(db, id, toIso(api.clock())), userId: id };
    });
  });
};

/** Runs before the body is read, so a stranger's upload costs nothing. */
export const requireSession = async (request) => {
  const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  request.account = await request.server.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('accounts')
    .where('tokenHash', '=', hashOf(token))
    .executeTakeFirst();
  if (!request.account) throw new HttpError(401, 'Sign in again.');
};
