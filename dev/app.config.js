module.exports = {
  name: 'Othernoon',
  slug: 'othernoon-dev',
  platforms: ['web'],
  web: {
    bundler: 'metro',
    output: 'single',
    themeColor: '#0071AE',
    // Absolute, because Expo reads it from the working folder and not from this one.
    favicon: require.resolve('../assets/identity/favicon.png'),
  },
};
