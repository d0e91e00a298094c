// Imports only the Paper components in use, so a release bundle omits the others and Jest does not compile them.
const paperConfig = { plugins: ['react-native-paper/babel'] };

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: paperConfig, test: paperConfig },
};
