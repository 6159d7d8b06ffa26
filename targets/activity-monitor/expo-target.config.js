const createTargetConfig = require('../createTargetConfig');

module.exports = createTargetConfig({ type: 'device-activity-monitor', name: 'ActivityMonitor' });
