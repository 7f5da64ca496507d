const { name, slug, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/icon.png') },
};
