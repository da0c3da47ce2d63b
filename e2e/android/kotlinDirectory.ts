import path from 'node:path';

import {REPOSITORY_DIRECTORY} from 'e2e/testbed/executables';

export const KOTLIN_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'modules/sharing/android/src/main/java/app/tetherline/sharing',
);
