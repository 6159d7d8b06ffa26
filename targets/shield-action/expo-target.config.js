const createTargetConfig = require('../createTargetConfig');

module.exports = createTargetConfig({ type: 'shield-action', name: 'ShieldButtons' });
