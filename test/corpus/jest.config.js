const {projects} = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'unit'),
  displayName: 'corpus',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/corpus/*.corpus.js'],
  testTimeout: 120_000,
};
