// Compiles the Android blocker's core, which imports nothing from Android, and tests it on the JVM.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MODULE_DIRECTORY = fileURLToPath(new URL('../modules/blocker/android', import.meta.url));
const CORE_DIRECTORY = path.join(MODULE_DIRECTORY, 'src/main/java/app/upfront/blocker/core');
const TEST_DIRECTORY = path.join(MODULE_DIRECTORY, 'core-test');
const CORE_PACKAGE = 'app.upfront.blocker.core';

function findCompiler() {
  const compilerPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'kotlinc'))
    .find((candidate) => existsSync(candidate));
  if (compilerPath) return realpathSync(compilerPath);
  throw new Error('kotlinc is not on PATH. Install Kotlin 2.1 and JDK 17.');
}

/** Homebrew's kotlinc is a wrapper script, with the distribution under libexec. */
function findLibrary(compilerPath, fileName) {
  const candidates = ['../lib', '../libexec/lib'].map((directory) =>
    path.join(path.dirname(compilerPath), directory, fileName),
  );
  const libraryPath = candidates.find((candidate) => existsSync(candidate));
  if (libraryPath) return libraryPath;
  throw new Error(`${fileName} is at none of: ${candidates.join(', ')}`);
}

function runCommand(command, args) {
  const { error, status } = spawnSync(command, args, { stdio: 'inherit' });
  if (error) throw error;
  return status ?? 1;
}

function runTests(outputDirectory) {
  const compilerPath = findCompiler();
  const classPath = ['kotlin-stdlib.jar', 'kotlin-test.jar']
    .map((fileName) => findLibrary(compilerPath, fileName))
    .concat(outputDirectory)
    .join(path.delimiter);
  const compilerOptions = ['-Werror', '-classpath', classPath, '-d', outputDirectory];
  const status = runCommand(compilerPath, [...compilerOptions, CORE_DIRECTORY, TEST_DIRECTORY]);
  if (status !== 0) return status;

  const testClasses = readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.kt'))
    .map((fileName) => `${CORE_PACKAGE}.${path.basename(fileName, '.kt')}`);
  const runnerClass = `${CORE_PACKAGE}.TestRunnerKt`;
  return runCommand('java', ['-classpath', classPath, runnerClass, ...testClasses]);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'upfront-kotlin-'));
try {
  process.exitCode = runTests(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
