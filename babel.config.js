module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Metro handles import() itself; Jest's CommonJS runtime does not.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
