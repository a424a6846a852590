// The plain files that pickers, the image shrinker, the printer and exports leave in the cache folder.
import { Directory, File, Paths } from 'expo-file-system';
import { fromByteArray } from 'react-native-quick-base64';

export const EXPORT_FOLDER = 'Export';
const PLAIN_FOLDERS = [EXPORT_FOLDER, 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

export const readBytes = (uri) => new File(uri).bytes();

export const fileSize = async (uri) => new File(uri).size;

export const discardFile = (uri) => {
  const file = new File(uri);
  if (file.exists) file.delete();
};

export const discardPlainFiles = () =>
  PLAIN_FOLDERS.map((name) => new Directory(Paths.cache, name))
    .filter((folder) => folder.exists)
    .forEach((folder) => folder.delete());

/** An address that shows a picture from memory, so that it never touches the disk unsealed. */
export const jpegUri = async (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;
