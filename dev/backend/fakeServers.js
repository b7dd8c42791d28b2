const {
  startStorageProviders,
} = require('../storageProviders/startStorageProviders');
const {startFileServer} = require('./startFileServer');

/**
 * Stand-ins for the servers that functions call. Each entry is
 * `async ({ports, dataDirectory}) => ({environment, secrets, close})`, where
 * `environment` and `secrets` hold the values that point the functions at it.
 */
module.exports = [startFileServer, startStorageProviders];
