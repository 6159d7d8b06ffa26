import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs an installed package's executable and returns its stdout. */
export function runTool(name, args, { cwd = REPOSITORY_ROOT, env = {} } = {}) {
  const result = spawnSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    const output = `${result.stdout}${result.stderr}`;
    throw new Error(`${name} ${args.join(' ')} exited with status ${result.status}:\n${output}`);
  }
  return result.stdout;
}

export function createSyntaxRule(language) {
  // The parser recovers from a missing token by inserting an empty node instead of an error.
  const hasMissingToken = { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } };
  return {
    id: `${language}-syntax`,
    language,
    severity: 'error',
    message: `Syntax error in ${language} source`,
    rule: { any: [{ kind: 'ERROR' }, hasMissingToken] },
  };
}
