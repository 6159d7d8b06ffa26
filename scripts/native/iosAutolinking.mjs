import assert from 'node:assert/strict';

import { runTool } from './tools.mjs';

export function checkIosAutolinking() {
  const args = ['resolve', '--platform', 'apple', '--json'];
  const { modules } = JSON.parse(runTool('expo-modules-autolinking', args));
  const blocker = modules.find(({ pods }) => pods.some((pod) => pod.podName === 'UpfrontBlocker'));
  assert.ok(blocker, 'Autolinking did not find the UpfrontBlocker pod.');
  assert.deepEqual(
    blocker.modules.map((module) => module.class),
    ['BlockerModule'],
  );
  console.log('iOS autolinking: found UpfrontBlocker');
}
