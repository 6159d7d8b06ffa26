import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runTool } from './tools.mjs';

// Neither is a default, so the checks prove that the environment reaches every target.
export const APP_ID = 'com.example.upfront';
export const TEAM_ID = 'EXAMPLE123';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'src', 'targets'];

export function createTemporaryDirectory() {
  return realpathSync(mkdtempSync(path.join(tmpdir(), 'upfront-native-')));
}

/** Works on a copy, because prebuild edits package.json and replaces ios/ and android/. */
export function generateProjects(temporaryDirectory) {
  const projectRoot = path.join(temporaryDirectory, 'project');
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
      recursive: true,
      verbatimSymlinks: true,
      filter: (source) => !['.build', 'build'].includes(path.basename(source)),
    });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { UPFRONT_APP_ID: APP_ID, UPFRONT_APPLE_TEAM_ID: TEAM_ID },
  });
  return projectRoot;
}
