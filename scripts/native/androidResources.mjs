import assert from 'node:assert/strict';
import path from 'node:path';

import {
  findMatches,
  listFiles,
  MODULE_PATH,
  readXml,
  requireTypeScript,
} from './androidFiles.mjs';

/** CSS has the alpha channel last, and Android first. */
const convertColor = (cssColor) => `#${cssColor.slice(7)}${cssColor.slice(1, 7)}`;

const convertToTokenName = (resourceName) =>
  resourceName.replace('blocker_', '').replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

async function readColors(file) {
  const { resources } = await readXml(file);
  return Object.fromEntries(resources.color.map((color) => [color.$.name, color._]));
}

function compareColors(colors, tokens, schemeName) {
  for (const [name, actual] of Object.entries(colors)) {
    const token = tokens[convertToTokenName(name)];
    assert.ok(token, `The color ${name} has no design token.`);
    const expected = convertColor(token);
    assert.equal(actual, expected, `The ${schemeName} ${name} is ${actual}, expected ${expected}.`);
  }
}

async function checkColors(projectRoot, resourceDirectory) {
  const tokens = requireTypeScript(path.join(projectRoot, 'src/common/theme/tokens.ts'));
  const [ringStart, ringEnd] = tokens.gradients.locked.ring;
  const light = await readColors(path.join(resourceDirectory, 'values/colors.xml'));
  const night = await readColors(path.join(resourceDirectory, 'values-night/colors.xml'));
  compareColors(light, { ...tokens.lightColors, ringStart, ringEnd }, 'light');
  compareColors({ ...light, ...night }, { ...tokens.darkColors, ringStart, ringEnd }, 'dark');
}

/** Returns `type/name` entries. A style's dots become underscores, as in the R class. */
async function listDefinitions(file) {
  const { dir, name, ext } = path.parse(file);
  const fileResource = `${path.basename(dir)}/${name}`;
  if (ext !== '.xml') return [fileResource];
  const { resources } = await readXml(file);
  if (!resources) return [fileResource, ...findMatches(file, /"@\+(id\/\w+)"/g)];
  return Object.entries(resources).flatMap(([type, elements]) =>
    elements.map((element) => `${type}/${element.$.name.replaceAll('.', '_')}`),
  );
}

/** Without the SDK's resource compiler, nothing else detects a misspelled reference. */
async function checkReferences(mainDirectory) {
  const resourceDirectory = path.join(mainDirectory, 'res');
  const files = [...listFiles(resourceDirectory, '.xml'), ...listFiles(resourceDirectory, '.ttf')];
  const definitions = new Set((await Promise.all(files.map(listDefinitions))).flat());
  const xmlReferences = listFiles(mainDirectory, '.xml')
    .flatMap((file) => findMatches(file, /[">]@(\w+\/[\w.]+)/g))
    .map((reference) => reference.replaceAll('.', '_'));
  const kotlinReferences = listFiles(mainDirectory, '.kt')
    .flatMap((file) => findMatches(file, /\bR\.(\w+\.\w+)/g))
    .map((reference) => reference.replace('.', '/'));
  const unresolved = [...xmlReferences, ...kotlinReferences].filter((id) => !definitions.has(id));
  assert.deepEqual(unresolved, [], `Undefined resources: ${unresolved.join(', ')}`);
}

export async function checkResources(projectRoot) {
  const mainDirectory = path.join(projectRoot, MODULE_PATH, 'src/main');
  await checkReferences(mainDirectory);
  await checkColors(projectRoot, path.join(mainDirectory, 'res'));
  console.log('Android resources: references resolve, and colors equal the design tokens');
}
