module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Paper's plugin imports single components, so that the rest of the library does not ship.
    'react-native-paper/babel',
    // Jest runs CommonJS, which has no import().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
