const { projects, testTimeout } = require('./jest.config');

if (!process.env.CAPTURE_DIRECTORY) {
  throw new Error(
    'CAPTURE_DIRECTORY must name a directory of provider responses; see docs/development.md',
  );
}

module.exports = {
  ...projects[0],
  displayName: 'captures',
  roots: ['<rootDir>/dev'],
  testMatch: ['**/*.captures.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout,
};
