const { execSync } = require('node:child_process');

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return execSync(command, { encoding: 'utf8' }).trim();
}

module.exports = { findChromium };
