import { screen } from '@testing-library/react-native';
import { webcrypto } from 'node:crypto';
import { Linking } from 'react-native';
import { secrets } from '../../src/services/device/secrets';
import { SECRETS } from '../../src/services/secretNames.js';
import { has, launchWithChild, relaunchApp, shows, tap } from './app.js';
import { device } from './standIns/device.js';
import { disk, leaveInCache, writes } from './standIns/fileSystem.js';

const SHRUNK = 'JFIF 1200x1600';

const openPhotoForm = async () => {
  await launchWithChild({ visibleTrackers: ['photo'] });
  await tap('Log photo');
};

/** The same sealing code as a browser runs it: over WebCrypto. */
const browserSeal = () => {
  let module;
  jest.isolateModules(() => {
    jest.doMock('../../src/services/device/cipher', () => ({ subtle: webcrypto.subtle }));
    module = jest.requireActual('../../src/services/seal.js');
  });
  return module;
};

const shownPhoto = () => {
  const [, base64] = screen.UNSAFE_getByType('Image').props.source.uri.split('data:image/jpeg;base64,');
  return Buffer.from(base64, 'base64').toString();
};

test.each(['Camera', 'Photo library'])(
  '%s: a photo is shrunk and sealed, and no plain copy stays',
  async (source) => {
    await openPhotoForm();
    await tap(source);
    expect([disk.size, device.bitmaps]).toEqual([0, 0]);
    await tap('Save');
    expect([...disk.keys()]).toEqual([expect.stringMatching(/^file:\/\/\/documents\/photos\/.+\.sealed$/)]);
    expect(writes.map(([, bytes]) => Buffer.from(bytes).includes('JFIF'))).toEqual([false]);
    await tap('Timeline', 'tab');
    expect(shownPhoto()).toBe(SHRUNK);
  },
);

test('a photo sealed on a phone opens in a browser, and the reverse', async () => {
  await openPhotoForm();
  await tap('Camera');
  await tap('Save');
  const [[uri, sealed]] = disk;
  const [key, browser] = [await secrets.get(SECRETS.photoKey), browserSeal()];
  expect([sealed[0], sealed.length]).toEqual([1, 1 + 12 + SHRUNK.length + 16]);
  expect(Buffer.from(await browser.unseal(key, sealed)).toString()).toBe(SHRUNK);

  disk.set(uri, await browser.seal(key, Buffer.from('JFIF from a browser')));
  await tap('Timeline', 'tab');
  expect(shownPhoto()).toBe('JFIF from a browser');
});

test('plain copies that a crash left behind go at the next launch', async () => {
  await launchWithChild();
  for (const folder of ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print', 'Export']) {
    leaveInCache(folder, 'left', [1]);
  }
  await relaunchApp();
  expect(disk.size).toBe(0);
});

test('a denied camera is explained with a link to settings, and the library still works', async () => {
  device.cameraAllowed = false;
  await openPhotoForm();
  await tap('Camera');
  expect(shows(/not allowed to use the camera/)).toBe(true);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Photo library');
  expect(has('Open settings')).toBe(false);
  expect(shownPhoto()).toBe(SHRUNK);
});
