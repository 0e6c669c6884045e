const [logicProject] = require('../../jest.config').projects;

module.exports = {
  ...logicProject,
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  // These packages are published only as ES modules.
  moduleNameMapper: {'^plist$': '<rootDir>/node_modules/plist/dist/index.js'},
  transformIgnorePatterns: [
    'node_modules/(?!(fast-check|nanoid|plist|pngjs|pure-rand)/)',
  ],
  // These tests run compilers and bundlers.
  testTimeout: 600000,
};
