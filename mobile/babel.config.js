module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, which has no `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    {
      // The router requires these indexes, which would otherwise run every component of their library at launch.
      test: (file) => /react-native-(web.dist|screens.lib.module).index\.js$/.test(file ?? ''),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
