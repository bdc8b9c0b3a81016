module.exports = {
  dependencies: {
    // Only iOS blurs. The Android library has crashes with react-native-screens and needs JitPack.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
