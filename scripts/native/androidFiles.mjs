import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const tsx = require('tsx/cjs/api');

export const MODULE_PATH = 'modules/blocker/android';
export const KOTLIN_PATH = `${MODULE_PATH}/src/main/java/app/upfront/blocker`;

export function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

/** The first capture group of each match of `pattern`, which needs the `g` flag. */
export function findMatches(file, pattern) {
  return [...readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]);
}

export async function readXml(file) {
  try {
    return await XML.parseXMLAsync(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot parse ${file}: ${cause.message}`, { cause });
  }
}

export function requireTypeScript(file) {
  return tsx.require(file, import.meta.url);
}
