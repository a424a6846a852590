// Every test starts on an empty phone at 15:00 on 4 May 2027, and fails if anything is logged.
import { cleanupAsync, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { wipe } from '../../src/services/wipe.js';
import { resetDevice } from './standIns/device.js';
import { writes } from './standIns/fileSystem.js';

configure({ asyncUtilTimeout: 30_000 });

const logged = [];
const keep = (...parts) => logged.push(format(...parts));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 4, 4, 15), doNotFake: ['nextTick'] });
  jest.spyOn(console, 'error').mockImplementation(keep);
  jest.spyOn(console, 'warn').mockImplementation(keep);
  resetDevice();
  writes.length = 0;
  await wipe();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  expect(logged.splice(0)).toEqual([]);
});
