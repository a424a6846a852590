import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../../rules/Refusal.js';
import { discardFile, readBytes } from './files';
import { stepOut } from './stepOut.js';

const LONGEST_SIDE = 1600;

const denied = (source) =>
  new Refusal(`The app is not allowed to use the ${source === 'camera' ? 'camera' : 'photo library'}.`, {
    denied: true,
  });

/**
 * Gives the address of a plain copy, which the caller must discard, or null if nothing was chosen.
 * `source` is 'camera' or 'library'. The system's library picker asks for no access of its own.
 */
export const pickPicture = (source) =>
  stepOut(async () => {
    const camera = source === 'camera';
    if (camera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) throw denied(source);
    const launch = camera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    try {
      const { assets } = await launch({ mediaTypes: ['images'] });
      return assets?.[0].uri ?? null;
    } catch (error) {
      if (/permission/i.test(error.code)) throw denied(source);
      throw new Refusal('That picture could not be opened. Try another one.');
    }
  });

/** The picture as a small, upright JPEG. Drawing it anew drops its location and all other metadata. */
export const shrinkPicture = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  const render = async () => {
    held.push(await context.renderAsync());
    return held.at(-1);
  };
  let saved;
  try {
    let image = await render().catch(() =>
      Promise.reject(new Refusal('That file is not a picture that can be opened.')),
    );
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      context.resize(image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      image = await render();
    }
    saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return await readBytes(saved.uri);
  } finally {
    if (saved) discardFile(saved.uri);
    // A camera's bitmap takes 50 MB or more, which would otherwise wait for the garbage collector.
    held.forEach((one) => one.release());
  }
};
