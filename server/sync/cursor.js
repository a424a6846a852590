// A cursor is `seq.tag.access`: how far the phone has read, the family's latest write at that moment,
// and a digest of what the member could see.
import * as v from 'valibot';
import { hashOf } from '../db/secrets.js';

const FOREIGN = 'That did not come from this server.';

export const tagShape = v.pipe(v.string(), v.regex(/^[0-9a-f]{16}$/, FOREIGN));

/** Reads a cursor into its parts. An empty one is null. */
export const cursorShape = v.pipe(
  v.string(),
  v.regex(/^(\d{1,9}\.[0-9a-f]{16}\.[0-9a-f]{16})?$/, FOREIGN),
  v.transform((text) => {
    const [seq, tag, access] = text.split('.');
    return text ? { seq: Number(seq), tag, access } : null;
  }),
);

export const accessOf = ({ id, role, childIds }) =>
  hashOf(JSON.stringify([id, role, [...childIds].sort()])).slice(0, 16);

export const cursorAt = (seq, family, member) => `${seq}.${family.tag}.${accessOf(member)}`;
