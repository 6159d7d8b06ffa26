const appConfig = require('../app.config');

// The plugins resolve paths from the repository root and only affect the native projects.
module.exports = { ...appConfig, plugins: [] };
