import { rmSync } from 'node:fs';

import { checkAndroid } from './native/android.mjs';
import { checkBundles } from './native/bundles.mjs';
import { checkIos } from './native/ios.mjs';
import { checkIosAutolinking } from './native/iosAutolinking.mjs';
import { createTemporaryDirectory, generateProjects } from './native/projects.mjs';
import { checkSwift } from './native/swift.mjs';

const temporaryDirectory = createTemporaryDirectory();
try {
  checkSwift();
  checkIosAutolinking();
  const projectRoot = generateProjects(temporaryDirectory);
  checkIos({ projectRoot });
  await checkAndroid({ projectRoot });
  checkBundles(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
