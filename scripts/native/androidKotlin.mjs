import assert from 'node:assert/strict';
import path from 'node:path';

import {
  findMatches,
  KOTLIN_PATH,
  listFiles,
  MODULE_PATH,
  requireTypeScript,
} from './androidFiles.mjs';
import { runTool, createSyntaxRule } from './tools.mjs';

function checkCoreImports(projectRoot) {
  for (const file of listFiles(path.join(projectRoot, KOTLIN_PATH, 'core'), '.kt')) {
    const platformImports = findMatches(file, /^import (?!java\.|kotlin\.)(.+)$/gm);
    assert.deepEqual(platformImports, [], `${file} must import only java.* and kotlin.*.`);
  }
}

function checkFunctionNames(projectRoot) {
  const moduleFile = path.join(projectRoot, KOTLIN_PATH, 'BlockerModule.kt');
  const interfaceFile = path.join(projectRoot, 'src/app/services/Blocker.ts');
  assert.deepEqual(
    findMatches(moduleFile, /AsyncFunction\("(\w+)"\)/g).sort(),
    findMatches(interfaceFile, /^ {2}(\w+)\([^)]*\): Promise</gm).sort(),
    'BlockerModule.kt must define each asynchronous function of the Blocker interface.',
  );
}

function checkTextKeys(projectRoot) {
  const { blocker } = requireTypeScript(path.join(projectRoot, 'src/locales/en/blocker.ts'));
  const file = path.join(projectRoot, KOTLIN_PATH, 'core/DisplayState.kt');
  const unknownKeys = findMatches(file, /^ {2}[A-Z_]+\("(\w+)"\)/gm).filter((key) => !blocker[key]);
  assert.deepEqual(unknownKeys, [], `TextKey has keys that the locales lack: ${unknownKeys}`);
}

export function checkKotlin(projectRoot) {
  const files = listFiles(path.join(projectRoot, MODULE_PATH), '.kt');
  runTool('ast-grep', [
    'scan',
    '--inline-rules',
    JSON.stringify(createSyntaxRule('kotlin')),
    ...files,
  ]);
  checkCoreImports(projectRoot);
  checkFunctionNames(projectRoot);
  checkTextKeys(projectRoot);
  console.log(`Kotlin: ${files.length} files parse, and the core imports nothing from Android`);
}
