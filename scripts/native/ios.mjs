import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { APP_ID, TEAM_ID } from './projects.mjs';

const require = createRequire(import.meta.url);
const { XcodeProject } = require('@bacons/xcode');
const { default: plist } = require('@expo/plist');

const DEPLOYMENT_TARGET = '17.4';
const ENTITLEMENTS = {
  'com.apple.developer.family-controls': true,
  'com.apple.security.application-groups': [`group.${APP_ID}`],
};
const EXTENSIONS = {
  ActivityMonitor: {
    extensionPoint: 'com.apple.deviceactivity.monitor-extension',
    className: 'DeviceActivityMonitorExtension',
  },
  ShieldAppearance: {
    extensionPoint: 'com.apple.ManagedSettingsUI.shield-configuration-service',
    className: 'ShieldConfigurationExtension',
  },
  ShieldButtons: {
    extensionPoint: 'com.apple.ManagedSettings.shield-action-service',
    className: 'ShieldActionExtension',
  },
};

function readPlist(...segments) {
  // The parser's objects have no prototype, which strict equality rejects.
  return structuredClone(plist.parse(readFileSync(path.join(...segments), 'utf8')));
}

function listBuildSettings(target) {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  return buildConfigurations.map((configuration) => configuration.props.buildSettings);
}

function checkTarget(iosDirectory, target, bundleIdentifier) {
  for (const settings of listBuildSettings(target)) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, bundleIdentifier);
    assert.deepEqual(
      {
        bundleIdentifier,
        teamId: settings.DEVELOPMENT_TEAM,
        deploymentTarget: String(settings.IPHONEOS_DEPLOYMENT_TARGET),
        entitlements: readPlist(iosDirectory, settings.CODE_SIGN_ENTITLEMENTS),
      },
      {
        bundleIdentifier,
        teamId: TEAM_ID,
        deploymentTarget: DEPLOYMENT_TARGET,
        entitlements: ENTITLEMENTS,
      },
    );
    const sourceDirectory = path.join(iosDirectory, path.dirname(settings.INFOPLIST_FILE));
    const manifest = readPlist(sourceDirectory, 'PrivacyInfo.xcprivacy');
    const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );
    assert.ok(reasons.includes('35F9.1'), `${bundleIdentifier} lacks privacy reason 35F9.1.`);
  }
}

function checkExtension(iosDirectory, target, app) {
  const { name, fileSystemSynchronizedGroups, productReference } = target.props;
  const { extensionPoint, className } = EXTENSIONS[name];
  const infoFile = path.join(iosDirectory, listBuildSettings(target)[0].INFOPLIST_FILE);
  const sourceDirectory = path.dirname(infoFile);

  assert.deepEqual(readPlist(infoFile).NSExtension, {
    NSExtensionPointIdentifier: extensionPoint,
    NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}`,
  });
  const source = readFileSync(path.join(sourceDirectory, `${className}.swift`), 'utf8');
  assert.ok(source.includes(`class ${className}:`), `${name} does not declare ${className}.`);
  assert.deepEqual(
    fileSystemSynchronizedGroups.map((group) => group.props.path),
    [path.basename(sourceDirectory), '_shared'],
  );
  const isEmbedded = app.props.buildPhases
    .filter((phase) => phase.props.isa === 'PBXCopyFilesBuildPhase')
    .some((phase) => phase.props.files.some((file) => file.props.fileRef === productReference));
  assert.ok(isEmbedded, `The app does not embed ${name}.`);
}

export function checkIos({ projectRoot }) {
  const iosDirectory = path.join(projectRoot, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Upfront.xcodeproj/project.pbxproj'));
  const [app, ...extensions] = project.rootObject.props.targets;

  assert.deepEqual(extensions.map((target) => target.props.name).sort(), Object.keys(EXTENSIONS));
  checkTarget(iosDirectory, app, APP_ID);
  for (const target of extensions) {
    checkTarget(iosDirectory, target, `${APP_ID}.${target.props.name}`);
    checkExtension(iosDirectory, target, app);
  }

  // Autolinking skips a pod whose platform version is above the Podfile's.
  const podfileProperties = readFileSync(
    path.join(iosDirectory, 'Podfile.properties.json'),
    'utf8',
  );
  assert.equal(JSON.parse(podfileProperties)['ios.deploymentTarget'], DEPLOYMENT_TARGET);
  console.log('iOS project: the app and its three extensions are configured');
}
