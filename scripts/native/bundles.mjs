import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './tools.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function checkBundle(platform, bundleFile) {
  const byteCount = statSync(bundleFile).size;
  console.log(`${platform} bundle: ${byteCount.toLocaleString('en-US')} bytes`);
  assert.equal(path.extname(bundleFile), '.hbc', `${bundleFile} is not Hermes bytecode.`);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `The limit is ${MAX_BUNDLE_BYTES} bytes.`);

  const { sources } = readJson(`${bundleFile}.map`);
  // If the path format changed, the search for dev/ would pass without proving anything.
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts.`);
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains files from dev/.`);
}

export function checkBundles(temporaryDirectory) {
  const outputDirectory = path.join(temporaryDirectory, 'bundles');
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runTool('expo', ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
}
