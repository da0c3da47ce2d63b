// Builds the engine for the phone, into the Expo module.
import {spawnSync} from 'node:child_process';
import {rmSync} from 'node:fs';
import path from 'node:path';

import {ANDROID_ENGINE_PATH, PROJECT_DIRECTORY} from './paths';

// After a failed build, Gradle must not find the engine of an earlier one.
rmSync(ANDROID_ENGINE_PATH, {force: true});

const build = spawnSync(
  'go',
  [
    'build',
    '-trimpath',
    '-buildvcs=false',
    '-ldflags=-s -w',
    '-o',
    ANDROID_ENGINE_PATH,
    './cmd/tetherline-engine',
  ],
  {
    cwd: path.join(PROJECT_DIRECTORY, 'engine'),
    // arm64 is the only Android target that Go links without the NDK.
    env: {...process.env, GOOS: 'android', GOARCH: 'arm64', CGO_ENABLED: '0'},
    stdio: 'inherit',
  },
);

if (build.error) {
  console.error(
    `Could not run go (${build.error.message}). Install Go and add it to PATH.`,
  );
} else if (build.status === 0) {
  console.log(`Built ${ANDROID_ENGINE_PATH}`);
}
process.exitCode = build.status ?? 1;
