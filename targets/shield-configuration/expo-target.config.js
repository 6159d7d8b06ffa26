const createTargetConfig = require('../createTargetConfig');

module.exports = createTargetConfig({ type: 'shield-config', name: 'ShieldAppearance' });
