// Sealed photos, one file each.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (photoId) => new File(folder(), `${photoId.replaceAll(':', '_')}.sealed`);
const erase = (place) => place.exists && place.delete();

export const photoFiles = {
  read: async (photoId) => (fileOf(photoId).exists ? fileOf(photoId).bytes() : null),
  write: async (photoId, sealed) => {
    folder().create({ idempotent: true });
    fileOf(photoId).write(sealed);
  },
  remove: async (photoId) => erase(fileOf(photoId)),
  clear: async () => erase(folder()),
};
