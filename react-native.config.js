// The engine compiles a few C and C++ sources from these packages itself. Nothing else of them,
// FFmpeg least of all, may be linked into the app.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    '@nozbe/simdjson': unlinked,
    'react-native-audio-api': unlinked,
  },
};
