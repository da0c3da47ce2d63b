module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro otherwise bundles every component of Paper.
    production: {plugins: ['react-native-paper/babel']},
  },
};
