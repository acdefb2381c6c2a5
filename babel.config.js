module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (file) => /react-native-web.dist.index\.js$/.test(file),
      plugins: ['./scripts/lazy-exports.js'],
    },
  ],
  // Metro turns `import()` into a chunk. Jest has no chunks.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
