import assert from 'node:assert/strict';
import { readdirSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runTool, createSyntaxRule } from './tools.mjs';

const MODULE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/blocker');
const TARGETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'targets');

function listFiles(directory) {
  return readdirSync(directory).map((name) => path.join(directory, name));
}

function checkCoreImports(coreFiles) {
  for (const file of coreFiles) {
    const imports = readFileSync(file, 'utf8').match(/^.*\bimport \w+$/gm);
    assert.deepEqual(imports, ['import Foundation'], `${file} must import only Foundation.`);
  }
}

function checkSharedLinks(sharedFiles) {
  const links = listFiles(path.join(TARGETS_DIRECTORY, '_shared'));
  assert.deepEqual(
    links.map((link) => realpathSync(link)).sort(),
    sharedFiles.toSorted(),
    'targets/_shared must hold one symbolic link for each file in ios/Core and ios/Shared.',
  );
}

export function checkSwift() {
  const rule = JSON.stringify(createSyntaxRule('swift'));
  runTool('ast-grep', ['scan', '--inline-rules', rule, MODULE_DIRECTORY, TARGETS_DIRECTORY]);
  const coreFiles = listFiles(path.join(MODULE_DIRECTORY, 'ios/Core'));
  checkCoreImports(coreFiles);
  checkSharedLinks([...coreFiles, ...listFiles(path.join(MODULE_DIRECTORY, 'ios/Shared'))]);
  console.log('Swift: every file parses, and the extensions link the shared files');
}
