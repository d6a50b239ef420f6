module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's index, so that unused components stay out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
