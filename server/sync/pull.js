import { changeOf } from '../../src/rules/changes.js';
import { ROLES, seesEveryChild } from '../../src/rules/roles.js';
import { hasTag } from '../db/ledger.js';
import { LIMITS } from '../http/limits.js';
import { accessOf, cursorAt } from './cursor.js';

const reasonToRestart = async ({ db, family, member }, { since, receipt }) => {
  for (const tag of [since?.tag, receipt].filter(Boolean)) {
    if (!(await hasTag(db, family, tag))) return 'restored';
  }
  if (since?.seq > family.seq) return 'restored';
  return since && since.access !== accessOf(member) ? 'access' : null;
};

const visibleRows = ({ db, family, member }, after, upTo) => {
  const rows = db
    .selectFrom('records')
    .where('familyId', '=', family.id)
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where('entity', 'in', ROLES[member.role].reads)
    .orderBy('seq');
  if (seesEveryChild(member)) return rows;
  return rows.where((is) => is.or([is('childId', 'is', null), is('childId', 'in', member.childIds)]));
};

/** The number of the last row that fits in a page. Sizes are read first, so large records cost no memory. */
const endOfPage = async (reader, after) => {
  const rows = await visibleRows(reader, after, reader.family.seq)
    .select(['seq', 'size'])
    .limit(LIMITS.pullChanges + 1)
    .execute();
  let characters = 0;
  const overflow = rows.findIndex(
    ({ size }, index) => index === LIMITS.pullChanges || (characters += size) > LIMITS.pullCharacters,
  );
  return overflow < 0 ? reader.family.seq : rows[overflow].seq - 1;
};

export const pullPage = async (reader, query) => {
  const { family, member } = reader;
  const restart = await reasonToRestart(reader, query);
  const after = restart ? 0 : (query.since?.seq ?? 0);
  const end = await endOfPage(reader, after);
  const rows = await visibleRows(reader, after, end).select(['entity', 'body']).execute();
  return {
    changes: rows.map(({ entity, body }) => changeOf(entity, JSON.parse(body))),
    cursor: cursorAt(end, family, member),
    more: end < family.seq,
    restart,
  };
};
