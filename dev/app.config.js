const appConfig = require('../app.config');

// The plugins and the icons resolve paths from the repository root and only affect native projects.
module.exports = {
  ...appConfig,
  icon: undefined,
  android: { ...appConfig.android, adaptiveIcon: undefined },
  plugins: [],
};
