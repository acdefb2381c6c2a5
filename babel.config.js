module.exports = {
  presets: ['babel-preset-expo'],
  // Metro turns `import()` into a chunk. Jest has no chunks.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
