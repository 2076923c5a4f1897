const { pathToFileURL } = require('node:url');

/** A bundled asset becomes its own address, which expo-asset accepts in place of an id. */
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(pathToFileURL(path).href)};` }) };
