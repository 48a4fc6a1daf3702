module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, which has no `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    {
      // The router requires this index, which would otherwise run every component of the library at launch.
      test: (file) => /react-native-web[\\/]dist[\\/]index\.js$/.test(file ?? ''),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
