/**
 * Stand-ins for the servers that functions call. Each entry is
 * `async ({ports, dataDirectory}) => ({environment, close})`, where
 * `environment` holds the variables that point the functions at it.
 */
module.exports = [];
