/* global __dirname */
const { createMetroConfig } = require('./metro.base.cjs');

module.exports = createMetroConfig(__dirname);
