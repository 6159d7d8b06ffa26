import assert from 'node:assert/strict';
import path from 'node:path';

import { MODULE_PATH } from './androidFiles.mjs';
import { checkKotlin } from './androidKotlin.mjs';
import { checkManifests } from './androidManifest.mjs';
import { checkResources } from './androidResources.mjs';
import { runTool } from './tools.mjs';

function checkAutolinking(projectRoot) {
  const args = ['resolve', '--platform', 'android', '--json'];
  const { modules } = JSON.parse(runTool('expo-modules-autolinking', args, { cwd: projectRoot }));
  const project = modules
    .flatMap((module) => module.projects ?? [])
    .find(({ sourceDir }) => sourceDir === path.join(projectRoot, MODULE_PATH));
  assert.ok(project, `Autolinking did not find ${MODULE_PATH}.`);
  assert.deepEqual(
    project.modules.map((module) => module.classifier),
    ['app.upfront.blocker.BlockerModule'],
  );
  console.log('Android autolinking: found BlockerModule');
}

/** `projectRoot` is a copy of the app's sources that contains the generated android/ directory. */
export async function checkAndroid({ projectRoot }) {
  checkAutolinking(projectRoot);
  checkKotlin(projectRoot);
  await checkManifests(projectRoot);
  await checkResources(projectRoot);
}
