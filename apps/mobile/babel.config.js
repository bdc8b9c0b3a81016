module.exports = {
  // With a runtime version, Babel imports its helpers instead of copying them into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: '^7.25.0' }]],
  plugins: ['react-native-worklets/plugin'],
};
