// A family's writes take turns, and each record that they save gets the family's next number. So a pull
// that has seen number n has seen everything before it, however many pushes run at once.
import { saveRow } from './records.js';
import { randomText } from './secrets.js';

/**
 * Runs `job(ledger)` as one transaction. The ledger has:
 * - `db`, and `family`, which is undefined for an unknown id;
 * - `save(entity, record, childId)`, and `touch()` for a write that saves no record;
 * - `receipt()`, the tag of the latest write. A phone shows it later to learn whether a restore lost that write.
 */
export const withLedger = (database, familyId, job) =>
  database.transaction().execute(async (db) => {
    const update = (values) => db.updateTable('families').set(values).where('id', '=', familyId);
    // An update that changes nothing locks the row, in the same words on both databases.
    const family = await update(({ ref }) => ({ seq: ref('seq') }))
      .returningAll()
      .executeTakeFirst();
    let seq = family?.seq ?? 0;
    let tag;
    const touch = () => (tag ??= randomText(8));
    const save = (entity, record, childId) => {
      touch();
      seq += 1;
      return saveRow(db, { familyId, entity, record, childId, seq });
    };
    const result = await job({ db, family, save, touch, receipt: () => tag ?? family.tag });
    if (tag) {
      await db.insertInto('tags').values({ familyId, tag }).execute();
      await update({ seq, tag }).execute();
    }
    return result;
  });

export const findFamily = (db, id) =>
  db.selectFrom('families').selectAll().where('id', '=', id).executeTakeFirst();

/** False when the write with this tag is missing, as it is from a backup made before that write. */
export const hasTag = async (db, family, tag) =>
  tag === family.tag ||
  Boolean(
    await db
      .selectFrom('tags')
      .select('tag')
      .where('familyId', '=', family.id)
      .where('tag', '=', tag)
      .executeTakeFirst(),
  );
