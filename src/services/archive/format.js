// An export is one zip:
//
//   manifest.json              { app, version, exportedAt, units, records, photos, missingPhotos, damaged }
//   records/<entity>-<n>.json  an array of records, as the store and the server hold them
//   photos/<photo id>.jpg
//   damaged/<n>.json           { key, raw }: a stored value that could not be read
//
// The manifest's `records` lists `{ entity, file }` in the order of restoring, `photos` and
// `missingPhotos` list photo ids, and `damaged` lists files.
import * as v from 'valibot';
import { ENTITIES, idShape } from '../../rules/records.js';

export const APP = 'child-care-tracking';
export const ARCHIVE_VERSION = 1;
export const MANIFEST = 'manifest.json';

export const photoFile = (photoId) => `photos/${photoId.replaceAll(':', '_')}.jpg`;

export const manifestShape = v.object({
  units: v.nullish(v.picklist(['metric', 'imperial'])),
  records: v.array(v.object({ entity: v.picklist(ENTITIES), file: v.string() })),
  photos: v.array(idShape),
  missingPhotos: v.array(idShape),
  damaged: v.array(v.string()),
});
