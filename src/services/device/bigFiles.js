// Files too large to hold in memory, written and read a piece at a time.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { EXPORT_FOLDER, discardFile } from './files';
import { shareFile } from './share.js';

/** `write` each piece, then either `handOver` or `discard`. */
export const createOutgoingFile = (name, mimeType) => {
  const folder = new Directory(Paths.cache, EXPORT_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    // A copy, since the bytes may be a window on a larger buffer.
    write: (bytes) => handle.writeBytes(bytes.slice()),
    discard: () => {
      handle.close();
      discardFile(file.uri);
    },
    handOver: async () => {
      handle.close();
      await shareFile(file.uri, mimeType);
    },
  };
};

export const openIncomingFile = async (uri) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    read: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
};
