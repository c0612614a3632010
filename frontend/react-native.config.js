const fs = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    // react-native-nitro-sound depends on this package without using it, and Expo links transitive dependencies.
    '@react-native-community/slider': { platforms: { android: null, ios: null } },
    // Crashlytics' symbol upload phase fails the Xcode build when the config file is absent.
    ...(!hasIosFirebaseConfig && {
      '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
    }),
  },
};
