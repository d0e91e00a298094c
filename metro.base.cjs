const { getDefaultConfig } = require('expo/metro-config');

/** Builds the configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires run each module at its first use, so the first screen does not wait for the code of the others.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
