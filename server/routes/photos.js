// Photos arrive sealed, and the server never has the key.
import { maySee, reasonToRefuse } from '../../src/rules/roles.js';
import { findPhotoBytes, savePhotoBytes } from '../db/photos.js';
import { findPhotoRow } from '../db/records.js';
import { readAsMember, writeAsMember } from '../family/membership.js';
import { HttpError } from '../http/errors.js';
import { LIMITS } from '../http/limits.js';

const BYTES = 'application/octet-stream';

const visiblePhoto = async ({ db, family, member }, remoteKey) => {
  const row = await findPhotoRow(db, family.id, remoteKey);
  if (!row) throw new HttpError(404, 'No photo record has this key.');
  if (!maySee(member, 'photo', row.childId)) throw new HttpError(403, 'This child is not shared with you.');
  return row.record;
};

export const photoRoutes = async (api) => {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(BYTES, { parseAs: 'buffer' }, async (request, bytes) => bytes);

  api.put('/photos/:remoteKey', { bodyLimit: LIMITS.photoBytes }, (request) =>
    writeAsMember(request, async (ledger) => {
      const photo = await visiblePhoto(ledger, request.params.remoteKey);
      const reason = reasonToRefuse(ledger.member, 'photo', photo, photo);
      if (reason) throw new HttpError(403, reason);
      if (!request.body?.length) throw new HttpError(400, 'The photo is empty.');
      await savePhotoBytes(ledger.db, ledger.family.id, photo, request.body);
      ledger.touch();
      return { receipt: ledger.receipt() };
    }),
  );

  api.get('/photos/:remoteKey', async (request, reply) => {
    const reader = await readAsMember(request);
    const { remoteKey } = await visiblePhoto(reader, request.params.remoteKey);
    const bytes = await findPhotoBytes(reader.db, reader.family.id, remoteKey);
    if (!bytes) throw new HttpError(404, 'This photo has not been uploaded yet.');
    return reply.type(BYTES).send(bytes);
  });
};
