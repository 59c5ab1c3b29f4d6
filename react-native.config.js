module.exports = {
  dependencies: {
    // iOS recognises text with Vision. ML Kit's pods don't build for Apple-silicon simulators.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
