const firebase = require('./firebase-files');

// Firebase's native code stops the build, or the app, when it is linked without its service files.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebase.enabled
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
