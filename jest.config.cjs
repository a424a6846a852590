// The phone tests, once as iOS and once as Android. The other tests run on node:test.
const STAND_INS = '<rootDir>/tests/phone/standIns';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/phone'],
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: [
    'react-native-gesture-handler/jestSetup.js',
    `${STAND_INS}/modules.js`,
    '<rootDir>/tests/phone/setup.js',
  ],
  moduleNameMapper: { '^expo-file-system$': `${STAND_INS}/fileSystem.js` },
});

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 180_000 };
