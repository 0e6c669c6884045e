const [logicProject] = require('../../jest.config').projects;

module.exports = {
  ...logicProject,
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  // These tests run compilers and bundlers.
  testTimeout: 600000,
};
