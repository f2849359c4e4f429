// A zone west of UTC exposes a calendar date that is parsed as a timestamp.
process.env.TZ = 'America/New_York';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  passWithNoTests: false,
  // With a cold cache, the first whole-app test of a worker also transforms React Native.
  testTimeout: 180_000,
  // Each whole-app test file leaves about 100 MB behind. A larger heap collects and exits slowly.
  workerIdleMemoryLimit: '800MB',
  workerGracefulExitTimeout: 5000,
};
