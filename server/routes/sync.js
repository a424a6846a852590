import * as v from 'valibot';
import { MINUTE, toIso, toMs } from '../../src/rules/days.js';
import { readAsMember, writeAsMember } from '../family/membership.js';
import { checked } from '../http/input.js';
import { LIMITS } from '../http/limits.js';
import { cursorShape, tagShape } from '../sync/cursor.js';
import { pullPage } from '../sync/pull.js';
import { pushItem } from '../sync/push.js';

const PUSH = v.object({
  items: v.pipe(
    v.array(v.unknown()),
    v.maxLength(LIMITS.pushItems, `A push holds ${LIMITS.pushItems} items at most.`),
  ),
});
const PULL = v.object({ since: v.optional(cursorShape, ''), receipt: v.optional(tagShape) });

const noteSync = async (db, account, now) => {
  if (account.lastSyncedAt && now - toMs(account.lastSyncedAt) < MINUTE) return;
  await db
    .updateTable('accounts')
    .set({ lastSyncedAt: toIso(now) })
    .where('id', '=', account.id)
    .execute();
};

export const syncRoutes = async (api) => {
  api.post('/sync/push', { bodyLimit: LIMITS.pushBytes }, (request) =>
    writeAsMember(request, async (ledger) => {
      const results = [];
      for (const item of checked(PUSH, request.body).items) results.push(await pushItem(ledger, item));
      return { results, receipt: ledger.receipt() };
    }),
  );

  api.get('/sync/pull', async (request) => {
    const reader = await readAsMember(request);
    const page = await pullPage(reader, checked(PULL, request.query));
    await noteSync(api.db, request.account, api.clock());
    return page;
  });
};
