const fs = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics' symbol upload phase fails the Xcode build when the config file is absent.
  dependencies: hasIosFirebaseConfig
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
