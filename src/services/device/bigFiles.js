// Files too large to hold in memory, written and read a piece at a time.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { EXPORT_FOLDER } from './files';
import { shareFile } from './share.js';

/** `write` each piece, then either `handOver` or `discard`. */
export const createOutgoingFile = (name, mimeType) => {
  const folder = new Directory(Paths.cache, EXPORT_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const remove = () => file.exists && file.delete();
  return {
    // A copy, since the bytes may be a window on a larger buffer.
    write: (bytes) => handle.writeBytes(bytes.slice()),
    discard: () => {
      handle.close();
      remove();
    },
    handOver: async () => {
      handle.close();
      try {
        await shareFile(file.uri, mimeType);
      } finally {
        // On Android the chosen app may still be reading, so the file stays until the next launch.
        if (Platform.OS === 'ios') remove();
      }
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
