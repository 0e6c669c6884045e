module.exports = {
  ...require('../jest.config'),
  displayName: 'jvm',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/native/jvm/*.test.ts'],
};
