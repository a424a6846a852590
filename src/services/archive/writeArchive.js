import { ENTITIES, recordErrors } from '../../rules/records.js';
import { Refusal } from '../../rules/Refusal.js';
import { manages } from '../../rules/roles.js';
import { inBatches } from '../store/createStore.js';
import { parseKey } from '../store/layout.js';
import { damageReports } from '../store/mend.js';
import { currentMember, listRecords, settingsOf } from '../store/queries.js';
import { APP, ARCHIVE_VERSION, MANIFEST, photoFile } from './format.js';
import { zipWriter } from './zip.js';

const SHELVES_AT_ONCE = 30;
const PART_CHARACTERS = 500_000;
const LISTED = ['family', 'member', 'child'];

const overview = (view) => {
  if (!manages(currentMember(view))) throw new Refusal('Only a parent can export the record.');
  const lists = Object.fromEntries(LISTED.map((entity) => [entity, listRecords(view, entity)]));
  return { lists, exportedAt: view.now, units: settingsOf(view).units };
};

/** Gathers records into files of a modest size. A record that a restore would refuse goes in as damaged. */
const packer = ({ strToU8 }, zip, manifest) => {
  const parts = new Map();
  const addText = (file, text) => zip.add(file, strToU8(text), { compress: true });
  const close = async (entity) => {
    const number = manifest.records.filter((part) => part.entity === entity).length + 1;
    const file = `records/${entity}-${String(number).padStart(4, '0')}.json`;
    manifest.records.push({ entity, file });
    await addText(file, `[\n${parts.get(entity).lines.join(',\n')}\n]\n`);
    parts.delete(entity);
  };
  const addDamaged = (value) => {
    manifest.damaged.push(`damaged/${manifest.damaged.length + 1}.json`);
    return addText(manifest.damaged.at(-1), JSON.stringify(value));
  };
  return {
    addDamaged,
    /** Gives the records that were sound. */
    addRecords: async (entity, key, records) => {
      const sound = [];
      for (const record of records) {
        const line = JSON.stringify(record);
        if (Object.keys(recordErrors(entity, record)).length) {
          await addDamaged({ key, raw: line });
          continue;
        }
        if (!parts.has(entity)) parts.set(entity, { lines: [], characters: 0 });
        const part = parts.get(entity);
        part.lines.push(line);
        sound.push(record);
        if ((part.characters += line.length) > PART_CHARACTERS) await close(entity);
      }
      return sound;
    },
    end: async () => {
      for (const entity of [...parts.keys()]) await close(entity);
      manifest.records.sort((a, b) => ENTITIES.indexOf(a.entity) - ENTITIES.indexOf(b.entity));
      await addText(MANIFEST, JSON.stringify(manifest, null, 2));
      await zip.end();
    },
  };
};

/**
 * Writes the whole record through `write(bytes)`, and gives the manifest. `openPhoto(id)` gives a JPEG or
 * null. `onProgress(fraction)` is awaited, and stops the export by throwing.
 */
export const writeArchive = async ({ store, fflate, openPhoto, write, onProgress = () => {} }) => {
  const { lists, ...about } = await store.read(overview);
  const contents = { records: [], photos: [], missingPhotos: [], damaged: [] };
  const manifest = { app: APP, version: ARCHIVE_VERSION, ...about, ...contents };
  const zip = zipWriter(fflate, write);
  const pack = packer(fflate, zip, manifest);

  await pack.addRecords('family', 'family', lists.family);
  await pack.addRecords('member', 'member', lists.member);
  const childIds = new Set((await pack.addRecords('child', 'child', lists.child)).map(({ id }) => id));
  const isWanted = (key) => {
    const { area, entity, owner } = parseKey(key);
    return area === 'shelf' && (entity === 'visitPack' || childIds.has(owner));
  };

  // Sync goes on meanwhile, and may move an entry to a day that has been read. Such a shelf is read again.
  const photoIds = new Set();
  const pending = new Set();
  const addPending = (keys) => keys?.forEach((key) => isWanted(key) && pending.add(key));
  const stopWatching = store.subscribe(addPending);
  let [done, total] = [0, 0];
  const advance = (steps) => onProgress(Math.min(1, (done += steps) / total));
  try {
    addPending(await store.allKeys());
    total = pending.size + [...pending].filter((key) => parseKey(key).entity === 'photo').length;
    while (pending.size) {
      for (const keys of inBatches([...pending].sort(), SHELVES_AT_ONCE)) {
        keys.forEach((key) => pending.delete(key));
        const shelves = await store.read((view) => keys.map((key) => [key, view.get(key, [])]));
        for (const [key, records] of shelves) {
          const { entity } = parseKey(key);
          const sound = await pack.addRecords(entity, key, records);
          if (entity === 'photo') sound.forEach(({ id }) => photoIds.add(id));
        }
        await advance(keys.length);
      }
    }
  } finally {
    stopWatching();
  }

  for (const photoId of photoIds) {
    const jpeg = await openPhoto(photoId);
    manifest[jpeg ? 'photos' : 'missingPhotos'].push(photoId);
    if (jpeg) await zip.add(photoFile(photoId), jpeg, { compress: false });
    await advance(1);
  }
  for (const { copy } of await store.read(damageReports)) {
    const value = await store.read((view) => view.get(copy));
    if (value) await pack.addDamaged(value);
  }
  await pack.end();
  return manifest;
};
