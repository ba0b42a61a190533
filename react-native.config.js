module.exports = {
  dependencies: {
    // Its iOS module serves share extensions and ignores file URLs, which arrive through Linking.
    'react-native-receive-sharing-intent': { platforms: { ios: null } },
  },
}
