// The native modules, each reduced to the calls that the app makes.
import * as mockCrypto from 'node:crypto';
import { AppState, Platform } from 'react-native';
import { memoryStorage as mockStorage } from '../../support/memoryStore.js';
import { device as mockDevice, setAppState, watchAppState } from './device.js';
import * as mockFiles from './fileSystem.js';

AppState.addEventListener = (type, listener) => watchAppState(type === 'change' ? listener : () => {});

/** On Android a system screen is another activity, which puts the app in the background. */
const mockSystemScreen = async (result) => {
  if (Platform.OS === 'android') setAppState('background');
  await mockDevice.meanwhile();
  // Android delivers an activity's result just before it resumes the app.
  if (Platform.OS === 'android') setTimeout(setAppState, 0, 'active');
  return result();
};

const mockCached = (folder, extension, content) =>
  mockFiles.leaveInCache(folder, `${mockCrypto.randomUUID()}.${extension}`, Buffer.from(content));

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => mockStorage() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => {},
}));
// The stack navigator reads a deprecated export of React Native as it loads.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => key !== 'interaction-manager-deprecated' && console.warn(message),
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: mockCrypto.randomUUID,
  getRandomValues: mockCrypto.randomFillSync,
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: (_, listener) => {
    mockDevice.openLink = (url) => listener({ url });
    return { remove: () => {} };
  },
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true }],
  getLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'metric' }],
}));

// WebCrypto's calls over Node's cipher, which answers at once, so that no test waits in real time.
jest.mock('react-native-quick-crypto', () => ({
  subtle: {
    importKey: async (_, bytes) => bytes,
    encrypt: async ({ iv }, key, plain) => {
      const cipher = mockCrypto.createCipheriv('aes-256-gcm', key, iv);
      return Uint8Array.from([...cipher.update(plain), ...cipher.final(), ...cipher.getAuthTag()]).buffer;
    },
    decrypt: async ({ iv }, key, body) => {
      const cipher = mockCrypto.createDecipheriv('aes-256-gcm', key, iv).setAuthTag(body.slice(-16));
      return Uint8Array.from([...cipher.update(body.slice(0, -16)), ...cipher.final()]).buffer;
    },
  },
}));

// The library's own JavaScript runs. Only Android's two native dialogs are replaced.
function mockDialog(mode) {
  return {
    open: (options) => new Promise((answer) => mockDevice.dialogs.push({ mode, ...options, answer })),
  };
}
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialog('date'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialog('time'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  };
  return {
    getItemAsync: async (key) => values.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void values.set(checked(key), value),
    deleteItemAsync: async (key) => void values.delete(checked(key)),
  };
});

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => mockDevice.security === 'biometrics',
  getEnrolledLevelAsync: async () => ({ none: 0, passcode: 1, biometrics: 3 })[mockDevice.security],
  authenticateAsync: async ({ disableDeviceFallback }) => {
    mockDevice.prompts += 1;
    if (mockDevice.ownerGives === 'face') return { success: true };
    if (mockDevice.ownerGives === 'passcode' && !disableDeviceFallback) {
      return mockSystemScreen(() => ({ success: true }));
    }
    return { success: false, error: 'user_cancel' };
  },
}));

jest.mock('expo-screen-capture', () => {
  const hide = (hidden) => async () => void (mockDevice.hiddenInSwitcher = hidden);
  return process.env.EXPO_OS === 'ios'
    ? { enableAppSwitcherProtectionAsync: hide(true), disableAppSwitcherProtectionAsync: hide(false) }
    : { preventScreenCaptureAsync: hide(true), allowScreenCaptureAsync: hide(false) };
});

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'en-gb-local', language: 'en-GB' }],
  speak: (text, options) => {
    mockDevice.spoken.push({ text, ...options });
    options.onStart();
  },
  stop: async () => {},
}));

jest.mock('expo-image-picker', () => {
  const pick = () =>
    mockSystemScreen(() => ({ assets: [{ uri: mockCached('ImagePicker', 'jpg', 'JFIF with a location') }] }));
  return {
    requestCameraPermissionsAsync: async () => ({ granted: mockDevice.cameraAllowed }),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  };
});

// A drawn picture's bytes only say how large it is.
jest.mock('expo-image-manipulator', () => {
  const held = (object) => {
    mockDevice.bitmaps += 1;
    return { ...object, release: () => (mockDevice.bitmaps -= 1) };
  };
  const manipulate = () => {
    let { width, height } = mockDevice.picture;
    return held({
      resize: (size) => {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [width * scale, height * scale];
      },
      renderAsync: async () => {
        const content = `JFIF ${width}x${height}`;
        return held({
          width,
          height,
          saveAsync: async () => ({ uri: mockCached('ImageManipulator', 'jpg', content) }),
        });
      },
    });
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: () =>
    mockSystemScreen(() => {
      if (!mockDevice.document) return { canceled: true, assets: null };
      const { bytes, ...asset } = mockDevice.document;
      return { assets: [{ ...asset, size: bytes.length, uri: mockCached('DocumentPicker', 'bin', bytes) }] };
    }),
}));

// The "PDF" holds the HTML that it was made from.
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) => ({ uri: mockCached('Print', 'pdf', html) }),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: (uri, { mimeType }) =>
    mockSystemScreen(() => void mockDevice.shared.push({ uri, mimeType, bytes: mockFiles.disk.get(uri) })),
}));

jest.mock('expo-mlkit-ocr', () => ({
  recognizeText: async () => ({
    text: mockDevice.recognizedLines.join('\n'),
    blocks: mockDevice.recognizedLines.map((text, i) => {
      const boundingBox = { x: 10, y: 40 * i, width: 300, height: 20 };
      return { lines: [{ text, boundingBox, elements: [{ text, boundingBox }] }] };
    }),
  }),
}));

jest.mock('expo-pdf-text-extract', () => ({
  getPageCount: async () => 1,
  extractText: async (uri) => Buffer.from(mockFiles.disk.get(uri)).toString(),
}));
