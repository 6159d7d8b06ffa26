import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { findMatches, MODULE_PATH, readXml } from './androidFiles.mjs';

const PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'PACKAGE_USAGE_STATS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const getName = (element) => element.$['android:name'];

function checkService(services) {
  assert.deepEqual(services.map(getName), ['app.upfront.blocker.BlockerService']);
  const [service] = services;
  assert.equal(service.$['android:foregroundServiceType'], 'specialUse');
  const subtype = service.property?.find(
    (property) => getName(property) === 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
  );
  assert.ok(subtype?.$['android:value'], 'A specialUse service must describe its subtype.');
}

function checkComponents(components, sourceDirectory) {
  for (const component of components) {
    const className = getName(component);
    const file = path.join(sourceDirectory, `${className.replaceAll('.', '/')}.kt`);
    assert.ok(existsSync(file), `The manifest declares ${className}, but ${file} does not exist.`);
    assert.equal(component.$['android:exported'], 'false', `${className} must not be exported.`);
  }
}

async function checkModuleManifest(mainDirectory) {
  const { manifest } = await readXml(path.join(mainDirectory, 'AndroidManifest.xml'));
  const [{ service, receiver, activity }] = manifest.application;
  assert.deepEqual(manifest['uses-permission'].map(getName).sort(), PERMISSIONS);
  checkService(service);
  checkComponents([...service, ...receiver, ...activity], path.join(mainDirectory, 'java'));
  assert.deepEqual(receiver[0]['intent-filter'][0].action.map(getName), [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);
  const categories = manifest.queries[0].intent.flatMap((intent) => intent.category ?? []);
  assert.deepEqual(categories.map(getName), [
    'android.intent.category.LAUNCHER',
    'android.intent.category.HOME',
  ]);
}

async function checkGeneratedProject(androidDirectory) {
  const manifestFile = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const { manifest } = await readXml(manifestFile);
  const removedPermissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map(getName)
    .filter((name) => PERMISSIONS.includes(name));
  assert.deepEqual(removedPermissions, [], `The app removes the blocker's ${removedPermissions}.`);

  const schemes = findMatches(manifestFile, /android:scheme="([^"]+)"/g);
  assert.ok(schemes.includes('upfront'), `Expected the scheme upfront, found ${schemes}.`);

  const propertiesFile = path.join(androidDirectory, 'gradle.properties');
  const [minSdkVersion] = findMatches(propertiesFile, /^android\.minSdkVersion=(\d+)$/gm);
  assert.ok(Number(minSdkVersion) >= 29, `Expected minSdkVersion >= 29, found ${minSdkVersion}.`);
}

export async function checkManifests(projectRoot) {
  await checkModuleManifest(path.join(projectRoot, MODULE_PATH, 'src/main'));
  await checkGeneratedProject(path.join(projectRoot, 'android'));
  console.log('Android manifest: permissions, service and boot receiver are declared');
}
