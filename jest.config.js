const PHONE_TEST_DIRECTORIES = ['screens', 'components', 'platform'];
const UNIT_TEST_DIRECTORIES = ['geomagnetism', 'services', 'utils', 'constants', 'config'];

const matchTests = (directories) =>
  directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`);

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: matchTests(directories),
});

const createPhoneProject = (displayName, operatingSystem, directories) => ({
  displayName,
  preset: `jest-expo/${operatingSystem}`,
  testMatch: matchTests(directories),
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPhoneTests.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', UNIT_TEST_DIRECTORIES),
    createPhoneProject('android', 'android', PHONE_TEST_DIRECTORIES),
    createPhoneProject('ios', 'ios', PHONE_TEST_DIRECTORIES),
    createNodeProject('server', ['server', 'contract']),
    createNodeProject('browser', ['browser']),
    createPhoneProject('reference-android', 'android', ['reference']),
    createPhoneProject('reference-ios', 'ios', ['reference']),
  ],
};
