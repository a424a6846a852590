module.exports = (api) => {
  api.cache(true);
  // Paper's plugin imports single components, so that the rest of the library does not ship.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
