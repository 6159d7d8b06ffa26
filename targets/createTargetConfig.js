/** Every extension has the app's entitlements and deployment target. */
module.exports = function createTargetConfig({ type, name }) {
  return ({ ios, name: appName }) => ({
    type,
    name,
    displayName: appName,
    // AppGroup.swift derives the App Group by removing this one component.
    bundleIdentifier: `.${name}`,
    deploymentTarget: ios.deploymentTarget,
    entitlements: { ...ios.entitlements },
  });
};
